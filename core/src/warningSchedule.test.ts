import { expect, it } from 'vitest';
import { listUpcomingDepartureTimes } from './warningSchedule';

function listTimesDepartingAt(departsAt, now) {
  return listUpcomingDepartureTimes(new Date(now))
    .filter((departureTime) => departureTime.departsAt.getTime() === Date.parse(departsAt))
    .map(({ time }) => time);
}

it('covers the next minute to the longest lead time, across midnight', () => {
  const departureTimes = listUpcomingDepartureTimes(new Date('2027-02-28T23:45:20+01:00'));

  expect([departureTimes[0], departureTimes.at(-1)]).toMatchObject([
    { date: '2027-02-28', weekday: 7, time: '23:46', minutesUntilDeparture: 1 },
    { date: '2027-03-01', weekday: 1, time: '01:45', minutesUntilDeparture: 120 },
  ]);
});

it('lets a skipped time depart together with the time one hour later', () => {
  expect(listTimesDepartingAt('2027-03-28T01:30Z', '2027-03-28T00:00Z')).toEqual([
    '02:30',
    '03:30',
  ]);
});

it('lists a repeated time only at its first occurrence', () => {
  expect(listTimesDepartingAt('2027-10-31T00:30Z', '2027-10-31T00:00Z')).toEqual(['02:30']);
  expect(listTimesDepartingAt('2027-10-31T01:30Z', '2027-10-31T00:00Z')).toEqual([]);
});
