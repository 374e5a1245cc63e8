import { getViennaDateTime } from '@staulotse/core/viennaTime';
import { startWorkerProcess } from '@staulotse/dev/stack/backend';
import { buildInstant, buildSlot } from '@staulotse/dev/testing/builders';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import {
  countDistinctTokens,
  countOutcomes,
  relay,
  runWarningsAt,
  startScenario,
  storeAndroidCommuters,
  storeDelay,
} from './scenario';

const COMMUTER_COUNT = 1500;
const POLL_OPTIONS = { timeout: 100_000, interval: 200 };
const TEST_OPTIONS = { timeout: 240_000 };

beforeEach(async () => {
  await startScenario();
  // 90 min ahead is still in the future if daylight saving repeats that hour.
  const { weekday, time } = getViennaDateTime(buildInstant(90));
  await storeAndroidCommuters(COMMUTER_COUNT, buildSlot({ weekday, time }));
  await storeDelay({ updatedAt: new Date() });
});

function spawnWorker() {
  const worker = startWorkerProcess({});
  onTestFinished(worker.stop);
  return worker;
}

/** Resolves with the open response once the relay has accepted the next batch. */
function holdNextResponse() {
  return new Promise((resolve) => {
    relay.faults.overrideResponse = (response) => {
      relay.faults.overrideResponse = undefined;
      resolve(response);
    };
  });
}

function expectOnePushPerCommuter() {
  expect(relay.notifications).toHaveLength(COMMUTER_COUNT);
  expect(countDistinctTokens(relay.notifications)).toBe(COMMUTER_COUNT);
}

it('sends each warning once from two worker processes', TEST_OPTIONS, async () => {
  const workers = [spawnWorker(), spawnWorker()];

  await expect.poll(countOutcomes, POLL_OPTIONS).toEqual({ sent: COMMUTER_COUNT });
  await Promise.all(workers.map((worker) => worker.stop()));

  expectOnePushPerCommuter();
});

it(
  'repeats no push and logs only the batch in flight as lost after SIGKILL',
  TEST_OPTIONS,
  async () => {
    const killedWorker = spawnWorker();
    await holdNextResponse();
    killedWorker.child.kill('SIGKILL');
    await killedWorker.exited;

    spawnWorker();
    await expect
      .poll(async () => (await countOutcomes()).sent, POLL_OPTIONS)
      .toBe(COMMUTER_COUNT - 100);
    // A claim counts as abandoned only after its timeout.
    await runWarningsAt(new Date(buildInstant(2)));

    expect(await countOutcomes()).toEqual({
      sent: COMMUTER_COUNT - 100,
      'failed worker_interrupted': 100,
    });
    expectOnePushPerCommuter();
  },
);

it('records the batch in flight before it exits on SIGTERM', TEST_OPTIONS, async () => {
  const worker = spawnWorker();
  const response = await holdNextResponse();

  worker.child.kill('SIGTERM');
  response.end(JSON.stringify({ success: 'ok', counts: 100, logs: [] }));
  await worker.exited;

  expect(worker.child.exitCode).toBe(0);
  expect((await countOutcomes()).sent).toBe(relay.notifications.length);
});
