import { buildInstant, buildMotorwaySegments } from '@staulotse/dev/testing/builders';
import { storeStatus } from '@staulotse/dev/testing/trafficRows';
import sql from 'sql-template-tag';
import { beforeEach, expect, it } from 'vitest';
import { runQuery } from '../db/client';
import { upsertSegments } from '../db/segments';
import { sampleDelays } from './sampleDelays';

async function sampleStatus(instant, delayMin, ageMinutes = 1) {
  const now = new Date(instant);
  await storeStatus({ delayMin, updatedAt: buildInstant(-ageMinutes, now) });
  await sampleDelays(now);
}

function listHistoryRows() {
  return runQuery(sql`SELECT weekday, time, delay_min_by_date AS samples FROM delay_history`);
}

beforeEach(() => upsertSegments(buildMotorwaySegments()));

it('stores a fresh status under its Vienna weekday, time and date', async () => {
  await sampleStatus('2027-02-28T23:15:02Z', 4);

  expect(await listHistoryRows()).toEqual([
    { weekday: 1, time: '00:15', samples: { '2027-03-01': 4 } },
  ]);
});

it('stores nothing for a stale status', async () => {
  await sampleStatus('2027-03-01T07:15+01:00', 4, 16);

  expect(await listHistoryRows()).toEqual([]);
});

it('stores the same wall-clock time of winter and summer in one row', async () => {
  await sampleStatus('2027-03-22T07:15+01:00', 4);
  await sampleStatus('2027-03-29T07:15+02:00', 6);

  expect((await listHistoryRows())[0].samples).toEqual({ '2027-03-22': 4, '2027-03-29': 6 });
});

it('keeps the first sample of a time that daylight saving repeats', async () => {
  await sampleStatus('2027-10-31T02:30+02:00', 4);
  await sampleStatus('2027-10-31T02:30+01:00', 9);

  expect((await listHistoryRows())[0].samples).toEqual({ '2027-10-31': 4 });
});

it('deletes a sample after eight weeks', async () => {
  await sampleStatus('2027-01-04T07:15+01:00', 1);
  await sampleStatus('2027-01-11T07:15+01:00', 2);
  await sampleStatus('2027-03-01T07:15+01:00', 3);

  expect((await listHistoryRows())[0].samples).toEqual({ '2027-01-11': 2, '2027-03-01': 3 });
});

it('deletes the expired samples of a segment that has no fresh status', async () => {
  await sampleStatus('2027-01-04T07:15+01:00', 1);

  await sampleDelays(new Date('2027-03-08T07:15+01:00'));

  expect((await listHistoryRows())[0].samples).toEqual({});
});
