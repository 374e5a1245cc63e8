import { SECOND_MS } from '@staulotse/core/duration';
import { warningKindSchema } from '@staulotse/core/schemas/warning';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PermissionState } from '../services/common';
import type { PushGateway, PushMessage } from '../services/pushGateway';
import { resolveWithinTimeout } from '../timeout';
import { convertPermissionResponse } from './permissions';

// iOS waits for APNs without a timeout. A token that arrives later is reported to `onEndpoint`.
const REGISTRATION_TIMEOUT_MS = 10 * SECOND_MS;

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function convertNotificationPermission(
  response: Notifications.NotificationPermissionsStatus,
): PermissionState {
  // From Android 13, `granted` covers only the runtime permission and `status` also the app's
  // notification switch, which no prompt can turn on.
  const isSwitchedOff = response.granted && response.status === 'denied';
  return isSwitchedOff ? 'blocked' : convertPermissionResponse(response);
}

function getPermission(): Promise<PermissionState> {
  return Notifications.getPermissionsAsync().then(convertNotificationPermission);
}

function formatEndpoint({ type, data }: Notifications.DevicePushToken): string {
  return `${type}:${data}`;
}

function convertNotification({ request }: Notifications.Notification): PushMessage {
  const { title, body, data } = request.content;
  const kind = warningKindSchema.catch('delay').parse(data?.kind);
  return { kind, title: title ?? '', body: body ?? '' };
}

export function createPushGateway(): PushGateway {
  let lastTapKey: string | null = null;
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    getPermission,
    requestPermission: () =>
      Notifications.requestPermissionsAsync().then(convertNotificationPermission),
    async createChannels(channelNames) {
      if (Platform.OS !== 'android') return;
      const importance = Notifications.AndroidImportance.HIGH;
      for (const [channelId, name] of Object.entries(channelNames)) {
        await Notifications.setNotificationChannelAsync(channelId, { name, importance });
      }
    },
    async register() {
      // Both platforms issue a token without the permission.
      if ((await getPermission()) !== 'granted') return null;
      const endpoint = Notifications.getDevicePushTokenAsync().then(formatEndpoint, () => null);
      return resolveWithinTimeout(endpoint, REGISTRATION_TIMEOUT_MS);
    },
    onEndpoint(listener) {
      const subscription = Notifications.addPushTokenListener((token) =>
        listener(formatEndpoint(token)),
      );
      return () => subscription.remove();
    },
    onMessage(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        listener(convertNotification(notification)),
      );
      return () => subscription.remove();
    },
    onTap(listener) {
      // The launching tap can be both the stored response and an event. `identifier` alone is not
      // unique, because it repeats the push's collapse id.
      function reportTap({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const tapKey = `${notification.request.identifier}:${notification.date}`;
        if (tapKey === lastTapKey) return;
        lastTapKey = tapKey;
        listener();
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      return () => subscription.remove();
    },
    dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),
  };
}
