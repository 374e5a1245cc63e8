import { HOUR_MS, MINUTE_MS } from '@staulotse/core/duration';
import { buildInstant } from '@staulotse/dev/testing/builders';
import { createReportQueueFixture } from '@/test/reportQueueFixture';
import { getRemainingMs } from './countdown';

jest.mock('../toast');

let fixture;

beforeEach(async () => {
  fixture = await createReportQueueFixture();
});

afterEach(() => fixture.stopRuntime());

const storeOtherReport = (offsetMinutes) =>
  fixture.receiveReport({
    id: fixture.services.createUuid(),
    createdAt: buildInstant(offsetMinutes),
  });

it('sends nothing before Retry-After, even after a restart', async () => {
  storeOtherReport(-1);
  await fixture.enqueueReport();

  await fixture.restartRuntime();
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS - 1);

  expect(fixture.server.requestLog).toEqual(['post']);
});

it('delivers the report at Retry-After and restarts the cooldown', async () => {
  storeOtherReport(-1);
  await fixture.enqueueReport();

  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

  expect(fixture.listStates()).toEqual(['received']);
  expect(getRemainingMs(fixture.queue.store.getState().cooldown, Date.now())).toBe(3 * MINUTE_MS);
});

it('moves an old report by 3 minutes, not to the present', async () => {
  storeOtherReport(-1);
  await fixture.setOnline(false);
  await fixture.enqueueReport();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  await fixture.setOnline(true);
  const expectedCreatedAt = buildInstant(-57);
  await jest.advanceTimersByTimeAsync(1000);

  expect(fixture.server.reports[1].createdAt).toBe(expectedCreatedAt);
});

it('keeps the time of the tap under the hourly limit', async () => {
  for (let index = 1; index <= 20; index++) storeOtherReport(-10 * index);
  await fixture.enqueueReport();

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(fixture.server.reports[20].createdAt).toBe(buildInstant(-60));
});
