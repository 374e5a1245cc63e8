import { gunzipSync } from 'node:zlib';
import {
  buildInstant,
  buildMotorwaySegments,
  buildSegment,
  buildStatus,
} from '@staulotse/dev/testing/builders';
import { storeHazardSpot, storeSpeedCheck, storeStatus } from '@staulotse/dev/testing/trafficRows';
import { beforeEach, expect, it, vi } from 'vitest';
import { getPool } from '@server/lib/db/client';
import { upsertSegments } from '@server/lib/db/segments';
import { requestJson, sendRequest } from '../requests';

beforeEach(() => upsertSegments(buildMotorwaySegments()));

it('lists the statuses and ignores an invalid token', async () => {
  const status = buildStatus({ delayMin: 7, delayType: 'accident' });
  await storeStatus(status);

  expect((await requestJson('GET', '/statuses', { token: 'invalid' })).body).toEqual([status]);
});

it('omits the status of an inactive segment', async () => {
  await upsertSegments([buildSegment({ id: 'closed', active: false })]);
  await storeStatus({ segmentId: 'closed' });

  expect((await requestJson('GET', '/statuses')).body).toEqual([]);
});

it('lists a hazard with its bearing', async () => {
  await storeHazardSpot({ bearingDeg: 90 });

  expect((await requestJson('GET', '/hazards')).body).toMatchObject([{ bearingDeg: 90 }]);
});

it('omits an expired speed check', async () => {
  await storeSpeedCheck({ id: 'expired', validTo: buildInstant(-1) });
  await storeSpeedCheck({ id: 'current' });

  expect((await requestJson('GET', '/speedchecks')).body).toMatchObject([{ id: 'current' }]);
});

it.each(['/segments', '/statuses', '/hazards', '/speedchecks', '/notices'])(
  'responds 304 to the current ETag of %s',
  async (path) => {
    const headers = { 'If-None-Match': (await sendRequest('GET', path)).headers.get('ETag') };

    expect(await requestJson('GET', path, { headers })).toMatchObject({ status: 304, body: '' });
  },
);

it('compresses a feed for a client that accepts gzip', async () => {
  const response = await sendRequest('GET', '/segments', {
    headers: { 'Accept-Encoding': 'gzip' },
  });

  expect(JSON.parse(gunzipSync(await response.arrayBuffer()))).toHaveLength(6);
});

it('runs one query for all requests within a second', async () => {
  vi.spyOn(performance, 'now').mockReturnValue(5000);
  const querySpy = vi.spyOn(getPool(), 'query');

  await Promise.all(Array.from({ length: 200 }, () => sendRequest('GET', '/statuses')));

  expect(querySpy).toHaveBeenCalledTimes(1);
});

it('shows a change after one second', async () => {
  const clockSpy = vi.spyOn(performance, 'now').mockReturnValue(5000);
  await sendRequest('GET', '/statuses');
  await storeStatus({ delayMin: 9 });
  clockSpy.mockReturnValue(6000);

  expect((await requestJson('GET', '/statuses')).body).toMatchObject([{ delayMin: 9 }]);
});

it.each(['/statuses', '/health'])('responds 503 on %s while the database is down', async (path) => {
  vi.spyOn(getPool(), 'query').mockRejectedValueOnce(new Error('connect ECONNREFUSED'));

  expect((await requestJson('GET', path)).status).toBe(503);
});

it('responds to an unknown path with a JSON error', async () => {
  expect((await requestJson('GET', '/unknown')).body.error.code).toBe('not_found');
});

it('compresses an error of a feed like its rows', async () => {
  vi.spyOn(getPool(), 'query').mockRejectedValueOnce(new Error('connect ECONNREFUSED'));

  const response = await sendRequest('GET', '/statuses', {
    headers: { 'Accept-Encoding': 'gzip' },
  });

  expect(JSON.parse(gunzipSync(await response.arrayBuffer())).error.code).toBe('unavailable');
});
