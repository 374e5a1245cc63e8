import type { PermissionService, Unsubscribe } from './common';

/** A finished AAC recording in a temporary file. */
export interface VoiceRecording {
  durationMs: number;
  /** The file as a value for `FormData.append`. */
  formPart: Blob;
  /** Plays from the start. The returned function stops the playback and releases the player. */
  startPlayback(onFinish: () => void): Unsubscribe;
}

export interface ActiveRecording {
  /** Releases the microphone. Call it exactly once, also after `maxDurationMs` has passed. */
  finishRecording(): Promise<VoiceRecording>;
}

export interface VoiceRecorder extends PermissionService {
  /** Requires the permission. The file is never longer than `maxDurationMs`. */
  startRecording(maxDurationMs: number): Promise<ActiveRecording>;
  /** Deletes every temporary file, including those of earlier launches. */
  deleteRecordings(): void;
}
