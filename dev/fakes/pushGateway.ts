import type { WarningKind } from '@staulotse/core/schemas/warning';
import { createStore, type StoreApi } from 'zustand';
import type { PushGateway, PushMessage } from '@/lib/services/pushGateway';
import { createFakePermissionService, type FakePermissionService } from './permission';

export const SCRIPTED_MESSAGES: Record<WarningKind, PushMessage> = {
  delay: {
    kind: 'delay',
    title: 'Departure 07:15 – 11 min delay',
    body: 'Accident: Hafenstraße – Voest (A7), +7 min',
  },
  speedcheck: {
    kind: 'speedcheck',
    title: 'Departure 07:15 – speed check',
    body: 'On your route: A7 Dornach',
  },
};

export interface FakePushGateway extends PushGateway, FakePermissionService {
  /** Changing `token` is a rotation. Registration fails while `isAvailable` is false. */
  pushService: StoreApi<{ token: string; isAvailable: boolean }>;
  /** `notifications` are the delivered messages, oldest first. */
  notificationCenter: StoreApi<{
    channelNames: Partial<Record<WarningKind, string>>;
    notifications: PushMessage[];
  }>;
  /** Delivers `message` if the permission is granted. */
  deliverMessage(message: PushMessage): void;
  /** A tap while the app is not running is reported at its launch. */
  tapNotification(message: PushMessage): void;
}

export function createFakePushToken(): string {
  return `fake-${crypto.randomUUID()}`;
}

export function createFakePushGateway(): FakePushGateway {
  const permissionService = createFakePermissionService();
  const pushService = createStore(() => ({ token: createFakePushToken(), isAvailable: true }));
  const notificationCenter: FakePushGateway['notificationCenter'] = createStore(() => ({
    channelNames: {},
    notifications: [],
  }));
  const messageListeners = new Set<(message: PushMessage) => void>();
  const tapListeners = new Set<() => void>();
  let hasLaunchTap = false;

  const isGranted = (): boolean => permissionService.permission.getState().state === 'granted';
  const getEndpoint = (): string => `android:${pushService.getState().token}`;

  return {
    ...permissionService,
    pushService,
    notificationCenter,
    createChannels: async (channelNames) => notificationCenter.setState({ channelNames }),
    register: async () =>
      isGranted() && pushService.getState().isAvailable ? getEndpoint() : null,
    onEndpoint: (listener) =>
      pushService.subscribe(({ token }, previousState) => {
        if (token !== previousState.token) listener(getEndpoint());
      }),
    onMessage(listener) {
      messageListeners.add(listener);
      return () => messageListeners.delete(listener);
    },
    onTap(listener) {
      tapListeners.add(listener);
      if (hasLaunchTap) listener();
      hasLaunchTap = false;
      return () => tapListeners.delete(listener);
    },
    dismissNotifications: async () => notificationCenter.setState({ notifications: [] }),
    deliverMessage(message) {
      if (!isGranted()) return;
      notificationCenter.setState(({ notifications }) => ({
        notifications: [...notifications, message],
      }));
      messageListeners.forEach((listener) => listener(message));
    },
    tapNotification(message) {
      notificationCenter.setState(({ notifications }) => ({
        notifications: notifications.filter((notification) => notification !== message),
      }));
      hasLaunchTap = tapListeners.size === 0;
      tapListeners.forEach((listener) => listener());
    },
  };
}
