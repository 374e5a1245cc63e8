import { buildInstant } from '@staulotse/dev/testing/builders';
import sql from 'sql-template-tag';
import { beforeEach, expect, it } from 'vitest';
import { runQuery } from '@server/lib/db/client';
import { summarizeWarnings } from '@server/lib/db/warningLog';
import pruneTask from '@server/worker/tasks/pruneWarningLog';
import { countRows } from '../database';
import { requestJson } from '../requests';
import {
  getMondayInstant,
  registerCommuter,
  relay,
  runWarningsAt,
  startScenario,
  storeAndroidCommuters,
  storeDelay,
  storeMondaySpeedCheck,
} from './scenario';

const SENT_AT = getMondayInstant('06:45');
const DAY_MINUTES = 24 * 60;

let token;
beforeEach(async () => {
  await startScenario();
  token = await registerCommuter({ notifySpeedChecks: false });
  await storeDelay();
});

it('records the text that the relay accepted and when', async () => {
  await runWarningsAt(SENT_AT);

  const [{ title, body }] = relay.takePushes('phone');
  expect(await runQuery(sql`SELECT slot_id, kind, sent_at, payload FROM warnings`)).toEqual([
    {
      slot_id: 'morning:1',
      kind: 'delay',
      sent_at: SENT_AT.toISOString(),
      payload: { title, body },
    },
  ]);
});

it('summarizes the warnings by kind, state and failure reason', async () => {
  await storeAndroidCommuters(3);
  await storeMondaySpeedCheck();
  relay.faults.errorsByToken.set('phone', 'BadDeviceToken').set('phone-0', 'NotRegistered');
  await runWarningsAt(SENT_AT);

  expect(await summarizeWarnings(SENT_AT)).toEqual({
    counts: {
      delay: { pending: 0, sending: 0, sent: 2, failed: 2 },
      speedcheck: { pending: 0, sending: 0, sent: 2, failed: 1 },
    },
    failureReasons: [
      { reason: 'endpoint_unregistered', count: 2 },
      { reason: 'endpoint_mismatch', count: 1 },
    ],
  });
});

it.each([
  [DAY_MINUTES - 1, 1],
  [DAY_MINUTES + 1, 0],
])('summarizes a warning that is %i min old %i times', async (ageMinutes, expectedCount) => {
  await runWarningsAt(SENT_AT);

  const { counts } = await summarizeWarnings(new Date(buildInstant(ageMinutes, SENT_AT)));

  expect(counts.delay.sent).toBe(expectedCount);
});

it.each([
  ['keeps a warning until it is', 30 * DAY_MINUTES, 1],
  ['deletes a warning that is more than', 30 * DAY_MINUTES + 1, 0],
])('%s 30 days old', async (_behaviour, ageMinutes, expectedCount) => {
  await runWarningsAt(SENT_AT);

  await pruneTask.runTask(new Date(buildInstant(ageMinutes, SENT_AT)));

  expect(await countRows('warnings')).toBe(expectedCount);
});

it('deletes the warnings with their user', async () => {
  await runWarningsAt(SENT_AT);
  expect(await countRows('warnings')).toBe(1);

  await requestJson('DELETE', '/me', { token });

  expect(await countRows('warnings')).toBe(0);
});
