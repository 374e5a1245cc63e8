import {
  advanceDrive,
  INITIAL_DRIVE_STATE,
  type HazardApproach,
} from '@staulotse/core/driveTracker';
import { SECOND_MS } from '@staulotse/core/duration';
import { isFixAccurate, type LocationFix } from '@staulotse/core/locationFix';
import { createStore, type StoreApi } from 'zustand';
import { combineSubscriptions } from '../lifecycle';
import type { Runtime } from '../runtime';
import type { Unsubscribe } from '../services/common';
import { formatSpokenWarning } from './driveTexts';
import { readCachedHazards, refreshHazardFeeds } from './hazardFeeds';

const FIX_TIMEOUT_MS = 6 * SECOND_MS;
const REFRESH_ATTEMPT_INTERVAL_MS = 30 * SECOND_MS;

export interface DriveReading {
  /** Null while there is no recent, accurate fix. */
  fix: LocationFix | null;
  /** The direction of travel. Unlike the heading of `fix`, it is known at a standstill. */
  headingDeg: number | null;
  displayedApproach: HazardApproach | null;
}

const EMPTY_READING: DriveReading = { fix: null, headingDeg: null, displayedApproach: null };

export interface DriveSession {
  reading: StoreApi<DriveReading>;
  /** Speaks `text` after the current warning, unless the sound is off or the drive has ended. */
  speakMessage(text: string): Promise<void>;
  start(): Unsubscribe;
}

/** Connects fixes to warnings. That path uses no React state, so it works on a locked phone. */
export function createDriveSession(runtime: Runtime): DriveSession {
  const { services, userData, i18n } = runtime;
  const { hazardAudioPlayer, locationService } = services;
  const reading = createStore(() => EMPTY_READING);
  let driveState = INITIAL_DRIVE_STATE;
  let isRunning = false;
  let warningPlayback: Promise<void> | null = null;
  let nextRefreshAtMs = 0;
  let fixTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshFeedsIfDue(): void {
    if (Date.now() < nextRefreshAtMs) return;
    nextRefreshAtMs = Date.now() + REFRESH_ATTEMPT_INTERVAL_MS;
    void refreshHazardFeeds(runtime);
  }

  function publishReading(newReading: DriveReading): void {
    reading.setState(newReading);
    clearTimeout(fixTimer);
    fixTimer = setTimeout(() => reading.setState(EMPTY_READING), FIX_TIMEOUT_MS);
  }

  async function handleFix(fix: LocationFix): Promise<void> {
    const { driveSound, hazardDistanceM } = userData.getState().settings;
    const { state, displayedApproach, warnings } = advanceDrive(driveState, fix, {
      hazards: readCachedHazards(runtime, new Date(fix.timestampMs)),
      hazardDistanceM,
      canWarn: driveSound && warningPlayback === null,
    });
    driveState = state;
    publishReading({
      fix: isFixAccurate(fix) ? fix : null,
      headingDeg: state.heading?.headingDeg ?? null,
      displayedApproach,
    });
    refreshFeedsIfDue();
    if (warnings.length === 0) return;

    const text = formatSpokenWarning(warnings, i18n.t);
    warningPlayback = hazardAudioPlayer.playAnnouncement({
      text,
      language: i18n.language,
      hasTone: true,
    });
    await warningPlayback;
    warningPlayback = null;
  }

  async function speakMessage(text: string): Promise<void> {
    await warningPlayback;
    if (!isRunning || !userData.getState().settings.driveSound) return;
    await hazardAudioPlayer.playAnnouncement({ text, language: i18n.language, hasTone: false });
  }

  function start(): Unsubscribe {
    isRunning = true;
    services.setScreenAwake(true).catch(console.warn);
    refreshFeedsIfDue();
    return combineSubscriptions(
      locationService.watchFixes({
        notification: i18n.t('drive.notification', { returnObjects: true }),
        onFix: handleFix,
      }),
      userData.subscribe(({ settings }) => {
        if (!settings.driveSound) hazardAudioPlayer.stopAnnouncement();
      }),
      () => {
        isRunning = false;
        clearTimeout(fixTimer);
        hazardAudioPlayer.stopAnnouncement();
        // Android rejects the call once the activity has been destroyed.
        services.setScreenAwake(false).catch(console.warn);
      },
    );
  }

  return { reading, speakMessage, start };
}
