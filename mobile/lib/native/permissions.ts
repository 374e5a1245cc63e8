import type { PermissionState } from '../services/common';

// `status` is unreliable: Android reports "denied" for notifications before the first prompt.
export function convertPermissionResponse(response: {
  granted: boolean;
  canAskAgain: boolean;
}): PermissionState {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'requestable' : 'blocked';
}
