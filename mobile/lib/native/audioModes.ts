import type { AudioMode } from 'expo-audio';

// `setAudioModeAsync` replaces the whole mode and its native defaults differ from the documented
// ones, so each mode sets every field.
export const PLAYBACK_AUDIO_MODE: AudioMode = {
  playsInSilentMode: true,
  interruptionMode: 'duckOthers',
  allowsRecording: false,
  allowsBackgroundRecording: false,
  shouldPlayInBackground: true,
  shouldRouteThroughEarpiece: false,
};

export const RECORDING_AUDIO_MODE: AudioMode = {
  ...PLAYBACK_AUDIO_MODE,
  interruptionMode: 'doNotMix',
  allowsRecording: true,
  shouldPlayInBackground: false,
};
