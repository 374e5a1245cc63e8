import { expect, it } from 'vitest';
import { findPauseReason } from './warningPause';

it.each([
  ['2027-08-15', 'pausedUntil'],
  ['2027-08-16', null],
])('with a pause until 15 August, the reason on %s is %s', (date, expectedReason) => {
  const settings = { warningsPausedUntil: '2027-08-15', skipPublicHolidays: false };

  expect(findPauseReason(settings, date, [])).toBe(expectedReason);
});

it.each([
  [true, 'publicHoliday'],
  [false, null],
])(
  'with skipPublicHolidays %s, the reason on a holiday is %s',
  (skipPublicHolidays, expectedReason) => {
    const settings = { warningsPausedUntil: null, skipPublicHolidays };

    expect(findPauseReason(settings, '2027-10-26', ['2027-10-26'])).toBe(expectedReason);
  },
);
