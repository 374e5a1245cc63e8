import AsyncStorage from '@react-native-async-storage/async-storage';
import { HOUR_MS } from '@staulotse/core/duration';
import { dropRequest } from '@/test/mockReportApi';
import { createReportQueueFixture, readStoredQueue } from '@/test/reportQueueFixture';

jest.mock('../toast');

let fixture;

beforeEach(async () => {
  fixture = await createReportQueueFixture();
});

afterEach(() => fixture.stopRuntime());

it('deletes leftover voice files at the start', async () => {
  fixture.services.voiceRecorder.audio.setState({ fileCount: 2 });

  await fixture.restartRuntime();

  expect(fixture.services.voiceRecorder.audio.getState().fileCount).toBe(0);
});

it('does not retry after the stop', async () => {
  fixture.server.interceptors.post = dropRequest;
  await fixture.enqueueReport();

  fixture.stopRuntime();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(fixture.server.requestLog).toEqual(['post']);
});

it('does not retry a voice upload after the stop', async () => {
  fixture.server.interceptors.upload = dropRequest;
  await fixture.enqueueReport();
  const recording = { uri: 'file:///voice.m4a', durationMs: 1000 };
  const pendingOutcome = fixture.queue.addDetails(fixture.listReports()[0], { recording });
  await jest.advanceTimersByTimeAsync(0);

  fixture.stopRuntime();
  await pendingOutcome;

  expect(fixture.server.requestLog).toEqual(['post', 'upload']);
});

it('does not write a response that arrives after the stop', async () => {
  fixture.server.interceptors.post = (handleRequest) =>
    new Promise((resolve) => setTimeout(() => resolve(handleRequest()), 500));
  await fixture.enqueueReport();

  fixture.stopRuntime();
  await AsyncStorage.clear();
  await jest.advanceTimersByTimeAsync(500);

  expect(await readStoredQueue()).toBeNull();
});
