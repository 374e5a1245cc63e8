import { MINUTE_MS } from '@staulotse/core/duration';
import { screen } from 'expo-router/testing-library';
import { dropRequest } from '../mockReportApi';
import { advanceTime, openTab, pressControl, setForeground, setOnline } from '../renderApp';
import { renderReportScreen } from '../reportScreen';

const WINDOW_CLOSED_TEXT = 'Too late for details. Your report did arrive.';

async function renderDetails(microphonePermission) {
  const app = await renderReportScreen({ microphonePermission });
  await pressControl('Report jam');
  return { ...app, getAudioState: app.services.voiceRecorder.audio.getState };
}

async function startRecording(durationMs) {
  await pressControl('Record voice message');
  await advanceTime(durationMs);
}

async function recordVoice() {
  await startRecording(10_000);
  await pressControl('Stop recording');
}

async function submitWeatherWithVoice() {
  await pressControl('Weather', 'radio');
  await recordVoice();
  await pressControl('Add details');
}

describe('submitting', () => {
  it('acceptance check 8: uploads the recording first and then patches the report', async () => {
    const { server } = await renderDetails();

    await submitWeatherWithVoice();

    expect(server.requestLog).toEqual(['post', 'upload', 'patch']);
    expect(screen.getByText('Weather · Voice message 0:10')).toBeOnTheScreen();
  });

  it('deletes the file afterwards', async () => {
    const { getAudioState } = await renderDetails();

    await submitWeatherWithVoice();

    expect(getAudioState().fileCount).toBe(0);
  });

  it('includes a recording that is still running', async () => {
    const { server } = await renderDetails();
    await startRecording(10_000);

    await pressControl('Add details');

    expect(server.reports).toMatchObject([{ category: null, voiceKey: 'voice-key' }]);
  });

  it('sends the category and shows "Voice not sent" after 3 failed uploads', async () => {
    const { server } = await renderDetails();
    server.interceptors.upload = dropRequest;

    await submitWeatherWithVoice();
    await advanceTime(2000);

    expect(server.requestLog).toEqual(['post', 'upload', 'upload', 'upload', 'patch']);
    expect(server.reports).toMatchObject([{ category: 'weather', voiceKey: null }]);
    expect(screen.getByText('Voice not sent')).toBeOnTheScreen();
  });

  it('attaches the recording if the third upload succeeds', async () => {
    const { server } = await renderDetails();
    server.interceptors.upload = dropRequest;
    await submitWeatherWithVoice();
    await advanceTime(1500);

    server.interceptors = {};
    await advanceTime(500);

    expect(server.reports).toMatchObject([{ voiceKey: 'voice-key' }]);
  });

  it('sends the category inside the window if every upload times out', async () => {
    const { server } = await renderDetails();
    server.interceptors.upload = (_, { timeout }) =>
      new Promise((resolve) => setTimeout(resolve, timeout)).then(dropRequest);
    await pressControl('Weather', 'radio');
    await recordVoice();
    await advanceTime(100_000);

    await pressControl('Add details');
    await advanceTime(MINUTE_MS);

    expect(server.reports).toMatchObject([{ category: 'weather' }]);
  });

  it('keeps the input for another try if the patch fails', async () => {
    const { server } = await renderDetails();
    server.interceptors.patch = dropRequest;
    await submitWeatherWithVoice();
    expect(screen.getByText(/^Details not sent/)).toBeOnTheScreen();

    server.interceptors = {};
    await pressControl('Add details');

    expect(server.reports).toMatchObject([{ category: 'weather', voiceKey: 'voice-key' }]);
  });
});

describe('the end of the window', () => {
  it('removes an untouched card without a message', async () => {
    await renderDetails();

    await advanceTime(2 * MINUTE_MS + 250);

    expect(screen.queryByText('What is happening?')).toBeNull();
    expect(screen.queryByText(WINDOW_CLOSED_TEXT)).toBeNull();
  });

  it('tells the user that unsent input came too late', async () => {
    await renderDetails();
    await pressControl('Accident', 'radio');

    await advanceTime(2 * MINUTE_MS + 250);

    expect(screen.getByText(WINDOW_CLOSED_TEXT)).toBeOnTheScreen();
  });

  it('tells the user about a 409 response', async () => {
    const { server } = await renderDetails();
    server.reports[0].state = 'reviewed';
    await pressControl('Accident', 'radio');

    await pressControl('Add details');

    expect(screen.getByText(WINDOW_CLOSED_TEXT)).toBeOnTheScreen();
  });

  it('releases the microphone and the file when the desk reviews the report', async () => {
    const { server, getAudioState } = await renderDetails();
    server.reports[0].state = 'reviewed';

    await startRecording(30_000);

    expect(getAudioState()).toMatchObject({ isRecording: false, fileCount: 0 });
  });
});

describe('a restart', () => {
  async function renderUnsentDetails() {
    const app = await renderDetails();
    await pressControl('Weather', 'radio');
    await recordVoice();
    return app;
  }

  it('inside the window keeps the unsent details', async () => {
    const { server, restartApp } = await renderUnsentDetails();

    await restartApp(20_000);
    await pressControl('Add details');

    expect(server.reports).toMatchObject([{ category: 'weather', voiceKey: 'voice-key' }]);
  });

  it.each([
    ['inside the window keeps', 20_000, 1],
    ['after the window deletes', 2 * MINUTE_MS, 0],
  ])('%s the file', async (_, downtimeMs, expectedFileCount) => {
    const { getAudioState, restartApp } = await renderUnsentDetails();

    await restartApp(downtimeMs);

    expect(getAudioState().fileCount).toBe(expectedFileCount);
  });

  it('does not restore a discarded recording', async () => {
    const { restartApp } = await renderUnsentDetails();
    await pressControl('Discard recording');

    await restartApp();

    expect(screen.getByText('Record voice message')).toBeOnTheScreen();
  });
});

it("does not give a new report the previous report's unsent details", async () => {
  const { services } = await renderReportScreen();
  await setOnline(services, false);
  await pressControl('Report jam');
  await advanceTime(4 * MINUTE_MS);
  await setOnline(services, true);
  await pressControl('Weather', 'radio');
  await startRecording(5000);

  await pressControl('Report jam');

  expect(screen.getByRole('button', { name: 'Add details' })).toBeDisabled();
});

describe('recording', () => {
  it('shows the elapsed time', async () => {
    await renderDetails();

    await startRecording(7250);

    expect(screen.getByText('0:07 / 1:00')).toBeOnTheScreen();
  });

  it.each([
    ['after 60 s', () => advanceTime(55_000)],
    ['in the background', () => setForeground(false)],
    ['on another tab', () => openTab('Home')],
  ])('stops %s and keeps the file', async (_, interruptRecording) => {
    const { getAudioState } = await renderDetails();
    await startRecording(5000);

    await interruptRecording();

    expect(getAudioState()).toMatchObject({ isRecording: false, fileCount: 1 });
  });

  it('stops 20 s before the window ends', async () => {
    await renderDetails();
    await advanceTime(69_500);

    await startRecording(30_000);

    expect(screen.getByRole('button', { name: 'Play recording' })).toBeOnTheScreen();
  });

  it('is not offered in the last 20 s', async () => {
    await renderDetails();

    await advanceTime(101_000);

    expect(screen.getByText('Not enough time left for a voice message.')).toBeOnTheScreen();
  });

  it('plays to the end and releases the player', async () => {
    const { getAudioState } = await renderDetails();
    await recordVoice();
    await pressControl('Play recording');
    expect(getAudioState().isPlaying).toBe(true);

    await advanceTime(10_000);

    expect(getAudioState().isPlaying).toBe(false);
  });

  it('discards the file', async () => {
    const { getAudioState } = await renderDetails();
    await recordVoice();

    await pressControl('Discard recording');

    expect(getAudioState().fileCount).toBe(0);
    expect(screen.getByRole('button', { name: 'Add details' })).toBeDisabled();
  });

  it('reports a microphone that fails to start', async () => {
    const { services } = await renderDetails();
    jest.spyOn(services.voiceRecorder, 'startRecording').mockRejectedValue(new Error('In use'));

    await pressControl('Record voice message');

    expect(screen.getByText(/^The recording did not work/)).toBeOnTheScreen();
  });
});

describe('microphone permission', () => {
  it('hides the option with a hint if the permission is blocked', async () => {
    await renderDetails({ state: 'blocked' });

    expect(screen.queryByText('Record voice message')).toBeNull();
    expect(screen.getByText(/^Microphone is off/)).toBeOnTheScreen();
  });

  it('shows the hint after a refusal that leaves the permission requestable', async () => {
    await renderDetails({ promptResult: 'requestable' });

    await pressControl('Record voice message');

    expect(screen.getByText(/^Microphone is off/)).toBeOnTheScreen();
  });
});
