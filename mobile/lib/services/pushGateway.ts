import type { WarningKind } from '@staulotse/core/schemas/warning';
import type { PermissionService, Unsubscribe } from './common';

export interface PushMessage {
  kind: WarningKind;
  title: string;
  body: string;
}

export interface PushGateway extends PermissionService {
  /** Creates or renames the Android channel of each kind, with the kind as its id. */
  createChannels(channelNames: Record<WarningKind, string>): Promise<void>;
  /** Returns "ios:TOKEN" or "android:TOKEN", or null without permission or on failure. */
  register(): Promise<string | null>;
  /** Reports each endpoint that the system issues, including the results of `register`. */
  onEndpoint(listener: (endpoint: string) => void): Unsubscribe;
  /** Reports a push that arrives while the app is in the foreground. The system displays it. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** Reports each tap on a notification once, including the tap that launched the app. */
  onTap(listener: () => void): Unsubscribe;
  /** Removes the delivered notifications from the notification centre. */
  dismissNotifications(): Promise<void>;
}
