import { expect, it } from 'vitest';
import { calculateTypicalDelay } from './typicalDelay';
import { addCalendarDays } from './viennaTime';

const NOW = new Date('2027-03-01T06:00+01:00');

/** `delaysMin` has one value per Monday, the latest first; null is a day without a sample. */
function buildHistory(segmentId, delaysMin, time = '07:15') {
  const samples = delaysMin
    .map((delayMin, index) => [addCalendarDays('2027-02-22', -7 * index), delayMin])
    .filter(([, delayMin]) => delayMin !== null);
  return { segmentId, weekday: 1, time, delayMinByDate: Object.fromEntries(samples) };
}

function calculateMediansByTime(...histories) {
  const { steps } = calculateTypicalDelay(['a', 'b', 'c'], histories, NOW);
  return Object.fromEntries(steps.map((step) => [step.time, step.medianDelayMin]));
}

it('is not raised by one accident', () => {
  expect(calculateMediansByTime(buildHistory('a', [4, 100, 5]))).toEqual({ '07:15': 5 });
});

it('rounds the mean of the two middle days of an even count', () => {
  expect(calculateMediansByTime(buildHistory('a', [1, 4, 7, 20]))).toEqual({ '07:15': 6 });
});

it('counts a delay of 0 as data', () => {
  expect(calculateMediansByTime(buildHistory('a', [0, 0, 0]))).toEqual({ '07:15': 0 });
});

it('omits a step with two days of data', () => {
  const histories = [buildHistory('a', [4, 4, 4]), buildHistory('a', [9, 9], '07:30')];

  expect(calculateMediansByTime(...histories)).toEqual({ '07:15': 4 });
});

it('counts a jam that is on a different segment each day', () => {
  const histories = [
    buildHistory('a', [10, 0, 0]),
    buildHistory('b', [0, 10, 0]),
    buildHistory('c', [0, 0, 10]),
  ];

  expect(calculateMediansByTime(...histories)).toEqual({ '07:15': 10 });
});

it('skips a day on which one segment has no sample', () => {
  const histories = [
    buildHistory('a', [1, 1, 1, 1, 1, 1, 1]),
    buildHistory('b', [8, null, 8, null, 8]),
  ];

  expect(calculateMediansByTime(...histories)).toEqual({ '07:15': 9 });
});

it('omits a step that lacks a segment of the other steps', () => {
  const histories = [
    buildHistory('a', [1, 1, 1]),
    buildHistory('b', [8, 8, 8]),
    buildHistory('a', [1, 1, 1], '07:30'),
  ];

  expect(calculateMediansByTime(...histories)).toEqual({ '07:15': 9 });
});

it('excludes and counts the segments with too little history', () => {
  const histories = [buildHistory('a', [4, 4, 4]), buildHistory('b', [30])];

  expect(calculateTypicalDelay(['a', 'b', 'c'], histories, NOW)).toEqual({
    steps: [{ weekday: 1, time: '07:15', medianDelayMin: 4 }],
    missingSegmentCount: 2,
  });
});

it('uses a sample from eight weeks ago', () => {
  const history = buildHistory('a', [4, 4, null, null, null, null, null, 4]);

  expect(calculateMediansByTime(history)).toEqual({ '07:15': 4 });
});

it('ignores a sample from nine weeks ago', () => {
  const history = buildHistory('a', [4, 4, null, null, null, null, null, null, 4]);

  expect(calculateMediansByTime(history)).toEqual({});
});
