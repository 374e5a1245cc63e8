import {
  AudioModule,
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import { Directory } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { PLAYBACK_AUDIO_MODE, RECORDING_AUDIO_MODE } from './audioModes';
import { createVoiceRecorder } from './voiceRecorder';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  AudioQuality: { HIGH: 0x60 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: jest.fn(async () => {}),
}));
jest.mock('expo-file-system', () => ({ Directory: jest.fn(), Paths: { cache: 'cache' } }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const FILE_URI = 'file:///cache/recording.m4a';
const RECORDING = { uri: FILE_URI, durationMs: 10_000 };
const voiceRecorder = createVoiceRecorder();

let recorder;

/** Behaves like expo-audio's recorder: it needs preparing, and any stop resets its duration. */
function createMockRecorder() {
  let isPrepared = false;
  let startedAtMs = null;
  let emitStatus;
  const mockRecorder = {
    uri: FILE_URI,
    finalStatus: { isFinished: true, hasError: false, url: FILE_URI },
    release: jest.fn(),
    addListener: (_, listener) => (emitStatus = listener),
    getStatus: () => ({ durationMillis: startedAtMs === null ? 0 : Date.now() - startedAtMs }),
    prepareToRecordAsync: jest.fn(async () => {
      isPrepared = setAudioModeAsync.mock.lastCall[0].allowsRecording;
    }),
    record({ forDuration }) {
      if (!isPrepared) throw new Error('The recorder was not prepared in the recording mode');
      startedAtMs = Date.now();
      setTimeout(mockRecorder.stop, forDuration * 1000);
    },
    async stop() {
      if (startedAtMs !== null && mockRecorder.finalStatus) emitStatus(mockRecorder.finalStatus);
      startedAtMs = null;
    },
  };
  return mockRecorder;
}

async function recordAudio(durationMs = 10_000) {
  const activeRecording = await voiceRecorder.startRecording(60_000);
  await jest.advanceTimersByTimeAsync(durationMs);
  const [recording] = await Promise.all([
    activeRecording.finishRecording(),
    jest.advanceTimersByTimeAsync(1000),
  ]);
  return recording;
}

beforeEach(() => {
  jest.useFakeTimers();
  recorder = createMockRecorder();
  AudioModule.AudioRecorder.mockImplementation(() => recorder);
});

it("passes the platform's AAC options to the constructor, which does not merge them", async () => {
  await recordAudio();

  expect(AudioModule.AudioRecorder.mock.lastCall[0]).toMatchObject(
    Platform.select({
      ios: { extension: '.m4a', outputFormat: 'aac ', audioQuality: 0x60 },
      android: { extension: '.m4a', outputFormat: 'mpeg4', audioEncoder: 'aac' },
    }),
  );
});

it('uses a bit rate at which 60 s take under half of 1 MB', async () => {
  await recordAudio();

  expect((recorder.prepareToRecordAsync.mock.lastCall[0].bitRate * 60) / 8).toBeLessThan(500_000);
});

it('returns the file and its duration', async () => {
  expect(await recordAudio(10_000)).toEqual(RECORDING);
});

it("creates a file part for React Native's FormData", () => {
  expect(voiceRecorder.createFormPart(RECORDING)).toEqual({
    uri: FILE_URI,
    name: 'voice.m4a',
    type: 'audio/mp4',
  });
});

it('reports the maximum duration after the automatic stop', async () => {
  expect((await recordAudio(60_400)).durationMs).toBe(60_000);
});

it('keeps the file if the recorder sends no final status', async () => {
  recorder.finalStatus = null;

  expect((await recordAudio()).uri).toBe(FILE_URI);
});

it('rejects if the stop resolves but its status has an error', async () => {
  recorder.finalStatus = { isFinished: true, hasError: true, error: 'stop failed', url: null };

  await expect(recordAudio()).rejects.toThrow('stop failed');
});

it('restores the playback mode after recording', async () => {
  await recordAudio();

  expect(setAudioModeAsync.mock.calls).toEqual([[RECORDING_AUDIO_MODE], [PLAYBACK_AUDIO_MODE]]);
});

it('releases the recorder and restores the playback mode if preparing fails', async () => {
  recorder.prepareToRecordAsync.mockRejectedValue(new Error('In use'));

  await expect(recordAudio()).rejects.toThrow('In use');

  expect(recorder.release).toHaveBeenCalledTimes(1);
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(PLAYBACK_AUDIO_MODE);
});

it('keeps the screen awake until the recording ends', async () => {
  const activeRecording = await voiceRecorder.startRecording(60_000);
  expect(activateKeepAwakeAsync.mock.calls).toEqual([['recording']]);

  await activeRecording.finishRecording();

  expect(deactivateKeepAwake.mock.calls).toEqual([['recording']]);
});

it('deactivates the audio session on iOS only', async () => {
  await recordAudio();

  expect(setIsAudioActiveAsync.mock.calls).toEqual(
    Platform.select({ ios: [[false]], android: [] }),
  );
});

describe('playback', () => {
  let player;

  beforeEach(() => {
    player = {
      addListener: jest.fn(() => ({ remove: jest.fn() })),
      play: jest.fn(),
      pause: jest.fn(),
      remove: jest.fn(),
      release: jest.fn(),
    };
    createAudioPlayer.mockReturnValue(player);
  });

  it('sets the playback mode, which a restart has reset', async () => {
    voiceRecorder.startPlayback(RECORDING, jest.fn());
    await jest.advanceTimersByTimeAsync(0);

    expect(setAudioModeAsync.mock.calls).toEqual([[PLAYBACK_AUDIO_MODE]]);
    expect(player.play).toHaveBeenCalledTimes(1);
  });

  it.each([{ didJustFinish: true }, { error: 'Cannot decode' }])(
    'ends on the status %j',
    (status) => {
      const onFinish = jest.fn();
      voiceRecorder.startPlayback(RECORDING, onFinish);
      const emitStatus = player.addListener.mock.lastCall[1];

      emitStatus({ playing: true });
      emitStatus(status);

      expect(onFinish).toHaveBeenCalledTimes(1);
    },
  );

  it('ends if the system refuses the audio session', async () => {
    const onFinish = jest.fn();
    player.play.mockImplementation(() => {
      throw new Error('Session activation failed');
    });

    voiceRecorder.startPlayback(RECORDING, onFinish);
    await jest.advanceTimersByTimeAsync(0);

    expect(onFinish).toHaveBeenCalledTimes(1);
  });

  it('does not start after an immediate stop', async () => {
    const stopPlayback = voiceRecorder.startPlayback(RECORDING, jest.fn());

    stopPlayback();
    await jest.advanceTimersByTimeAsync(0);

    expect(player.play).not.toHaveBeenCalled();
  });

  it("removes its player from expo-audio's registry when it stops", () => {
    const stopPlayback = voiceRecorder.startPlayback(RECORDING, jest.fn());

    stopPlayback();

    expect(player.remove).toHaveBeenCalledTimes(1);
  });
});

it.each([true, false])("deletes expo-audio's directory only if it exists (%s)", (exists) => {
  const directory = { exists, delete: jest.fn() };
  Directory.mockImplementation(() => directory);

  voiceRecorder.deleteRecordings();

  expect(Directory).toHaveBeenCalledWith(
    'cache',
    Platform.select({ ios: 'ExpoAudio', android: 'Audio' }),
  );
  expect(directory.delete).toHaveBeenCalledTimes(Number(exists));
});
