import { expect, it, onTestFinished, vi } from 'vitest';
import { requestJson } from '../requests';

async function fetchHolidaysAt(instant) {
  vi.setSystemTime(instant);
  onTestFinished(() => vi.useRealTimers());
  return (await requestJson('GET', '/holidays')).body;
}

it.each(['UTC', 'America/New_York', 'Pacific/Auckland'])(
  'lists the 13 Austrian public holidays of a year under the host time zone %s',
  async (timeZone) => {
    vi.stubEnv('TZ', timeZone);

    const dates = await fetchHolidaysAt('2027-06-01T10:00Z');

    expect(dates.filter((date) => date.startsWith('2027'))).toEqual(
      '01-01 01-06 03-29 05-01 05-06 05-17 05-27 08-15 10-26 11-01 12-08 12-25 12-26'
        .split(' ')
        .map((monthAndDay) => `2027-${monthAndDay}`),
    );
  },
);

it('covers the current Vienna year and the next', async () => {
  const dates = await fetchHolidaysAt('2027-12-31T23:30Z');

  expect([dates[0], dates.at(-1)]).toEqual(['2028-01-01', '2029-12-26']);
});
