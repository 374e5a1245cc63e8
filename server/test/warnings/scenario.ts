import { buildMotorwaySegments, buildRoute, buildSlot } from '@staulotse/dev/testing/builders';
import { storeCommuters } from '@staulotse/dev/testing/commuterRows';
import { storeSpeedCheck, storeStatus } from '@staulotse/dev/testing/trafficRows';
import { startFakePushRelay } from '@staulotse/dev/upstreams/pushRelay';
import sql from 'sql-template-tag';
import { onTestFinished, vi } from 'vitest';
import { runQuery } from '@server/lib/db/client';
import { upsertSegments } from '@server/lib/db/segments';
import { createGorushSender } from '@server/lib/push/gorushSender';
import { sendDueWarnings } from '@server/lib/warnings/sendDueWarnings';
import { requestJson, signInCommuter } from '../requests';

/** Returns the instant of the Vienna `time` on a Monday. `buildSlot` departs at 07:15 that day. */
export function getMondayInstant(time) {
  return new Date(`2026-03-02T${time}+01:00`);
}

/** The current test's relay. Its `notifications` holds all that it has accepted. */
export let relay;

/** Stores the motorway and starts `relay`. */
export async function startScenario() {
  await upsertSegments(buildMotorwaySegments());
  const notifications = [];
  const server = await startFakePushRelay((notification) => notifications.push(notification));
  relay = { ...server, notifications };
  onTestFinished(relay.stop);
  vi.stubEnv('PUSH_RELAY_URL', relay.origin);
}

/** Signs in and uploads what a phone would. The default push token is `phone`. */
export async function registerCommuter({ route = {}, ...profile } = {}) {
  const { token } = await signInCommuter();
  await requestJson('PUT', '/route', { token, json: buildRoute(route) });
  await requestJson('PATCH', '/me', {
    token,
    json: { pushEndpoint: 'ios:phone', locale: 'en', ...profile },
  });
  return token;
}

export async function storeAndroidCommuters(commuterCount, slot = buildSlot()) {
  await storeCommuters(
    Array.from({ length: commuterCount }, (_, index) => ({
      pushEndpoint: `android:phone-${index}`,
      locale: 'en',
      leadMinutes: 120,
      route: buildRoute({ slots: [slot] }),
    })),
  );
}

/** By default 8 min on the first outbound section, updated on Monday at 06:44. */
export function storeDelay(overrides = {}) {
  return storeStatus({ delayMin: 8, updatedAt: getMondayInstant('06:44'), ...overrides });
}

export function storeMondaySpeedCheck(overrides = {}) {
  return storeSpeedCheck({
    validFrom: getMondayInstant('06:00'),
    validTo: getMondayInstant('10:00'),
    ...overrides,
  });
}

export function createSender(options = {}) {
  return createGorushSender({
    relayUrl: process.env.PUSH_RELAY_URL,
    iosTopic: 'at.staulotse.app',
    ...options,
  });
}

/** `time` is an instant, or a Vienna time on the Monday. */
export function runWarningsAt(time, options = {}) {
  const now = time instanceof Date ? time : getMondayInstant(time);
  return sendDueWarnings({ sender: createSender(), getCurrentTime: () => now, ...options });
}

/** Runs the warnings while the relay accepts nothing, so that they stay pending. */
export function runWarningsDuringOutage(time) {
  const sendPushes = async (messages) =>
    messages.map(({ id }) => ({ id, state: 'pending', failureReason: 'relay_unreachable' }));
  return runWarningsAt(time, { sender: { sendPushes } });
}

/** Returns the log's row counts by state and failure reason, such as `{ 'failed expired': 1 }`. */
export async function countOutcomes() {
  const rows = await runQuery(sql`
    SELECT concat_ws(' ', state, failure_reason) AS outcome, count(*) FROM warnings GROUP BY 1`);
  return Object.fromEntries(rows.map(({ outcome, count }) => [outcome, count]));
}

export function countDistinctTokens(notifications) {
  return new Set(notifications.flatMap(({ tokens }) => tokens)).size;
}
