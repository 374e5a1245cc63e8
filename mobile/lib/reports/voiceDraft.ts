import { createStore, type StoreApi } from 'zustand';
import type { VoiceRecorder, VoiceRecording } from '../services/voiceRecorder';
import { resolveWithinTimeout } from '../timeout';
import type { Countdown } from './countdown';

interface VoiceDraftState {
  /** `busy` covers the time in which the microphone starts or stops. */
  activity: 'idle' | 'busy' | 'recording' | 'playing';
  /** Runs while `activity` is `recording` or `playing`. */
  countdown: Countdown;
  recording: VoiceRecording | undefined;
}

/** The voice message that the user is preparing. */
export interface VoiceDraft {
  store: StoreApi<VoiceDraftState>;
  /** Resolves when the recording has ended, and rejects if the recorder fails. */
  recordVoice(maxDurationMs: number): Promise<void>;
  playRecording(): void;
  /** Ends the current recording, which is kept, or the current playback. */
  stopAudio(): Promise<void>;
  discardRecording(): Promise<void>;
}

export function createVoiceDraft(
  voiceRecorder: VoiceRecorder,
  initialRecording: VoiceRecording | undefined,
): VoiceDraft {
  const store = createStore<VoiceDraftState>(() => ({
    activity: 'idle',
    countdown: null,
    recording: initialRecording,
  }));
  let stopActivity: (() => void) | undefined;
  let pendingRecording = Promise.resolve();

  function setActivity(activity: VoiceDraftState['activity'], durationMs?: number): void {
    const countdown = durationMs ? { startedAtMs: Date.now(), durationMs } : null;
    store.setState({ activity, countdown });
  }

  async function stopAudio(): Promise<void> {
    stopActivity?.();
    stopActivity = undefined;
    // `recordVoice` reports a failure to its own caller.
    await Promise.allSettled([pendingRecording]);
  }

  async function captureRecording(maxDurationMs: number): Promise<void> {
    // Created first, so that a stop takes effect even if the microphone is still starting.
    const stopRequest = new Promise<void>((resolve) => {
      stopActivity = resolve;
    });
    try {
      setActivity('busy');
      const activeRecording = await voiceRecorder.startRecording(maxDurationMs);
      setActivity('recording', maxDurationMs);
      await resolveWithinTimeout(stopRequest, maxDurationMs);
      setActivity('busy');
      store.setState({ recording: await activeRecording.finishRecording() });
    } finally {
      setActivity('idle');
    }
  }

  return {
    store,
    stopAudio,
    async recordVoice(maxDurationMs) {
      if (store.getState().activity !== 'idle' || maxDurationMs === 0) return;
      pendingRecording = captureRecording(maxDurationMs);
      await pendingRecording;
    },
    playRecording() {
      const { activity, recording } = store.getState();
      if (activity !== 'idle' || !recording) return;
      const stopPlayback = voiceRecorder.startPlayback(recording, stopAudio);
      setActivity('playing', recording.durationMs);
      stopActivity = () => {
        stopPlayback();
        setActivity('idle');
      };
    },
    async discardRecording() {
      await stopAudio();
      store.setState({ recording: undefined });
      voiceRecorder.deleteRecordings();
    },
  };
}
