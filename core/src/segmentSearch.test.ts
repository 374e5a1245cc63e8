import {
  buildMotorwaySegments,
  buildSegment,
  DORNACH,
  TREFFLING,
  VOEST,
} from '@staulotse/dev/testing/builders';
import { expect, it } from 'vitest';
import { interpolatePath } from './geometry';
import { searchSegments, suggestNextSegments } from './segmentSearch';

const segments = buildMotorwaySegments();

it.each(['voestbruecke', 'VOESTBRÜCKE', ' vöstbrucke ', 'bru\u0308cke a 7', 'A07 brücke'])(
  'finds "Voestbrücke" by "%s"',
  (query) => {
    const bridge = buildSegment({ name: 'Voestbrücke' });

    expect(searchSegments([...segments, bridge], query)).toEqual([bridge]);
  },
);

it.each([
  ['Salzburger Straße', 'Salzburgerstraße'],
  ['Mona-Lisa-Tunnel', 'monalisa'],
  ['Asten-St. Florian', 'Sankt Florian'],
])('finds "%s" by "%s"', (name, query) => {
  const segment = buildSegment({ name });

  expect(searchSegments([...segments, segment], query)).toEqual([segment]);
});

it('does not join the end of a word with the next word', () => {
  expect(searchSegments([buildSegment({ name: 'Knoten Salzburg' })], 'ens')).toEqual([]);
});

it.each(['A7 Richtung Freistadt', 'A7 towards Freistadt'])('finds a direction by "%s"', (query) => {
  expect(searchSegments(segments, query).map(({ id }) => id)).toEqual([
    'north-1',
    'north-2',
    'north-3',
  ]);
});

it('suggests the continuation of the last section and not its opposite', () => {
  expect(suggestNextSegments(segments, [segments[0]], null)).toMatchObject([{ id: 'south-2' }]);
});

it('suggests a hotspot in the middle of the last section', () => {
  const hotspot = buildSegment({ path: [interpolatePath([TREFFLING, DORNACH], 1000)] });

  expect(suggestNextSegments([...segments, hotspot], [segments[0]], null)).toContain(hotspot);
});

it('suggests the segments nearest to the start while none is selected', () => {
  expect(suggestNextSegments(segments, [], VOEST)[0].name).toContain('Voest');
});

it('lists a match by road before a match by direction', () => {
  const bridge = buildSegment({ road: 'A26', direction: 'Nord (B127)' });
  const section = buildSegment({ road: 'B127' });

  expect(searchSegments([bridge, section], 'B127')).toEqual([section, bridge]);
});
