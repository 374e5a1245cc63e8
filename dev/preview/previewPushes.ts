import { SECOND_MS } from '@staulotse/core/duration';
import { colors } from '@/constants/theme';
import type { PushMessage } from '@/lib/services/pushGateway';
import type { FakeServices } from '../fakes';
import type { FakePushGateway } from '../fakes/pushGateway';

const RELAY_POLLING_INTERVAL_MS = 2 * SECOND_MS;
const BANNER_DURATION_MS = 10 * SECOND_MS;

const BANNER_LIST_STYLE =
  'position: fixed; inset: 8px 8px auto; z-index: 10000; display: grid; gap: 8px';

const BANNER_FRAME_STYLE = `width: 100%; height: 88px; border: 0; border-radius: 18px;
  box-shadow: 0 6px 24px ${colors.black}`;

const BANNER_DOCUMENT = `<body style="margin: 0; overflow: hidden">
  <button style="width: 100vw; height: 100vh; padding: 0 16px; border: 0; cursor: pointer;
    text-align: left; font: 14px/18px system-ui, sans-serif; white-space: pre-line;
    color: ${colors.inverseText}; background: ${colors.primaryText}"><b></b></button>`;

/** The operating system draws a banner outside the app, so it has a document of its own. */
function createBanner(message: PushMessage, onTap: () => void): HTMLIFrameElement {
  const banner = document.createElement('iframe');
  banner.title = `Notification: ${message.kind}`;
  banner.srcdoc = BANNER_DOCUMENT;
  banner.style.cssText = BANNER_FRAME_STYLE;
  banner.addEventListener('load', () => {
    const button = banner.contentDocument?.querySelector('button');
    button?.querySelector('b')?.append(message.title);
    button?.append(`\n${message.body}`);
    button?.addEventListener('click', onTap);
  });
  return banner;
}

/** Shows each delivered notification above the app, as a phone does. */
export function displayNotifications(pushGateway: FakePushGateway): void {
  const bannerList = document.createElement('div');
  bannerList.style.cssText = BANNER_LIST_STYLE;
  document.body.append(bannerList);
  pushGateway.onMessage((message) => {
    const banner = createBanner(message, () => {
      pushGateway.tapNotification(message);
      banner.remove();
    });
    bannerList.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  });
}

/** Delivers the pushes that the worker has handed to the fake relay for this device's token. */
export async function pollPushRelay(services: FakeServices): Promise<void> {
  const { pushGateway, networkMonitor } = services;
  if (networkMonitor.connection.getState().isOnline) {
    const { token } = pushGateway.pushService.getState();
    const messages: PushMessage[] = await fetch(`/relay/pushes?token=${token}`)
      .then((response) => (response.ok ? response.json() : []))
      // The relay is unreachable while the dev stack restarts.
      .catch(() => []);
    messages.forEach(pushGateway.deliverMessage);
  }
  setTimeout(() => void pollPushRelay(services), RELAY_POLLING_INTERVAL_MS);
}
