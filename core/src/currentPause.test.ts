import { buildSlot } from '@staulotse/dev/testing/builders';
import { expect, it } from 'vitest';
import { findCurrentPause } from './currentPause';
import { DEFAULT_SETTINGS } from './schemas/profile';

const EASTER_MONDAY = '2027-03-29';

/** The only slot is on Mondays at 07:15. */
function findPause(settings, now) {
  return findCurrentPause(
    { ...DEFAULT_SETTINGS, ...settings },
    [buildSlot()],
    [EASTER_MONDAY],
    new Date(now),
  );
}

it('reports a pause with its last date', () => {
  expect(findPause({ warningsPausedUntil: '2027-03-12' }, '2027-03-10T12:00+01:00')).toEqual({
    reason: 'pausedUntil',
    lastDate: '2027-03-12',
  });
});

it('ends a pause at midnight in Vienna', () => {
  expect(findPause({ warningsPausedUntil: '2027-03-12' }, '2027-03-13T00:00+01:00')).toBeNull();
});

it('reports a public holiday on the day of the next departure', () => {
  expect(findPause({ skipPublicHolidays: true }, '2027-03-27T12:00+01:00')).toEqual({
    reason: 'publicHoliday',
    lastDate: EASTER_MONDAY,
  });
});

it('ignores a public holiday after the next departure', () => {
  expect(findPause({ skipPublicHolidays: true }, '2027-03-22T06:00+01:00')).toBeNull();
});

it('ignores a public holiday by default', () => {
  expect(findPause({}, '2027-03-29T06:00+02:00')).toBeNull();
});
