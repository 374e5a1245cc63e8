import { warningKindSchema } from '@staulotse/core/schemas/warning';
import * as z from 'zod';

const MAX_NOTIFICATION_COUNT = 100;
const MAX_TOKEN_COUNT = 500;
const MAX_PAYLOAD_BYTES = 4096;
const MAX_COLLAPSE_ID_LENGTH = 64;

export const PLATFORM_NAMES = { 1: 'ios', 2: 'android' } as const;

const commonFields = {
  notif_id: z.string(),
  tokens: z.array(z.string().min(1)).min(1).max(MAX_TOKEN_COUNT),
  title: z.string(),
  message: z.string(),
  priority: z.enum(['normal', 'high']),
  data: z.object({ body: z.object({ kind: warningKindSchema }) }),
};

// Stricter than gorush, which ignores a field of the other platform or, for `topic` on Android,
// broadcasts the push. The fake answers 400, so that such a request fails a test.
const notificationSchema = z.discriminatedUnion('platform', [
  z.strictObject({
    ...commonFields,
    platform: z.literal(1),
    topic: z.string().min(1),
    push_type: z.literal('alert'),
    sound: z.string().optional(),
    expiration: z.int().optional(),
    collapse_id: z.string().max(MAX_COLLAPSE_ID_LENGTH).optional(),
  }),
  z.strictObject({
    ...commonFields,
    platform: z.literal(2),
    android: z.strictObject({
      ttl: z.string().regex(/^\d+s$/),
      notification: z.strictObject({
        channel_id: warningKindSchema,
        tag: z.string().optional(),
        sound: z.string().optional(),
      }),
    }),
  }),
]);
export type GorushNotification = z.infer<typeof notificationSchema>;

/** Body of gorush's `POST /api/push`. */
export const pushRequestSchema = z.object({
  notifications: z.array(notificationSchema).min(1).max(MAX_NOTIFICATION_COUNT),
});

/** gorush counts a topic as one more target, even the bundle id of an iOS notification. */
export function countTargets(notification: GorushNotification): number {
  return notification.tokens.length + ('topic' in notification ? 1 : 0);
}

/** APNs and FCM have the same limit. */
export function exceedsPayloadLimit({ title, message, data }: GorushNotification): boolean {
  return Buffer.byteLength(JSON.stringify({ title, message, data })) > MAX_PAYLOAD_BYTES;
}
