export type Unsubscribe = () => void;

/** `requestable` means that the system prompt can still appear; `blocked` that it cannot. */
export type PermissionState = 'granted' | 'requestable' | 'blocked';

export interface PermissionService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}
