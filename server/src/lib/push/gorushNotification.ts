import { SECOND_MS } from '@staulotse/core/duration';
import type { PushMessage } from './pushSender';

const GORUSH_PLATFORM_IDS = { ios: 1, android: 2 };

/** An FCM token contains colons itself, so only the first one separates the platform. */
export function parsePushEndpoint(pushEndpoint: string): { platform: string; token: string } {
  const separatorIndex = pushEndpoint.indexOf(':');
  return {
    platform: pushEndpoint.slice(0, separatorIndex),
    token: pushEndpoint.slice(separatorIndex + 1),
  };
}

/** Builds an entry of gorush's `notifications`. */
export function buildGorushNotification(message: PushMessage, iosTopic: string, now: Date): object {
  const { id, kind, title, body } = message;
  const { platform, token } = parsePushEndpoint(message.pushEndpoint);
  const expiresAtMs = Date.parse(message.expiresAt);
  const commonFields = {
    notif_id: String(id),
    // gorush masks the token of a failure, so an entry has one token and is identified by notif_id.
    tokens: [token],
    title,
    message: body,
    priority: 'high',
    // expo-notifications passes only the `body` key on to the app.
    data: { body: { kind } },
  };
  // With a collapse id or tag, a push that a provider delivers twice is displayed once.
  const displayId = `warning-${id}`;
  if (platform === 'ios') {
    return {
      platform: GORUSH_PLATFORM_IDS.ios,
      ...commonFields,
      topic: iosTopic,
      push_type: 'alert',
      sound: 'default',
      collapse_id: displayId,
      expiration: Math.floor(expiresAtMs / SECOND_MS),
    };
  }
  // On Android, gorush ignores `expiration` and would broadcast the push to a `topic`.
  return {
    platform: GORUSH_PLATFORM_IDS.android,
    ...commonFields,
    android: {
      ttl: `${Math.floor((expiresAtMs - now.getTime()) / SECOND_MS)}s`,
      notification: { channel_id: kind, tag: displayId, sound: 'default' },
    },
  };
}
