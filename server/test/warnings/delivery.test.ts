import { randomUUID } from 'node:crypto';
import { buildRoute, buildSlot } from '@staulotse/dev/testing/builders';
import { beforeEach, describe, expect, it } from 'vitest';
import { insertPendingWarnings } from '@server/lib/db/warningQueue';
import { deliverWarnings } from '@server/lib/warnings/deliverWarnings';
import { evaluateDepartures, loadTrafficSnapshot } from '@server/lib/warnings/evaluateDepartures';
import { requestJson, signInCommuter } from '../requests';
import {
  countDistinctTokens,
  countOutcomes,
  createSender,
  getMondayInstant,
  registerCommuter,
  relay,
  runWarningsAt,
  runWarningsDuringOutage,
  startScenario,
  storeAndroidCommuters,
  storeDelay,
} from './scenario';

let token;
beforeEach(async () => {
  await startScenario();
  token = await registerCommuter();
  await storeDelay();
});

async function fetchPushEndpoint() {
  return (await requestJson('GET', '/me', { token })).body.pushEndpoint;
}

describe.each([
  ['deletes the route', 'DELETE', '/route'],
  ['deactivates the slot', 'PUT', '/route', buildRoute({ slots: [buildSlot({ active: false })] })],
  ['switches the toggle off', 'PATCH', '/me', { notifyDelays: false }],
  ['pauses warnings', 'PATCH', '/me', { warningsPausedUntil: '2026-03-02' }],
  ['loses the endpoint', 'PATCH', '/me', { pushEndpoint: null }],
  ['deletes all data', 'DELETE', '/me'],
])('a user who %s', (_change, method, path, json) => {
  it('between evaluation and delivery gets no push', async () => {
    const now = getMondayInstant('06:45');
    const { value: batch } = await evaluateDepartures(
      await loadTrafficSnapshot(now),
      now,
      1,
    ).next();
    await requestJson(method, path, { token, json });

    await deliverWarnings(batch.warningIds, { sender: createSender(), holidayDates: [], now });

    expect(relay.notifications).toEqual([]);
    expect(await countOutcomes()).toEqual({});
  });

  it('during a relay outage gets no push afterwards', async () => {
    await runWarningsDuringOutage('06:45');
    await requestJson(method, path, { token, json });

    await runWarningsAt('06:46');

    expect(relay.notifications).toEqual([]);
  });
});

it('reports the current delay in a retry after a relay outage', async () => {
  await runWarningsDuringOutage('06:45');
  await storeDelay({ delayMin: 20 });

  await runWarningsAt('06:46');

  expect(relay.notifications).toMatchObject([{ title: 'Departure 07:15 – 20 min delay' }]);
});

it('logs a warning as failed when the relay outage lasts until departure', async () => {
  await runWarningsDuringOutage('06:45');

  await runWarningsAt('07:15');

  expect(await countOutcomes()).toEqual({ 'failed relay_unreachable': 1 });
});

it('sends each warning once when two runs overlap', async () => {
  await storeAndroidCommuters(499);

  await Promise.all([
    runWarningsAt('06:45', { batchSize: 30 }),
    runWarningsAt('06:45', { batchSize: 70 }),
  ]);

  expect(relay.notifications).toHaveLength(500);
  expect(countDistinctTokens(relay.notifications)).toBe(500);
});

it('sends each warning once when a run starts while another has a batch in flight', async () => {
  await storeAndroidCommuters(249);
  const sendPushes = async (messages, now) => {
    await runWarningsAt(now);
    return createSender().sendPushes(messages, now);
  };

  await runWarningsAt('06:45', { sender: { sendPushes } });

  expect(relay.notifications).toHaveLength(250);
  expect(countDistinctTokens(relay.notifications)).toBe(250);
});

it('finishes the batch in flight and leaves the rest pending when a run is stopped', async () => {
  await storeAndroidCommuters(249);

  await runWarningsAt('06:45', { shouldStop: () => relay.notifications.length > 0 });

  expect(await countOutcomes()).toEqual({ sent: 100, pending: 150 });
});

it('stores the rest of a batch when a user is deleted during the evaluation', async () => {
  const now = getMondayInstant('06:45');
  const { userId } = await signInCommuter();
  const warning = { slotId: 'morning:1', kind: 'delay', routeVersion: now, payload: {} };

  const warningIds = await insertPendingWarnings(
    [
      { ...warning, userId: randomUUID() },
      { ...warning, userId },
    ],
    { date: '2026-03-02', departsAt: getMondayInstant('07:15') },
    now,
  );

  expect(warningIds).toHaveLength(1);
});

it('warns a phone once after a 401 and a new sign-in', async () => {
  expect((await requestJson('GET', '/me', { token: `${token}x` })).status).toBe(401);
  await registerCommuter();

  await runWarningsAt('06:45');

  expect(relay.takePushes('phone')).toHaveLength(1);
});

it('repeats no warning when the phone signs in again before departure', async () => {
  await runWarningsAt('06:45');
  await registerCommuter();

  await runWarningsAt('06:46');

  expect(relay.takePushes('phone')).toHaveLength(1);
});

it('moves an endpoint between two users who were warned about the same departure', async () => {
  const secondToken = await registerCommuter({ pushEndpoint: 'ios:second-phone' });
  await runWarningsAt('06:45');

  const response = await requestJson('PATCH', '/me', {
    token: secondToken,
    json: { pushEndpoint: 'ios:phone' },
  });

  expect(response.status).toBe(200);
});

it('removes an endpoint that is unregistered', async () => {
  relay.faults.errorsByToken.set('phone', 'Unregistered');

  await runWarningsAt('06:45');

  expect(await fetchPushEndpoint()).toBeNull();
});

it('keeps an endpoint that the phone rotated while the old one was failing', async () => {
  relay.faults.errorsByToken.set('phone', 'Unregistered');
  const sendPushes = async (messages, now) => {
    await requestJson('PATCH', '/me', { token, json: { pushEndpoint: 'ios:rotated' } });
    return createSender().sendPushes(messages, now);
  };

  await runWarningsAt('06:45', { sender: { sendPushes } });

  expect(await fetchPushEndpoint()).toBe('ios:rotated');
});

it('keeps the endpoint when the relay uses the wrong APNs environment', async () => {
  relay.faults.errorsByToken.set('phone', 'BadDeviceToken');

  await runWarningsAt('06:45');

  expect(await countOutcomes()).toEqual({ 'failed endpoint_mismatch': 1 });
  expect(await fetchPushEndpoint()).toBe('ios:phone');
});

it('delivers every Android warning while the relay has iOS disabled', async () => {
  await storeAndroidCommuters(250);
  relay.faults.disabledPlatform = 'ios';

  await runWarningsAt('06:45');

  expect(await countOutcomes()).toEqual({ sent: 250, 'pending platform_disabled': 1 });
});
