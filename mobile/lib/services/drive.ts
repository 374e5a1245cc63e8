export interface Announcement {
  text: string;
  /** A language code without a region, because Android does not split a tag such as `de-AT`. */
  language: string;
  /** Whether the warning tone precedes the speech. */
  hasTone: boolean;
}

export interface HazardAudioPlayer {
  /**
   * Replaces the current announcement, so nothing queues. Resolves once other apps' audio is back
   * at its volume, and never rejects.
   */
  playAnnouncement(announcement: Announcement): Promise<void>;
  stopAnnouncement(): void;
}

export interface DriveServices {
  hazardAudioPlayer: HazardAudioPlayer;
  setScreenAwake(isAwake: boolean): Promise<void>;
}
