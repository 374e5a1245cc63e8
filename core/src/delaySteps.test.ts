import { expect, it } from 'vitest';
import { findNearestStep, listStepsAround } from './delaySteps';

function formatStepTimes(departsAt) {
  return listStepsAround(departsAt)
    .map((step) => step.time)
    .join(' ');
}

it.each([
  ['07:22', '07:15'],
  ['07:23', '07:30'],
])('assigns %s to the step %s', (time, expectedTime) => {
  expect(findNearestStep(new Date(`2027-03-01T${time}+01:00`)).time).toBe(expectedTime);
});

it('lists one hour on each side of the departure', () => {
  expect(formatStepTimes('2027-03-01T07:15+01:00')).toBe(
    '06:15 06:30 06:45 07:00 07:15 07:30 07:45 08:00 08:15',
  );
});

it('changes the weekday at midnight in Vienna', () => {
  const weekdays = listStepsAround('2027-03-07T23:45+01:00').map((step) => step.weekday);

  expect(weekdays).toEqual([7, 7, 7, 7, 7, 1, 1, 1, 1]);
});

it('omits the hour that daylight saving skips', () => {
  expect(formatStepTimes('2027-03-28T03:00+02:00')).toBe(
    '01:00 01:15 01:30 01:45 03:00 03:15 03:30 03:45 04:00',
  );
});

it('repeats the hour at the end of daylight saving', () => {
  expect(formatStepTimes('2027-10-31T02:30+02:00')).toBe(
    '01:30 01:45 02:00 02:15 02:30 02:45 02:00 02:15 02:30',
  );
});
