import { SECOND_MS } from '@staulotse/core/duration';
import {
  AudioModule,
  AudioQuality,
  createAudioPlayer,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioRecorder,
  type RecordingOptions,
  type RecordingStatus,
} from 'expo-audio';
import { Directory, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import type { Unsubscribe } from '../services/common';
import type { ActiveRecording, VoiceRecorder, VoiceRecording } from '../services/voiceRecorder';
import { resolveWithinTimeout } from '../timeout';
import { PLAYBACK_AUDIO_MODE, RECORDING_AUDIO_MODE } from './audioModes';
import { convertPermissionResponse } from './permissions';
import { releasePlayer } from './releasePlayer';

const FINAL_STATUS_TIMEOUT_MS = SECOND_MS;
const KEEP_AWAKE_TAG = 'recording';

// Neither preset fits: LOW_QUALITY is AMR on Android, and 60 s of HIGH_QUALITY approach 1 MB.
const RECORDING_OPTIONS: RecordingOptions = {
  extension: '.m4a',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 64_000,
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
};

// expo-audio has no option for the file's path. It records into this directory of the cache.
const RECORDING_DIRECTORY_NAME = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';

function createFormPart({ uri }: VoiceRecording): Blob {
  // React Native's FormData takes a file descriptor where the DOM's type requires a Blob.
  return { uri, name: 'voice.m4a', type: 'audio/mp4' } as unknown as Blob;
}

function startPlayback({ uri }: VoiceRecording, onFinish: () => void): Unsubscribe {
  const player = createAudioPlayer({ uri });
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.didJustFinish || status.error) onFinish();
  });
  let isStopped = false;
  // After a restart no mode has been set, and iOS would obey the silent switch. `play` throws if
  // iOS refuses the audio session, as it can during a call.
  setAudioModeAsync(PLAYBACK_AUDIO_MODE)
    .then(() => {
      if (!isStopped) player.play();
    })
    .catch(onFinish);
  return () => {
    isStopped = true;
    subscription.remove();
    releasePlayer(player);
  };
}

function createRecorder(): AudioRecorder {
  // Unlike `prepareToRecordAsync`, the constructor does not merge the platform's options.
  const { android, ios, web, ...commonOptions } = RECORDING_OPTIONS;
  return new AudioModule.AudioRecorder({
    ...commonOptions,
    ...(Platform.OS === 'ios' ? ios : android),
  });
}

async function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  recorder.release();
  await deactivateKeepAwake(KEEP_AWAKE_TAG).catch(console.warn);
  // iOS resumes other apps' audio only when the session is deactivated. On Android the same call
  // would block all later playback. A failure of these calls must not discard the recording.
  if (Platform.OS === 'ios') await setIsAudioActiveAsync(false).catch(console.warn);
  await setAudioModeAsync(PLAYBACK_AUDIO_MODE).catch(console.warn);
}

async function startRecording(maxDurationMs: number): Promise<ActiveRecording> {
  const recorder = createRecorder();
  const finalStatus = new Promise<RecordingStatus>((resolve) => {
    recorder.addListener('recordingStatusUpdate', resolve);
  });
  try {
    // The screen can lock after 30 s without a touch, which would end the recording.
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    await setAudioModeAsync(RECORDING_AUDIO_MODE);
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    recorder.record({ forDuration: maxDurationMs / SECOND_MS });
  } catch (error) {
    await releaseRecorder(recorder);
    throw error;
  }
  const startedAtMs = Date.now();

  return {
    async finishRecording() {
      try {
        // `durationMillis` is 0 after any stop, including the automatic one.
        const durationMs = recorder.getStatus().durationMillis || Date.now() - startedAtMs;
        await recorder.stop();
        // On Android a failed `stop` resolves, and only the event reports the error.
        const status = await resolveWithinTimeout(finalStatus, FINAL_STATUS_TIMEOUT_MS);
        const uri = status ? status.url : recorder.uri;
        if (!uri) throw new Error(`The recorder produced no file: ${status?.error}`);
        return { uri, durationMs: Math.min(durationMs, maxDurationMs) };
      } finally {
        await releaseRecorder(recorder);
      }
    },
  };
}

function deleteRecordings(): void {
  const directory = new Directory(Paths.cache, RECORDING_DIRECTORY_NAME);
  try {
    if (directory.exists) directory.delete();
  } catch (error) {
    // This runs at each launch, so a file that cannot be deleted must not crash the app.
    console.warn(error);
  }
}

export function createVoiceRecorder(): VoiceRecorder {
  return {
    getPermission: () => getRecordingPermissionsAsync().then(convertPermissionResponse),
    requestPermission: () => requestRecordingPermissionsAsync().then(convertPermissionResponse),
    startRecording,
    startPlayback,
    createFormPart,
    deleteRecordings,
  };
}
