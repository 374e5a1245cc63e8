import { buildMotorwaySegments, buildSegment, VOEST } from '@staulotse/dev/testing/builders';
import { expect, it } from 'vitest';
import { searchSegments, suggestNextSegments } from './segmentSearch';

const segments = buildMotorwaySegments();

it.each(['voestbruecke', 'VOESTBRÜCKE', ' vöstbrucke ', 'bru\u0308cke a 7', 'A07 brücke'])(
  'finds "Voestbrücke" by "%s"',
  (query) => {
    const bridge = buildSegment({ name: 'Voestbrücke' });

    expect(searchSegments([...segments, bridge], query)).toEqual([bridge]);
  },
);

it('suggests the continuation of the last section and not its opposite', () => {
  expect(suggestNextSegments(segments, [segments[0]], null)).toMatchObject([{ id: 'south-2' }]);
});

it('suggests the segments nearest to the start while none is selected', () => {
  expect(suggestNextSegments(segments, [], VOEST)[0].name).toContain('Voest');
});

it('lists a match by road before a match by direction', () => {
  const bridge = buildSegment({ road: 'A26', direction: 'Nord (B127)' });
  const section = buildSegment({ road: 'B127' });

  expect(searchSegments([bridge, section], 'B127')).toEqual([section, bridge]);
});
