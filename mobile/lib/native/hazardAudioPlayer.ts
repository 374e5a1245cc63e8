import { SECOND_MS } from '@staulotse/core/duration';
import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
} from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import silenceAsset from '@/assets/silence.wav';
import toneAsset from '@/assets/warning-tone.wav';
import type { Announcement, HazardAudioPlayer } from '../services/drive';
import { resolveWithinTimeout } from '../timeout';
import { PLAYBACK_AUDIO_MODE } from './audioModes';
import { releasePlayer } from './releasePlayer';

// An interrupted player never finishes, and iOS sends no event when speech fails.
const TONE_TIMEOUT_MS = 3 * SECOND_MS;
const SPEECH_TIMEOUT_MS = 15 * SECOND_MS;
// By default iOS deactivates the audio session after the tone, which would cut off the speech.
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

function playToEnd(player: AudioPlayer): Promise<void> {
  return new Promise((resolve) => {
    player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
      if (didJustFinish) resolve();
    });
    player.play();
  });
}

function speakToEnd({ text, language }: Announcement): Promise<void> {
  return new Promise((resolve, reject) => {
    Speech.speak(text, { language, onDone: resolve, onStopped: resolve, onError: reject });
  });
}

async function restoreOtherAudio(players: AudioPlayer[]): Promise<void> {
  players.forEach(releasePlayer);
  await Speech.stop();
  await setIsAudioActiveAsync(false);
  // Android ignores every later `play()` until audio is enabled again. iOS would duck again.
  if (Platform.OS === 'android') await setIsAudioActiveAsync(true);
}

async function runAnnouncement(announcement: Announcement, signal: AbortSignal): Promise<void> {
  // A voice recording leaves iOS in a mode that plays through the earpiece.
  await setAudioModeAsync(PLAYBACK_AUDIO_MODE);
  if (signal.aborted) return;

  const abortEvent = new Promise((resolve) => signal.addEventListener('abort', resolve));
  const waitForStep = (step: Promise<unknown>, timeoutMs: number): Promise<unknown> =>
    resolveWithinTimeout(Promise.race([step, abortEvent]), timeoutMs);
  const silencePlayer = createAudioPlayer(silenceAsset, PLAYER_OPTIONS);
  const tonePlayer = createAudioPlayer(toneAsset, PLAYER_OPTIONS);
  try {
    // On Android speech takes no audio focus, and expo-audio holds it only while a player plays.
    silencePlayer.loop = true;
    silencePlayer.play();
    const toneEnd = announcement.hasTone && playToEnd(tonePlayer);
    // Starts Android's speech engine. An utterance sent before it is ready cannot be stopped.
    const engineStart = Speech.getAvailableVoicesAsync();
    await waitForStep(Promise.allSettled([toneEnd, engineStart]), TONE_TIMEOUT_MS);
    if (!signal.aborted) await waitForStep(speakToEnd(announcement), SPEECH_TIMEOUT_MS);
  } finally {
    await restoreOtherAudio([tonePlayer, silencePlayer]);
  }
}

export function createHazardAudioPlayer(): HazardAudioPlayer {
  let abortController = new AbortController();
  let playback = Promise.resolve();

  return {
    playAnnouncement(announcement) {
      abortController.abort();
      abortController = new AbortController();
      const { signal } = abortController;
      // Waits for the cleanup of the aborted announcement, which would silence this one.
      playback = playback.then(() => runAnnouncement(announcement, signal)).catch(console.warn);
      return playback;
    },
    stopAnnouncement: () => abortController.abort(),
  };
}
