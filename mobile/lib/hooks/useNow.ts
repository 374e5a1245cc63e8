import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { POLLING_INTERVALS_MS } from '@/constants/polling';
import { combineSubscriptions, subscribeToForeground } from '../lifecycle';

/** Returns the current time, updated periodically while the screen is visible. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useFocusEffect(
    useCallback(() => {
      const updateNow = (): void => setNow(new Date());
      updateNow();
      const timer = setInterval(updateNow, POLLING_INTERVALS_MS.clock);
      return combineSubscriptions(subscribeToForeground(updateNow), () => clearInterval(timer));
    }, []),
  );
  return now;
}
