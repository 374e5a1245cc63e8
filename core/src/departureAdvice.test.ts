import { buildTypicalDelay } from '@staulotse/dev/testing/weekBuilders';
import { expect, it } from 'vitest';
import { findDepartureAdvice, listDepartureOptions } from './departureAdvice';

/** With the default `departsAt`, `mediansMin` are the steps from 06:15 to 08:15. */
function findAdvice(
  mediansMin,
  { departsAt = '2027-03-01T07:15+01:00', now = '2027-03-01T06:00+01:00' } = {},
) {
  const options = listDepartureOptions(buildTypicalDelay(departsAt, mediansMin), departsAt);
  const advice = findDepartureAdvice(options, departsAt, new Date(now));
  return advice && { time: advice.option.time, savingMin: advice.savingMin };
}

it('advises an earlier time that saves 5 min', () => {
  expect(findAdvice([9, 9, 4, 9, 9, 9, 9, 9, 9])).toEqual({ time: '06:45', savingMin: 5 });
});

it('gives no advice for a saving of 4 min', () => {
  expect(findAdvice([9, 9, 5, 9, 9, 9, 9, 9, 9])).toBeNull();
});

it('prefers the largest saving', () => {
  expect(findAdvice([9, 9, 9, 4, 9, 9, 1, 9, 9])).toEqual({ time: '07:45', savingMin: 8 });
});

it('prefers the smaller shift of two equal savings', () => {
  expect(findAdvice([9, 9, 2, 9, 9, 2, 9, 9, 9]).time).toBe('07:30');
});

it('ignores a step 45 min from the departure', () => {
  expect(findAdvice([0, 0, 9, 9, 9, 9, 9, 0, 0])).toBeNull();
});

it('measures the 30 min from the departure and not from its step', () => {
  expect(
    findAdvice([9, 9, 0, 9, 9, 9, 9, 9, 9], { departsAt: '2027-03-01T07:20+01:00' }),
  ).toBeNull();
});

it('advises the best remaining time once the best time has passed', () => {
  const advice = findAdvice([9, 9, 0, 9, 9, 9, 3, 9, 9], { now: '2027-03-01T06:46+01:00' });

  expect(advice.time).toBe('07:45');
});

it('advises a time after midnight', () => {
  const advice = findAdvice([9, 9, 9, 9, 9, 9, 0, 9, 9], {
    departsAt: '2027-03-01T23:45+01:00',
    now: '2027-03-01T23:30+01:00',
  });

  expect(advice.time).toBe('00:15');
});

it('does not treat a step without data as 0 min', () => {
  expect(findAdvice([9, 9, null, null, 9, 9, 9, 9, 9])).toBeNull();
});

it("gives no advice when the departure's step has no data", () => {
  expect(findAdvice([9, 9, 0, 9, null, 9, 9, 9, 9])).toBeNull();
});

it("applies last week's medians by wall-clock time after daylight saving starts", () => {
  const mediansMin = [1, 2, 3, 4, 5, 6, 7, 8, 9];
  const typicalDelay = buildTypicalDelay('2027-03-22T07:15+01:00', mediansMin);

  const options = listDepartureOptions(typicalDelay, '2027-03-29T07:15+02:00');

  expect(options.map((option) => option.medianDelayMin)).toEqual(mediansMin);
});
