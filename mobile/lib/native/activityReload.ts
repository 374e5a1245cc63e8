import { reloadAppAsync } from 'expo';
import { AppState, Platform } from 'react-native';

/** `reloadAppAsync` rejects until the activity has resumed. */
function reloadWhenActive(): void {
  if (AppState.currentState === 'active') void reloadAppAsync();
  else AppState.addEventListener('change', reloadWhenActive);
}

/**
 * Returns a function to call on each mount of the root component. When Android destroys the
 * activity and keeps the process, expo-speech shuts its engine down and never creates another. Only
 * a reload, which recreates the native modules, lets the next activity speak warnings.
 */
export function createRootMountHandler(): () => void {
  let wasMountedBefore = false;
  return () => {
    if (wasMountedBefore && Platform.OS === 'android') reloadWhenActive();
    wasMountedBefore = true;
  };
}
