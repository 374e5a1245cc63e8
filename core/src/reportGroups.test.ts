import {
  buildInstant,
  buildMotorwaySegments,
  buildSegment,
  buildStatus,
  HAFENSTRASSE,
  TREFFLING,
  VOEST,
} from '@staulotse/dev/testing/builders';
import { expect, it } from 'vitest';
import { indexById } from './collections';
import { indexFreshStatuses } from './delay';
import { interpolatePath, moveCoordinate } from './geometry';
import { createSegmentLocator } from './nearestSegment';
import {
  countCategories,
  groupReports,
  isReportLate,
  preferDelayedDirection,
} from './reportGroups';

const JAM = interpolatePath([HAFENSTRASSE, VOEST], 1500);
const SOUTHBOUND = { ...JAM, headingDeg: 165 };
const NORTHBOUND = { ...JAM, headingDeg: 345 };
const OFF_NETWORK = moveCoordinate(VOEST, 5000, 180);

function summarizeGroups(overrides, segments = buildMotorwaySegments()) {
  const defaults = { lat: null, lng: null, headingDeg: null, voiceKey: null };
  const reports = overrides.map((fields, index) => ({ id: `r${index}`, ...defaults, ...fields }));
  return groupReports(reports, createSegmentLocator(segments)).map((group) => ({
    segmentId: group.segment?.id ?? null,
    count: group.reports.length,
    isDirectionUnknown: group.isDirectionUnknown,
  }));
}

it('makes one group of 40 reports along a section', () => {
  const reports = Array.from({ length: 40 }, (_, index) => ({
    ...SOUTHBOUND,
    ...interpolatePath([HAFENSTRASSE, VOEST], 500 + 50 * index),
  }));

  expect(summarizeGroups(reports)).toEqual([
    { segmentId: 'south-3', count: 40, isDirectionUnknown: false },
  ]);
});

it('separates the two directions by heading', () => {
  expect(summarizeGroups([SOUTHBOUND, NORTHBOUND])).toMatchObject([
    { segmentId: 'south-3' },
    { segmentId: 'north-3' },
  ]);
});

it('adds a report without a heading to the direction with more reports', () => {
  expect(summarizeGroups([JAM, NORTHBOUND, NORTHBOUND, SOUTHBOUND])).toMatchObject([
    { segmentId: 'north-3', count: 3, isDirectionUnknown: false },
    { segmentId: 'south-3', count: 1 },
  ]);
});

it('keeps reports without a heading together when GPS error spreads them over both carriageways', () => {
  const moveEast = (coordinate) => moveCoordinate(coordinate, 20, 90);
  const carriageways = [
    buildSegment({ id: 'west', oppositeSegmentId: 'east', path: [HAFENSTRASSE, VOEST] }),
    buildSegment({
      id: 'east',
      oppositeSegmentId: 'west',
      path: [VOEST, HAFENSTRASSE].map(moveEast),
    }),
  ];

  expect(summarizeGroups([moveEast(JAM), JAM], carriageways)).toEqual([
    { segmentId: 'west', count: 2, isDirectionUnknown: true },
  ]);
});

it('treats a heading across the road as an unknown direction', () => {
  expect(summarizeGroups([{ ...JAM, headingDeg: 75 }])).toMatchObject([
    { isDirectionUnknown: true },
  ]);
});

it.each([
  [true, 'north-3'],
  [false, 'south-3'],
])(
  'with a northbound delay, assigns a group with isDirectionUnknown %s to %s',
  (isDirectionUnknown, expectedId) => {
    const segmentsById = indexById(buildMotorwaySegments());
    const group = { segment: segmentsById.get('south-3'), isDirectionUnknown };
    const statuses = indexFreshStatuses(
      [buildStatus({ segmentId: 'north-3', delayMin: 9 })],
      new Date(),
    );

    expect(preferDelayedDirection(group, segmentsById, statuses).segment.id).toBe(expectedId);
  },
);

it('has no unknown direction on a segment without an opposite', () => {
  expect(summarizeGroups([TREFFLING], [buildSegment()])).toMatchObject([
    { isDirectionUnknown: false },
  ]);
});

it('separates reports without a location from those far from any segment', () => {
  expect(summarizeGroups([{}, OFF_NETWORK, {}])).toMatchObject([
    { segmentId: null, count: 2 },
    { segmentId: null, count: 1 },
  ]);
});

it('gives each voice message without a segment a group of its own', () => {
  expect(summarizeGroups([{ voiceKey: 'first' }, { voiceKey: 'second' }])).toHaveLength(2);
});

it('counts the categories in descending order', () => {
  const reports = ['accident', 'weather', null, 'weather'].map((category) => ({ category }));

  expect(countCategories(reports)).toEqual([
    { category: 'weather', count: 2 },
    { category: 'accident', count: 1 },
  ]);
});

it.each([
  [1, false],
  [3, true],
])('treats a report that arrives after %i minutes as late: %s', (delayMinutes, expected) => {
  expect(
    isReportLate({ createdAt: buildInstant(-delayMinutes), receivedAt: buildInstant(0) }),
  ).toBe(expected);
});
