import type { AudioPlayer } from 'expo-audio';

export function releasePlayer(player: AudioPlayer): void {
  player.pause();
  // On Android `release` leaves the player registered, so the end of a phone call would resume it.
  player.remove();
  player.release();
}
