import type { Credentials } from '@staulotse/core/schemas/profile';
import type { Unsubscribe } from './common';

export interface NetworkMonitor {
  /** Calls `listener` with the current state and then with each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface TokenStore {
  /** Resolves to null only if nothing is stored. A storage failure rejects. */
  readCredentials(): Promise<Credentials | null>;
  writeCredentials(credentials: Credentials): Promise<void>;
  deleteCredentials(): Promise<void>;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface ConfirmDialog {
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
}
