import { buildApproachFix } from '@staulotse/dev/testing/fixes';
import { describe, expect, it } from 'vitest';
import { calculateSpeedKmh, normalizeFix } from './locationFix';

describe('calculateSpeedKmh', () => {
  it.each([
    { speedMps: 21.8, accuracyM: 5, expected: 78 },
    { speedMps: 21.81, accuracyM: 5, expected: 79 },
    { speedMps: 0, accuracyM: 5, expected: 0 },
    { speedMps: 25, accuracyM: 50, expected: 90 },
    { speedMps: 25, accuracyM: 50.1, expected: null },
    { speedMps: 25, accuracyM: 0, expected: null },
    { speedMps: 25, accuracyM: -1, expected: null },
    { speedMps: -1, accuracyM: 5, expected: null },
  ])(
    'is $expected at $speedMps m/s with an accuracy of $accuracyM m',
    ({ expected, ...values }) => {
      const fix = normalizeFix(buildApproachFix(0, values));

      expect(calculateSpeedKmh(fix)).toBe(expected);
    },
  );
});
