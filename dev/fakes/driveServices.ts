import { SECOND_MS } from '@staulotse/core/duration';
import { createStore, type StoreApi } from 'zustand';
import type { Announcement, DriveServices, HazardAudioPlayer } from '@/lib/services/drive';

export const FAKE_ANNOUNCEMENT_DURATION_MS = 4 * SECOND_MS;

interface PlaybackState {
  /** Each announcement that has started, oldest first. */
  announcements: Announcement[];
  isPlaying: boolean;
}

interface FakeHazardAudioPlayer extends HazardAudioPlayer {
  playback: StoreApi<PlaybackState>;
}

export interface FakeDriveServices extends DriveServices {
  hazardAudioPlayer: FakeHazardAudioPlayer;
  display: StoreApi<{ isAwake: boolean }>;
}

function createFakeHazardAudioPlayer(): FakeHazardAudioPlayer {
  const playback = createStore<PlaybackState>(() => ({ announcements: [], isPlaying: false }));
  let finishPlayback: (() => void) | undefined;

  return {
    playback,
    playAnnouncement(announcement) {
      finishPlayback?.();
      const announcements = [...playback.getState().announcements, announcement];
      playback.setState({ announcements, isPlaying: true });
      return new Promise((resolve) => {
        finishPlayback = () => {
          clearTimeout(timer);
          playback.setState({ isPlaying: false });
          resolve();
        };
        const timer = setTimeout(finishPlayback, FAKE_ANNOUNCEMENT_DURATION_MS);
      });
    },
    stopAnnouncement: () => finishPlayback?.(),
  };
}

export function createFakeDriveServices(): FakeDriveServices {
  const display = createStore(() => ({ isAwake: false }));
  return {
    display,
    hazardAudioPlayer: createFakeHazardAudioPlayer(),
    setScreenAwake: async (isAwake) => display.setState({ isAwake }),
  };
}
