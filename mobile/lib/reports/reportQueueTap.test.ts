import { MINUTE_MS } from '@staulotse/core/duration';
import { DEFAULT_FAKE_FIX } from '@staulotse/dev/fakes/locationService';
import { createReportQueueFixture, readStoredQueue } from '@/test/reportQueueFixture';

jest.mock('../toast');

let fixture;

beforeEach(async () => {
  fixture = await createReportQueueFixture();
});

afterEach(() => fixture.stopRuntime());

it('makes one report of a double tap', async () => {
  await Promise.all([fixture.queue.enqueueReport(), fixture.queue.enqueueReport()]);
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

  expect(fixture.server.reports).toHaveLength(1);
});

it('stores the report while GPS has not responded', async () => {
  fixture.services.locationService.receiver.setState({ fix: null });

  await fixture.queue.enqueueReport();

  expect((await readStoredQueue()).state.reports).toMatchObject([{ state: 'queued' }]);
});

it('sends the report without a location within 1.5 s if GPS does not respond', async () => {
  fixture.services.locationService.receiver.setState({ fix: null });

  await fixture.queue.enqueueReport();
  await jest.advanceTimersByTimeAsync(1500);

  expect(fixture.server.reports).toMatchObject([{ lat: null, lng: null }]);
});

it.each([
  ['sends the position and the heading', { lat: 48.2 }, { lat: 48.2, headingDeg: 160 }],
  ['omits the heading at a standstill', { speedMps: 0 }, { headingDeg: null }],
  ['omits an accuracy that the API would refuse', { accuracyM: 5e6 }, { accuracyM: null }],
])('%s', async (_, fixOverrides, expected) => {
  const fix = { ...DEFAULT_FAKE_FIX, ...fixOverrides };
  fixture.services.locationService.receiver.setState({ fix });

  await fixture.enqueueReport();

  expect(fixture.server.reports).toMatchObject([expected]);
});
