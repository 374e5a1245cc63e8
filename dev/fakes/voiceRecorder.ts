import { createStore, type StoreApi } from 'zustand';
import type { VoiceRecorder } from '@/lib/services/voiceRecorder';
import { buildAdtsAudio } from '../testing/adtsAudio';
import { createFakePermissionService, type FakePermissionService } from './permission';

export interface FakeVoiceRecorder extends VoiceRecorder, FakePermissionService {
  audio: StoreApi<{ isRecording: boolean; isPlaying: boolean; fileCount: number }>;
}

/** Records a tone as real AAC, as long as the time between the start and the finish. */
export function createFakeVoiceRecorder(): FakeVoiceRecorder {
  const audio = createStore(() => ({ isRecording: false, isPlaying: false, fileCount: 0 }));
  return {
    ...createFakePermissionService(),
    audio,
    async startRecording(maxDurationMs) {
      const startedAtMs = Date.now();
      audio.setState(({ fileCount }) => ({ isRecording: true, fileCount: fileCount + 1 }));
      return {
        async finishRecording() {
          audio.setState({ isRecording: false });
          const durationMs = Math.min(Date.now() - startedAtMs, maxDurationMs);
          return { uri: 'fake:recording', durationMs };
        },
      };
    },
    startPlayback({ durationMs }, onFinish) {
      audio.setState({ isPlaying: true });
      const timer = setTimeout(onFinish, durationMs);
      return () => {
        clearTimeout(timer);
        audio.setState({ isPlaying: false });
      };
    },
    createFormPart: ({ durationMs }) =>
      new Blob([buildAdtsAudio(durationMs)], { type: 'audio/aac' }),
    deleteRecordings: () => audio.setState({ fileCount: 0 }),
  };
}
