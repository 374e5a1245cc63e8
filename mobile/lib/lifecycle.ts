import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Unsubscribe } from './services/common';
import type { NetworkMonitor } from './services/device';

export function combineSubscriptions(...subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Feeds React Query's `onlineManager` and `focusManager`, which the whole app reads. */
export function trackDeviceState(networkMonitor: NetworkMonitor): Unsubscribe {
  // Android reopens a closed app in the same JavaScript runtime, where `focusManager` still holds
  // "background", and sends the change event before this listener exists.
  focusManager.setFocused(AppState.currentState !== 'background');
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return combineSubscriptions(
    networkMonitor.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    () => appStateSubscription.remove(),
  );
}

export function subscribeToForeground(listener: () => void): Unsubscribe {
  return focusManager.subscribe((isFocused) => {
    if (isFocused) listener();
  });
}

export function subscribeToReconnect(listener: () => void): Unsubscribe {
  return onlineManager.subscribe((isOnline) => {
    if (isOnline) listener();
  });
}
