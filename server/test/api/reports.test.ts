import { randomUUID } from 'node:crypto';
import { buildInstant, VOEST } from '@staulotse/dev/testing/builders';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { countRows } from '../database';
import { createReport, listReports, postReport } from '../reports';
import { requestJson, signInCommuter } from '../requests';

let commuter;

async function postConcurrently(overrides) {
  const requests = Array.from({ length: 20 }, () => postReport(commuter, overrides));
  return (await Promise.all(requests)).map(({ status }) => status).sort();
}

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  commuter = await signInCommuter();
});

afterEach(() => vi.useRealTimers());

describe('POST /reports', () => {
  it('stores a report as received', async () => {
    const input = { id: randomUUID(), createdAt: buildInstant(-1), ...VOEST, accuracyM: 8 };

    expect(await postReport(commuter, input)).toMatchObject({
      status: 201,
      body: { ...input, state: 'received', receivedAt: buildInstant(0) },
    });
  });

  it('accepts a report without a location', async () => {
    const response = await postReport(commuter, { lat: null, lng: null, accuracyM: null });

    expect(response).toMatchObject({ status: 201, body: { lat: null, lng: null } });
  });

  it("converts createdAt from the phone's clock to the server's", async () => {
    const input = { createdAt: buildInstant(6), sentAt: buildInstant(10) };

    expect((await postReport(commuter, input)).body.createdAt).toBe(buildInstant(-4));
  });

  it.each([
    { id: 'report-1' },
    { createdAt: 'yesterday' },
    { sentAt: 5 },
    { lat: 91 },
    { lng: null },
    { accuracyM: -1 },
    { headingDeg: 361 },
  ])('responds 400 to %j', async (overrides) => {
    expect((await postReport(commuter, overrides)).status).toBe(400);
  });
});

describe('idempotency', () => {
  it('responds to a retry within 3 minutes with the stored report, not 429', async () => {
    const { body: report } = await postReport(commuter);
    vi.setSystemTime(buildInstant(1));

    const retry = await postReport(commuter, { id: report.id, createdAt: report.createdAt });

    expect(retry).toMatchObject({ status: 200, body: report });
    expect(await countRows('jam_reports')).toBe(1);
  });

  it('makes one report of 20 simultaneous posts with one id', async () => {
    expect(await postConcurrently({ id: randomUUID() })).toEqual([...Array(19).fill(200), 201]);
    expect(await countRows('jam_reports')).toBe(1);
  });

  it("responds 409 to the id of another user's report without disclosing it", async () => {
    const { id } = await createReport();

    const { status, body } = await postReport(commuter, { id });

    expect(status).toBe(409);
    expect(Object.keys(body)).toEqual(['error']);
  });
});

describe('limits', () => {
  it('makes one report and 19 responses of 429 of 20 simultaneous posts', async () => {
    expect(await postConcurrently({})).toEqual([201, ...Array(19).fill(429)]);
    expect(await countRows('jam_reports')).toBe(1);
  });

  it('states the rest of the 3 minutes in Retry-After', async () => {
    await postReport(commuter, { createdAt: buildInstant(-1) });

    expect((await postReport(commuter)).headers.get('Retry-After')).toBe('120');
  });

  it('applies the limit to a createdAt in the future', async () => {
    await postReport(commuter);

    expect((await postReport(commuter, { createdAt: buildInstant(10) })).status).toBe(429);
  });

  it("ignores other users' reports", async () => {
    await createReport();

    expect((await postReport(commuter)).status).toBe(201);
  });

  it('accepts an offline queue at once, up to 20 reports an hour', async () => {
    const statuses = [];
    for (let index = 21; index > 0; index--) {
      statuses.push((await postReport(commuter, { createdAt: buildInstant(-3 * index) })).status);
    }

    expect(statuses).toEqual([...Array(20).fill(201), 429]);
  });
});

describe('GET /reports', () => {
  it('lists the newest report first', async () => {
    const { body: olderReport } = await postReport(commuter, { createdAt: buildInstant(-5) });
    const { body: newerReport } = await postReport(commuter);

    expect(await listReports(commuter)).toEqual([newerReport, olderReport]);
  });

  it("omits other users' reports", async () => {
    await createReport();

    expect(await listReports(commuter)).toEqual([]);
  });
});

it.each([
  ['GET', '/reports'],
  ['POST', '/reports'],
  ['PATCH', '/reports/1'],
  ['POST', '/reports/1/voice'],
])('responds 401 to %s %s without a token', async (method, path) => {
  expect((await requestJson(method, path)).status).toBe(401);
});
