import type { WarningKind } from '@staulotse/core/schemas/warning';

export interface PushMessage {
  id: number;
  /** `ios:TOKEN` or `android:TOKEN` */
  pushEndpoint: string;
  kind: WarningKind;
  title: string;
  body: string;
  /** APNs and FCM discard a push that has not reached the phone by this instant. */
  expiresAt: string;
}

/** A fixed set of codes, because a provider's error text can contain the device token. */
export type PushFailureReason =
  /** No connection to the relay could be opened. */
  | 'relay_unreachable'
  /** The relay refused the request, or its queue was full. */
  | 'relay_refused'
  /** The request timed out, or the connection closed before the response. */
  | 'relay_no_response'
  /** The response was a server error or did not follow the relay's protocol. */
  | 'relay_invalid_response'
  /** The relay's configuration disables the phone's platform. */
  | 'platform_disabled'
  /** The app was uninstalled or its token has expired. */
  | 'endpoint_unregistered'
  /** The token is malformed or belongs to another APNs environment, topic or Firebase project. */
  | 'endpoint_mismatch'
  /** Any other error of APNs or FCM. */
  | 'provider_error';

export interface PushOutcome {
  /** `pending` only if the relay certainly did not accept the push, so that a retry is safe. */
  state: 'sent' | 'failed' | 'pending';
  failureReason: PushFailureReason | null;
}

export interface PushResult extends PushOutcome {
  id: number;
}

export interface PushSender {
  /** Returns one result per message, in any order, and never rejects. */
  sendPushes: (messages: readonly PushMessage[], now: Date) => Promise<PushResult[]>;
}
