import { buildMotorwaySegments, buildSegment } from '@staulotse/dev/testing/builders';
import { storeWeeklySamples } from '@staulotse/dev/testing/delayHistoryRows';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { upsertSegments } from '@server/lib/db/segments';
import { requestJson } from '../requests';

const MONDAY_MORNING = new Date('2027-11-01T07:15+01:00');

function requestTypicalDelay(overrides = {}) {
  const json = { segmentIds: ['south-1'], departsAt: MONDAY_MORNING, ...overrides };
  return requestJson('POST', '/typical-delay', { json });
}

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-10-30T12:00Z') });
  await upsertSegments(buildMotorwaySegments());
});
afterEach(() => vi.useRealTimers());

it('returns the median total of the requested segments without a token', async () => {
  await storeWeeklySamples('south-1', MONDAY_MORNING, [4, 2, 30]);
  await storeWeeklySamples('south-2', MONDAY_MORNING, [7, 1, 0]);
  await storeWeeklySamples('north-1', MONDAY_MORNING, [50, 50, 50]);

  const { body } = await requestTypicalDelay({ segmentIds: ['south-1', 'south-2'] });

  expect(body).toEqual({
    steps: [{ weekday: 1, time: '07:15', medianDelayMin: 11 }],
    missingSegmentCount: 0,
  });
});

it('ignores the samples of another weekday', async () => {
  await storeWeeklySamples('south-1', new Date('2027-11-02T07:15+01:00'), [4, 4, 4]);

  expect((await requestTypicalDelay()).body.steps).toEqual([]);
});

it("continues with Monday's history after midnight on Sunday", async () => {
  const departsAt = new Date('2027-10-31T23:45+01:00');
  await storeWeeklySamples('south-1', new Date('2027-11-01T00:15+01:00'), [2, 2, 2]);
  await storeWeeklySamples('south-1', departsAt, [6, 6, 6]);

  expect((await requestTypicalDelay({ departsAt })).body.steps).toEqual([
    { weekday: 7, time: '23:45', medianDelayMin: 6 },
    { weekday: 1, time: '00:15', medianDelayMin: 2 },
  ]);
});

it('counts a time that daylight saving repeats once', async () => {
  const departsAt = new Date('2027-10-31T02:30+02:00');
  await storeWeeklySamples('south-1', departsAt, [6, 6, 6]);

  expect((await requestTypicalDelay({ departsAt })).body.steps).toEqual([
    { weekday: 7, time: '02:30', medianDelayMin: 6 },
  ]);
});

it('counts an unknown and a deactivated segment as missing', async () => {
  await upsertSegments([buildSegment({ id: 'inactive', active: false })]);
  await storeWeeklySamples('inactive', MONDAY_MORNING, [4, 4, 4]);

  const { body } = await requestTypicalDelay({ segmentIds: ['unknown', 'inactive'] });

  expect(body).toEqual({ steps: [], missingSegmentCount: 2 });
});

it('forbids a shared cache to store the response', async () => {
  expect((await requestTypicalDelay()).headers.get('Cache-Control')).toBe('private, no-store');
});

it.each(['1970-01-01T00:00:00Z', '9998-12-31T23:59:59Z'])(
  'accepts departsAt %s',
  async (departsAt) => {
    expect((await requestTypicalDelay({ departsAt })).status).toBe(200);
  },
);

it.each([
  ['no segment', { segmentIds: [] }],
  ['101 segments', { segmentIds: Array.from({ length: 101 }, (_, index) => `s${index}`) }],
  ['a repeated segment', { segmentIds: ['south-1', 'south-1'] }],
  ['NUL in a segment id', { segmentIds: ['south\0'] }],
  ['a time without a date', { departsAt: '07:15' }],
])('rejects %s with 400', async (_description, overrides) => {
  expect((await requestTypicalDelay(overrides)).status).toBe(400);
});
