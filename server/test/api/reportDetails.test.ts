import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@staulotse/core/duration';
import sql from 'sql-template-tag';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { runQuery, runTransaction } from '@server/lib/db/client';
import deleteExpiredReports from '@server/worker/tasks/deleteExpiredReports';
import { countRows } from '../database';
import { attachVoice, createReport, listReports, patchReport, uploadVoice } from '../reports';
import { requestJson, signInCommuter } from '../requests';

let report;

function listBlockedQueries() {
  return runQuery(sql`
    SELECT query FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`);
}

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  report = await createReport();
});

afterEach(() => vi.useRealTimers());

describe('PATCH /reports/:id', () => {
  it('keeps the category when a later patch attaches a voice message', async () => {
    await patchReport(report, { category: 'accident' });

    expect((await attachVoice(report)).body).toMatchObject({
      category: 'accident',
      voiceDurationS: 10,
    });
  });

  it('treats a null field as omitted', async () => {
    await patchReport(report, { category: 'accident' });

    const { body } = await patchReport(report, { category: null, voiceKey: null });

    expect(body).toMatchObject({ category: 'accident', voiceKey: null });
  });

  it('keeps both of two simultaneous patches', async () => {
    const { voiceKey } = (await uploadVoice(report)).body;

    await Promise.all([
      patchReport(report, { voiceKey }),
      patchReport(report, { category: 'roadworks' }),
    ]);

    expect(await listReports(report)).toMatchObject([{ voiceKey, category: 'roadworks' }]);
  });

  it("refuses another report's voice key and changes nothing", async () => {
    await uploadVoice(report);
    const { voiceKey } = (await uploadVoice(await createReport())).body;

    expect((await patchReport(report, { category: 'weather', voiceKey })).status).toBe(400);
    expect(await listReports(report)).toMatchObject([{ category: null, voiceKey: null }]);
  });

  it('ignores fields that a commuter may not set', async () => {
    const { body } = await patchReport(report, { state: 'reviewed', voiceDurationS: 5 });

    expect(body).toMatchObject({ state: 'received', voiceDurationS: null });
  });

  it.each([{ category: 'other' }, { voiceKey: 'unknown' }, { voiceKey: '\0' }, { voiceKey: 7 }])(
    'responds 400 to %j',
    async (patch) => {
      expect((await patchReport(report, patch)).status).toBe(400);
    },
  );
});

describe.each([
  ['a patch', (target) => patchReport(target, { category: 'weather' }), 200],
  ['an upload', (target) => uploadVoice(target), 201],
])('%s', (_, sendDetails, successStatus) => {
  it('succeeds 1 ms before the 2 minutes end', async () => {
    vi.advanceTimersByTime(119_999);

    expect((await sendDetails(report)).status).toBe(successStatus);
  });

  it('gets 409 after 2 minutes', async () => {
    vi.advanceTimersByTime(120_000);

    expect((await sendDetails(report)).status).toBe(409);
  });

  it.each(['reviewed', 'rejected'])('gets 409 once the report is %s', async (state) => {
    await runQuery(sql`UPDATE jam_reports SET state = ${state}`);

    expect((await sendDetails(report)).status).toBe(409);
  });

  it('gets 409 if another connection reviews the report concurrently', async () => {
    let pendingResponse;
    await runTransaction(async (runInTransaction) => {
      await runInTransaction(sql`UPDATE jam_reports SET state = 'reviewed'`);
      pendingResponse = sendDetails(report);
      await expect.poll(listBlockedQueries, { timeout: 30_000 }).toHaveLength(1);
    });

    expect((await pendingResponse).status).toBe(409);
  });

  it("gets 404 for another user's report", async () => {
    const { token } = await signInCommuter();

    expect((await sendDetails({ ...report, token })).status).toBe(404);
  });

  it.each([
    ['an unknown', randomUUID()],
    ['a malformed', '%00'],
  ])('gets 404 for %s id', async (_, id) => {
    expect((await sendDetails({ ...report, id })).status).toBe(404);
  });
});

describe('retention', () => {
  const runTaskAfterDays = (dayCount) =>
    deleteExpiredReports.runTask(new Date(Date.now() + dayCount * DAY_MS));

  beforeEach(async () => {
    await attachVoice(report);
  });

  it.each([
    { dayCount: 29.9, voiceCount: 1, reportCount: 1 },
    { dayCount: 30.1, voiceCount: 0, reportCount: 1 },
    { dayCount: 89.9, voiceCount: 0, reportCount: 1 },
    { dayCount: 90.1, voiceCount: 0, reportCount: 0 },
  ])(
    'keeps $voiceCount voice messages and $reportCount reports after $dayCount days',
    async ({ dayCount, voiceCount, reportCount }) => {
      await runTaskAfterDays(dayCount);

      expect(await countRows('voice_messages')).toBe(voiceCount);
      expect(await countRows('jam_reports')).toBe(reportCount);
    },
  );

  it('detaches a deleted voice message from its report', async () => {
    await runTaskAfterDays(31);

    expect(await listReports(report)).toMatchObject([{ voiceKey: null, voiceDurationS: null }]);
  });

  it('deletes the voice message with its user', async () => {
    await requestJson('DELETE', '/me', { token: report.token });

    expect(await countRows('voice_messages')).toBe(0);
  });
});
