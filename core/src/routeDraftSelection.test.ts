import { buildMotorwaySegments, TREFFLING, VOEST } from '@staulotse/dev/testing/builders';
import { expect, it } from 'vitest';
import { indexById } from './collections';
import { toggleTappedSegment } from './routeDraftSelection';

function tapSegment(segmentId, draftOverrides, segments = buildMotorwaySegments()) {
  const segmentsById = indexById(segments);
  const draft = { start: TREFFLING, end: VOEST, segmentIds: [], ...draftOverrides };
  return toggleTappedSegment(draft, segmentsById.get(segmentId), segmentsById);
}

it.each(['south-2', 'north-2'])('adds the direction toward the destination for %s', (segmentId) => {
  expect(tapSegment(segmentId)).toEqual(['south-2']);
});

it('adds the tapped direction while the draft has no endpoints and no segments', () => {
  expect(tapSegment('north-2', { start: null, end: null })).toEqual(['north-2']);
});

it('continues the direction of the selected sections without endpoints', () => {
  expect(tapSegment('north-2', { start: null, end: null, segmentIds: ['south-1'] })).toEqual([
    'south-1',
    'south-2',
  ]);
});

it('inserts a skipped section in driving order', () => {
  expect(tapSegment('north-2', { segmentIds: ['south-1', 'south-3'] })).toEqual([
    'south-1',
    'south-2',
    'south-3',
  ]);
});

it('does not add an inactive opposite', () => {
  const segments = buildMotorwaySegments().map((segment) => ({
    ...segment,
    active: segment.id !== 'south-2',
  }));

  expect(tapSegment('north-2', {}, segments)).toEqual(['north-2']);
});

it('replaces a selected section with its tapped opposite', () => {
  expect(tapSegment('north-1', { segmentIds: ['south-1', 'south-2'] })).toEqual([
    'north-1',
    'south-2',
  ]);
});

it('removes a selected section', () => {
  expect(tapSegment('south-1', { segmentIds: ['south-1', 'south-2'] })).toEqual(['south-2']);
});
