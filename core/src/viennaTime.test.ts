import { beforeEach, describe, expect, it, vi } from 'vitest';
import { getViennaDateTime, resolveViennaInstant } from './viennaTime';

describe.each(['UTC', 'Europe/Vienna', 'America/New_York'])('host time zone %s', (timeZone) => {
  beforeEach(() => {
    vi.stubEnv('TZ', timeZone);
  });

  it.each([
    ['winter time', '2027-03-26', '07:15', '2027-03-26T06:15Z'],
    ['summer time', '2027-03-29', '07:15', '2027-03-29T05:15Z'],
    ['a skipped time one hour later', '2027-03-28', '02:30', '2027-03-28T01:30Z'],
    ['a repeated time at its first occurrence', '2027-10-31', '02:30', '2027-10-31T00:30Z'],
    ['a time after the autumn transition', '2027-10-31', '03:00', '2027-10-31T02:00Z'],
  ])('resolves %s', (_description, date, time, expectedInstant) => {
    expect(resolveViennaInstant(date, time)).toEqual(new Date(expectedInstant));
  });

  it.each([
    ['2027-03-14T01:30Z', { date: '2027-03-14', time: '02:30', weekday: 7 }],
    ['2027-07-04T22:15Z', { date: '2027-07-05', time: '00:15', weekday: 1 }],
  ])('converts %s to Vienna time', (instant, expectedDateTime) => {
    expect(getViennaDateTime(instant)).toEqual(expectedDateTime);
  });
});
