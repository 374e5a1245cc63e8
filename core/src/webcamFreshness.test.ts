import { expect, it } from 'vitest';
import { calculateImageAgeMs, isImageStale } from './webcamFreshness';

const NOW = new Date('2027-03-01T06:10:00Z');

it.each([
  ['2027-03-01T06:00:00.000Z', false],
  ['2027-03-01T05:59:59.999Z', true],
])('an image from %s is stale at 06:10: %s', (imageTakenAt, expected) => {
  expect(isImageStale(imageTakenAt, NOW)).toBe(expected);
});

it('gives an image from the future the age 0', () => {
  expect(calculateImageAgeMs('2027-03-01T06:12:00.000Z', NOW)).toBe(0);
});
