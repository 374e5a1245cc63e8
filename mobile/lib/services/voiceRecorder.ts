import type { PermissionService, Unsubscribe } from './common';

/** A finished AAC recording in a temporary file, which outlives a restart. */
export interface VoiceRecording {
  uri: string;
  durationMs: number;
}

export interface ActiveRecording {
  /** Releases the microphone. Call it exactly once, also after `maxDurationMs` has passed. */
  finishRecording(): Promise<VoiceRecording>;
}

export interface VoiceRecorder extends PermissionService {
  /** Requires the permission. The file is never longer than `maxDurationMs`. */
  startRecording(maxDurationMs: number): Promise<ActiveRecording>;
  /** Plays from the start. The returned function stops the playback and releases the player. */
  startPlayback(recording: VoiceRecording, onFinish: () => void): Unsubscribe;
  /** Returns the file as a value for `FormData.append`. */
  createFormPart(recording: VoiceRecording): Blob;
  /** Deletes every temporary file, including those of earlier launches. */
  deleteRecordings(): void;
}
