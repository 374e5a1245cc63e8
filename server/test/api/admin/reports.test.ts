import { randomUUID } from 'node:crypto';
import { buildInstant, buildMotorwaySegments } from '@staulotse/dev/testing/builders';
import { storeReports } from '@staulotse/dev/testing/reportRows';
import { storeStatus } from '@staulotse/dev/testing/trafficRows';
import { beforeEach, describe, expect, it } from 'vitest';
import { runQuery } from '@server/lib/db/client';
import { upsertSegments } from '@server/lib/db/segments';
import { listStatuses } from '@server/lib/db/segmentStatuses';
import { upsertVoiceMessage } from '@server/lib/db/voiceMessages';
import sql from 'sql-template-tag';
import { signInNewEditor } from '../../editorRequests';
import { sendRequest } from '../../requests';

const DELAY = { segmentId: 'south-1', delayMin: 9, delayType: 'congestion' };
let request;
let cookie;

beforeEach(async () => {
  await upsertSegments(buildMotorwaySegments());
  ({ request, cookie } = await signInNewEditor());
});

async function listStates(reportIds) {
  const { body: reports } = await request('GET', '/reports');
  return reportIds.map((reportId) => reports.find(({ id }) => id === reportId).state);
}

describe('GET /admin/reports', () => {
  it('lists the newest report first', async () => {
    const [olderId, newerId] = await storeReports([{}, { receivedAt: buildInstant(0) }]);

    expect((await request('GET', '/reports')).body).toMatchObject([
      { id: newerId },
      { id: olderId },
    ]);
  });

  it('filters by state', async () => {
    const [id] = await storeReports([{ state: 'rejected' }, {}]);

    expect((await request('GET', '/reports?state=rejected')).body).toMatchObject([{ id }]);
  });

  it('lists at most 1,000 reports', async () => {
    await storeReports(Array(1001).fill({}));

    expect((await request('GET', '/reports')).body).toHaveLength(1000);
  });

  it('responds 400 to an unknown state', async () => {
    expect((await request('GET', '/reports?state=%00')).status).toBe(400);
  });
});

describe('PATCH /admin/reports/:id', () => {
  it.each(['reviewed', 'rejected'])('moves a report to %s at any age', async (state) => {
    const [id] = await storeReports([{ receivedAt: buildInstant(0) }]);

    expect((await request('PATCH', `/reports/${id}`, { state })).body).toMatchObject({ id, state });
  });

  it.each(['received', 'queued'])('responds 400 to the state %s', async (state) => {
    const [id] = await storeReports([{}]);

    expect((await request('PATCH', `/reports/${id}`, { state })).status).toBe(400);
  });

  it.each([
    ['an unknown', randomUUID()],
    ['a malformed', 'not-a-uuid'],
  ])('responds 404 to %s id', async (_, id) => {
    expect((await request('PATCH', `/reports/${id}`, { state: 'reviewed' })).status).toBe(404);
  });
});

describe('POST /admin/reports/publish', () => {
  it('sets the status', async () => {
    await request('POST', '/reports/publish', { ...DELAY, reportIds: await storeReports([{}]) });

    expect(await listStatuses()).toMatchObject([DELAY]);
  });

  it('reviews only the named reports', async () => {
    const ids = await storeReports([{}, {}]);
    await request('POST', '/reports/publish', { ...DELAY, reportIds: [ids[0]] });

    expect(await listStates(ids)).toEqual(['reviewed', 'received']);
  });

  it.each([
    ['whose details window is open', () => ({ receivedAt: buildInstant(0) }), 'received'],
    ['that another editor has rejected', () => ({ state: 'rejected' }), 'rejected'],
  ])('does not review a report %s', async (_, buildOverrides, expectedState) => {
    const reportIds = await storeReports([buildOverrides()]);
    await request('POST', '/reports/publish', { ...DELAY, reportIds });

    expect(await listStates(reportIds)).toEqual([expectedState]);
  });

  it('reviews nothing when the status conflicts', async () => {
    await storeStatus();
    const reportIds = await storeReports([{}]);
    await request('POST', '/reports/publish', { ...DELAY, reportIds, expectedUpdatedAt: null });

    expect(await listStates(reportIds)).toEqual(['received']);
  });

  it('accepts as many reports as the inbox lists', async () => {
    const reportIds = await storeReports(Array(1000).fill({}));

    const { body } = await request('POST', '/reports/publish', { ...DELAY, reportIds });

    expect(body).toEqual({ updatedCount: 1000 });
  });
});

it('rejects a group, reports with an open details window included', async () => {
  const reportIds = await storeReports([{}, { receivedAt: buildInstant(0) }]);
  await request('PATCH', '/reports', { reportIds, state: 'rejected' });

  expect(await listStates(reportIds)).toEqual(['rejected', 'rejected']);
});

it('reviews only the reports older than an hour as outdated', async () => {
  const ids = await storeReports(
    [-61, -50].map((minutes) => ({ receivedAt: buildInstant(minutes) })),
  );
  await request('POST', '/reports/review-outdated');

  expect(await listStates(ids)).toEqual(['reviewed', 'received']);
});

it('counts the unreviewed reports and the outdated ones among them', async () => {
  await storeReports([{}, { receivedAt: buildInstant(-61) }, { state: 'reviewed' }]);

  expect((await request('GET', '/workload')).body).toMatchObject({
    unreviewedReportCount: 2,
    outdatedReportCount: 1,
  });
});

describe('GET /admin/reports/:id/voice', () => {
  async function storeVoiceReport() {
    const [reportId] = await storeReports([{}]);
    const file = { mediaType: 'audio/mp4', content: Buffer.from('0123456789'), durationS: 1 };
    const { voiceKey } = await upsertVoiceMessage(
      { ...file, reportId, uploadedAt: new Date() },
      runQuery,
    );
    await runQuery(sql`UPDATE jam_reports SET voice_key = ${voiceKey}`);
    return reportId;
  }

  it.each([
    [undefined, 200, null, '0123456789'],
    ['bytes=0-1', 206, 'bytes 0-1/10', '01'],
    ['bytes=7-', 206, 'bytes 7-9/10', '789'],
    ['bytes=8-99', 206, 'bytes 8-9/10', '89'],
    ['bytes=10-', 416, 'bytes */10', ''],
    ['bytes=0-1,4-5', 200, null, '0123456789'],
  ])('responds to the Range %s with %i', async (range, ...expected) => {
    const headers = { Cookie: cookie, ...(range && { Range: range }) };
    const path = `/admin/reports/${await storeVoiceReport()}/voice`;

    const response = await sendRequest('GET', path, { headers });

    expect([response.status, response.headers.get('Content-Range'), await response.text()]).toEqual(
      expected,
    );
  });

  it('responds 404 for a report without a voice message', async () => {
    const [id] = await storeReports([{}]);

    expect((await request('GET', `/reports/${id}/voice`)).status).toBe(404);
  });
});
