import { SECOND_MS } from '@staulotse/core/duration';
import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { getRemainingMs, type Countdown } from '../reports/countdown';

// Sampling faster than the display changes keeps a late timer from skipping a second.
const SAMPLING_INTERVAL_MS = 250;

/**
 * Returns the rest of `countdown`, rounded up to whole seconds. It reads the clock on each render,
 * because the time of `useNow` can precede the start of a new countdown.
 */
export function useCountdownMs(countdown: Countdown): number {
  const isTicking = useIsFocused() && countdown !== null;
  const subscribeToClock = useCallback(
    (listener: () => void) => {
      const timer = isTicking ? setInterval(listener, SAMPLING_INTERVAL_MS) : undefined;
      return () => clearInterval(timer);
    },
    [isTicking],
  );
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.ceil(getRemainingMs(countdown, Date.now()) / SECOND_MS) * SECOND_MS,
  );
}
