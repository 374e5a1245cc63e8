import sql from 'sql-template-tag';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { runQuery } from '@server/lib/db/client';
import { findLastHeartbeat } from '@server/lib/db/workerHeartbeat';
import { signInNewEditor } from '../editorRequests';
import { requestJson } from '../requests';
import {
  countDistinctTokens,
  countOutcomes,
  getMondayInstant,
  registerCommuter,
  relay,
  startScenario,
  storeAndroidCommuters,
  storeDelay,
} from './scenario';

const POLL_OPTIONS = { timeout: 30_000 };

beforeEach(async () => {
  await startScenario();
  // graphile-worker skips a minute that it has already scheduled in an earlier test.
  await runQuery(sql`DROP SCHEMA IF EXISTS graphile_worker CASCADE`);
  onTestFinished(() => vi.useRealTimers());
});

/** Freezes the clock just before the end of the minute, so that the cron timer is always short. */
function setClock(time) {
  vi.setSystemTime(getMondayInstant(`${time}:59.900`));
}

/** Cron adds the jobs of a minute together, so the heartbeat proves that the job was added. */
async function waitForWarningJobs() {
  await expect.poll(findLastHeartbeat, POLL_OPTIONS).toBe(new Date().toISOString());
  const listJobs = () =>
    runQuery(sql`SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'sendWarnings'`);
  await expect.poll(listJobs, POLL_OPTIONS).toEqual([]);
}

async function startWorkerAt(time) {
  setClock(time);
  const { startWorker } = await import('@server/worker/startWorker');
  const worker = await startWorker();
  onTestFinished(async () => {
    // Closing the relay first ends a request that would otherwise run into its timeout.
    relay.stop();
    await worker.stop();
  });
}

async function runWorkerMinute(time) {
  setClock(time);
  await waitForWarningJobs();
}

it('acceptance check 10: lead time 30, slot 07:15 and 8 min of delay give one push at 06:45', async () => {
  setClock('06:40');
  await registerCommuter({ leadMinutes: 30 });
  const editor = await signInNewEditor();
  await editor.request('PUT', '/statuses/south-1', { delayMin: 8, delayType: 'congestion' });
  await startWorkerAt('06:44');
  await waitForWarningJobs();
  expect(relay.takePushes('phone')).toEqual([]);

  await runWorkerMinute('06:45');
  expect(relay.takePushes('phone')).toEqual([
    {
      kind: 'delay',
      title: 'Departure 07:15 – 8 min delay',
      body: 'Congestion: Treffling – Dornach (A7), +8 min',
    },
  ]);

  await runWorkerMinute('06:46');
  await runWorkerMinute('06:47');
  expect(relay.takePushes('phone')).toEqual([]);
});

it('sends a missed warning as soon as a worker starts', async () => {
  await registerCommuter();
  await storeDelay();

  await startWorkerAt('06:55');
  await waitForWarningJobs();

  expect(relay.takePushes('phone')).toHaveLength(1);
});

it('logs no warning without PUSH_RELAY_URL', async () => {
  vi.stubEnv('PUSH_RELAY_URL', '');
  await registerCommuter();
  await storeDelay();

  await startWorkerAt('06:45');
  await waitForWarningJobs();

  expect(await countOutcomes()).toEqual({});
});

describe.each([
  ['hangs', () => {}, 'relay_no_response'],
  ['fails', (response) => response.writeHead(500).end(), 'relay_invalid_response'],
  ['returns garbage', (response) => response.end('\u0000<html>'), 'relay_invalid_response'],
])('a relay that %s', (_fault, overrideResponse, expectedReason) => {
  let faultyResponse;

  beforeEach(async () => {
    await storeAndroidCommuters(250);
    await storeDelay();
    relay.faults.overrideResponse = (response) => {
      faultyResponse = response;
      overrideResponse(response);
    };
    await startWorkerAt('06:45');
    await expect.poll(() => relay.notifications.length, POLL_OPTIONS).toBe(100);
  });

  it("leaves the worker's other tasks running", async () => {
    setClock('06:46');

    await expect.poll(findLastHeartbeat, POLL_OPTIONS).toBe('2026-03-02T05:46:59.900Z');
  });

  it('leaves the API and the rows of the affected users writable', async () => {
    await runQuery(sql`DELETE FROM users`);
    const token = await registerCommuter();

    expect((await requestJson('GET', '/route', { token })).status).toBe(200);
  });

  it('costs one batch, and gets the other warnings once it has recovered', async () => {
    relay.faults.overrideResponse = undefined;
    if (!faultyResponse.writableEnded) faultyResponse.destroy();

    await runWorkerMinute('06:46');

    expect(await countOutcomes()).toEqual({ sent: 150, [`failed ${expectedReason}`]: 100 });
    expect(relay.notifications).toHaveLength(countDistinctTokens(relay.notifications));
  });
});
