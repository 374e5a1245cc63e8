import { buildInstant } from '@staulotse/dev/testing/builders';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from './duration';
import {
  calculateMaxRecordingMs,
  calculateReportRetryDelayMs,
  convertCreatedAt,
  isDetailsWindowOpen,
} from './reportLimits';

const NOW = new Date('2027-03-01T06:00:00Z');

const offsetNow = (offsetMinutes) => buildInstant(offsetMinutes, NOW);

describe('convertCreatedAt', () => {
  it.each([-10, 0, 10])('removes a clock offset of %i minutes', (offsetMinutes) => {
    const input = { createdAt: offsetNow(offsetMinutes - 4), sentAt: offsetNow(offsetMinutes) };

    expect(convertCreatedAt(input, NOW).toISOString()).toBe(offsetNow(-4));
  });

  it('keeps createdAt without sentAt', () => {
    expect(convertCreatedAt({ createdAt: offsetNow(-4) }, NOW).toISOString()).toBe(offsetNow(-4));
  });

  it('clamps a createdAt in the future to now', () => {
    expect(convertCreatedAt({ createdAt: offsetNow(4) }, NOW)).toEqual(NOW);
  });

  it('clamps the result to the Unix epoch', () => {
    const input = { createdAt: '1970-01-01T00:00:00Z', sentAt: '9998-01-01T00:00:00Z' };

    expect(convertCreatedAt(input, NOW)).toEqual(new Date(0));
  });
});

describe('calculateReportRetryDelayMs', () => {
  const buildTimes = (createdMinutes, receivedMinutes = createdMinutes) => ({
    createdAt: offsetNow(createdMinutes),
    receivedAt: offsetNow(receivedMinutes),
  });

  it('returns the rest of the 3 minutes', () => {
    expect(calculateReportRetryDelayMs(NOW, [buildTimes(-1)], NOW)).toBe(2 * MINUTE_MS);
  });

  it('accepts a report exactly 3 minutes after another', () => {
    expect(calculateReportRetryDelayMs(NOW, [buildTimes(-3)], NOW)).toBeNull();
  });

  it('compares the times of creation, not of receipt', () => {
    expect(calculateReportRetryDelayMs(NOW, [buildTimes(-30, 0)], NOW)).toBeNull();
  });

  it('refuses an old report that was created shortly before another', () => {
    expect(calculateReportRetryDelayMs(new Date(offsetNow(-31)), [buildTimes(-30)], NOW)).toBe(0);
  });

  it.each([
    [19, -50, null],
    [20, -50, 10 * MINUTE_MS],
    [20, -60, null],
  ])('with %i reports received at minute %i returns %s', (count, receivedMinutes, expected) => {
    const otherReports = Array(count).fill(buildTimes(-100, receivedMinutes));

    expect(calculateReportRetryDelayMs(NOW, otherReports, NOW)).toBe(expected);
  });
});

describe('isDetailsWindowOpen', () => {
  it.each([
    ['received', 1.99, true],
    ['received', 2, false],
    ['reviewed', 1, false],
    ['rejected', 1, false],
  ])('for a %s report of %d minutes is %s', (state, ageMinutes, expected) => {
    expect(isDetailsWindowOpen({ state, receivedAt: offsetNow(-ageMinutes) }, NOW)).toBe(expected);
  });
});

describe('calculateMaxRecordingMs', () => {
  it.each([
    [120_000, 60_000],
    [50_900, 30_000],
    [20_900, 0],
    [0, 0],
  ])('with %i ms of the window left is %i', (remainingWindowMs, expectedMs) => {
    expect(calculateMaxRecordingMs(remainingWindowMs)).toBe(expectedMs);
  });
});
