import { randomUUID } from 'node:crypto';
import { test as baseTest, expect } from '@playwright/test';
import getPort from 'get-port';
import sql from 'sql-template-tag';
import { createAnonymousUser } from '@server/lib/auth/commuterToken';
import { runQuery, runTransaction } from '@server/lib/db/client';
import { lockUser } from '@server/lib/db/users';
import { findLastHeartbeat } from '@server/lib/db/workerHeartbeat';
import { startBackend } from '../dev/stack/backend';
import { createTemporaryDatabase } from '../dev/stack/database';
import { startDatabaseProxy } from './support/databaseProxy';

const CLIENT_COUNT = 8;
const MAX_REPORT_COUNT = 20_000;

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  databaseProxy: async ({}, provideFixture) => {
    const database = await createTemporaryDatabase();
    const proxy = await startDatabaseProxy(database.url);
    await provideFixture(proxy);
    proxy.stop();
    await database.drop();
  },
  backend: async ({ databaseProxy }, provideFixture) => {
    const environment = { DATABASE_URL: databaseProxy.url, LOG_LEVEL: 'fatal' };
    const backend = await startBackend({ mode: 'production', port: await getPort(), environment });
    try {
      await backend.waitUntilReady();
      await expect.poll(findLastHeartbeat).not.toBeNull();
      await provideFixture(backend);
    } finally {
      await backend.stop();
    }
  },
});

async function postReport({ origin }, { token }) {
  const id = randomUUID();
  const response = await fetch(`${origin}/api/reports`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ id, createdAt: new Date() }),
  });
  await response.arrayBuffer();
  return { id, status: response.status };
}

function waitForBlockedQuery() {
  const listBlockedQueries = () =>
    runQuery(sql`
    SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`);
  return expect.poll(listBlockedQueries).not.toEqual([]);
}

/** Posts reports from concurrent clients while `runScenario` runs, and returns the results. */
async function postReportsDuring(backend, runScenario) {
  const results = [];
  let isRunning = true;
  const clients = Array.from({ length: CLIENT_COUNT }, async () => {
    while (isRunning && results.length < MAX_REPORT_COUNT) {
      results.push(await postReport(backend, await createAnonymousUser()));
    }
  });

  function waitForResponses(expectedStatus) {
    const startIndex = results.length;
    const countResponses = () =>
      results.slice(startIndex).filter(({ status }) => status === expectedStatus).length;
    return expect.poll(countResponses).toBeGreaterThan(100);
  }

  await runScenario(waitForResponses).finally(() => (isRunning = false));
  await Promise.all(clients);
  return results;
}

test('a database outage under load gives 503 and loses no acknowledged report', async ({
  backend,
  databaseProxy,
}) => {
  const results = await postReportsDuring(backend, async (waitForResponses) => {
    await waitForResponses(201);
    databaseProxy.cutConnections();
    await waitForResponses(503);
    databaseProxy.acceptConnections();
    await waitForResponses(201);
  });

  const storedIds = new Set((await runQuery(sql`SELECT id FROM jam_reports`)).map(({ id }) => id));
  expect(new Set(results.map(({ status }) => status))).toEqual(new Set([201, 503]));
  expect(results.filter(({ id, status }) => status === 201 && !storedIds.has(id))).toEqual([]);
});

test('the worker runs jobs again after a database outage during a job', async ({
  backend,
  databaseProxy,
}) => {
  const addHeartbeatJob = () => runQuery(sql`SELECT graphile_worker.add_job('recordHeartbeat')`);
  await runTransaction(async (runInTransaction) => {
    await runInTransaction(sql`LOCK TABLE worker_heartbeat`);
    await addHeartbeatJob();
    await waitForBlockedQuery();
    databaseProxy.cutConnections();
  });
  await expect.poll(databaseProxy.countRefusedConnections).toBeGreaterThan(5);

  databaseProxy.acceptConnections();
  await runQuery(sql`DELETE FROM worker_heartbeat`);
  await addHeartbeatJob();

  await expect.poll(findLastHeartbeat, { timeout: 60_000 }).not.toBeNull();
  expect(backend.workerProcess.child.exitCode).toBeNull();
});

/** Reads the body, so that the next request reuses the connection. */
function fetchHealth(backend) {
  return fetch(`${backend.origin}/api/health`)
    .then((response) => response.json())
    .catch(() => 'refused');
}

/** Sends SIGTERM while a report waits for a lock, and returns the result of that request. */
async function terminateDuringRequest(backend) {
  const user = await createAnonymousUser();
  let pendingResult;
  await runTransaction(async (runInTransaction) => {
    await lockUser(user.userId, runInTransaction);
    pendingResult = postReport(backend, user);
    await waitForBlockedQuery();
    backend.webProcess.child.kill('SIGTERM');
    await expect.poll(() => fetchHealth(backend)).toBe('refused');
  });
  return pendingResult;
}

test('the web process completes a request in flight before it shuts down', async ({ backend }) => {
  const result = await terminateDuringRequest(backend);

  expect(result.status).toBe(201);
});

test('the web process shuts down while a client keeps using its connection', async ({
  backend,
}) => {
  await terminateDuringRequest(backend);

  await expect
    .poll(() => fetchHealth(backend).then(() => backend.webProcess.child.exitCode))
    .toBe(143);
});

test('the worker exits with code 0 on SIGTERM', async ({ backend }) => {
  await backend.workerProcess.stop();

  expect(backend.workerProcess.child.exitCode).toBe(0);
});
