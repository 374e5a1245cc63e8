import { buildInstant, buildMotorwaySegments, buildStatus } from '@staulotse/dev/testing/builders';
import { describe, expect, it } from 'vitest';
import {
  calculateRouteDelay,
  getDelayLevel,
  indexFreshStatuses,
  isStatusStale,
  rankDelayedSegments,
} from './delay';

const NOW = new Date('2027-03-01T06:00:00Z');

const buildAgedStatus = (segmentId, delayMin, ageMinutes = 0) =>
  buildStatus({ segmentId, delayMin, updatedAt: buildInstant(-ageMinutes, NOW) });

it.each([
  [0, 'none'],
  [1, 'moderate'],
  [9, 'moderate'],
  [10, 'severe'],
  [null, 'unknown'],
])('classifies a delay of %s min as %s', (delayMin, expectedLevel) => {
  expect(getDelayLevel(delayMin)).toBe(expectedLevel);
});

it.each([
  [15, false],
  [15.01, true],
])('treats an age of %f min as stale: %s', (ageMinutes, expected) => {
  expect(isStatusStale(buildAgedStatus('a', 0, ageMinutes), NOW)).toBe(expected);
});

describe('calculateRouteDelay', () => {
  const calculateDelay = (statuses) =>
    calculateRouteDelay(['a', 'b'], indexFreshStatuses(statuses, NOW));

  it("sums the delays of the route's segments only", () => {
    const statuses = [buildAgedStatus('a', 4), buildAgedStatus('b', 7), buildAgedStatus('c', 30)];

    expect(calculateDelay(statuses).totalDelayMin).toBe(11);
  });

  it('counts a stale status as missing', () => {
    const statuses = [buildAgedStatus('a', 4), buildAgedStatus('b', 7, 16)];

    expect(calculateDelay(statuses)).toMatchObject({ totalDelayMin: 4, missingStatusCount: 1 });
  });

  it('has no total without a fresh status', () => {
    expect(calculateDelay([buildAgedStatus('a', 0, 16)]).totalDelayMin).toBeNull();
  });
});

it('ranks the delayed segments by descending delay', () => {
  const statuses = [
    buildAgedStatus('south-1', 3),
    buildAgedStatus('south-2', 0),
    buildAgedStatus('north-1', 12),
  ];

  const ranking = rankDelayedSegments(buildMotorwaySegments(), indexFreshStatuses(statuses, NOW));

  expect(ranking.map(({ segment }) => segment.id)).toEqual(['north-1', 'south-1']);
});
