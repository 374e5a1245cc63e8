import { buildInstant, buildStatus } from '@staulotse/dev/testing/builders';
import { expect, it } from 'vitest';
import { compareByExpiry, getExpiryState, isStatusConfirmable } from './statusExpiry';

const NOW = new Date('2027-01-11T06:00:00Z');

function buildAgedStatus(ageMinutes) {
  return ageMinutes === null
    ? undefined
    : buildStatus({ updatedAt: buildInstant(-ageMinutes, NOW) });
}

it.each([
  [9.9, 'fresh'],
  [10, 'expiring'],
  [15, 'expiring'],
  [15.1, 'expired'],
  [null, 'unset'],
])('maps an age of %s minutes to %s', (ageMinutes, expectedState) => {
  expect(getExpiryState(buildAgedStatus(ageMinutes), NOW)).toBe(expectedState);
});

it.each([
  [60, true],
  [61, false],
])('treats a status that is %i minutes old as confirmable: %s', (ageMinutes, expected) => {
  expect(isStatusConfirmable(buildAgedStatus(ageMinutes), NOW)).toBe(expected);
});

it('orders the next to expire first, then the most recently expired, then the unset', () => {
  const sortedAges = [null, 600, 1, 16, 11, 14, 5].sort((left, right) =>
    compareByExpiry(buildAgedStatus(left), buildAgedStatus(right), NOW),
  );

  expect(sortedAges).toEqual([14, 11, 5, 1, 16, 600, null]);
});
