import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';

// Android restores a map's children and camera asynchronously after its screen is attached again.
const RESTORE_DELAY_MS = 500;

/** False while the map's screen is hidden or the app is in the background, and shortly after. */
export function useIsMapAttached(): boolean {
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const isVisible = useIsFocused() && isInForeground;
  const [isAttached, setIsAttached] = useState(isVisible);
  if (isAttached && !isVisible) setIsAttached(false);
  useEffect(() => {
    if (!isVisible) return;
    const timer = setTimeout(() => setIsAttached(true), RESTORE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isVisible]);
  return isVisible && isAttached;
}
