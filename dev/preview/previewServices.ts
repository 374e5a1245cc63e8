import type { StoreApi } from 'zustand';
import { createFakeServices, type FakeServices } from '../fakes';
import { displayNotifications, pollPushRelay } from './previewPushes';

declare global {
  interface Window {
    /** Lets the preview's controls and the end-to-end tests operate the fake device. */
    fakeServices?: FakeServices;
  }
}

/** Keeps a setting of the fake device across reloads, as a phone keeps it across restarts. */
function persistDeviceSetting<State>(name: string, store: StoreApi<State>): void {
  const key = `fake-device.${name}`;
  store.subscribe((state) => sessionStorage.setItem(key, JSON.stringify(state)));
  // This also notifies the subscriber, which stores a random initial value such as the push token.
  store.setState(JSON.parse(sessionStorage.getItem(key) ?? '{}'));
}

export function createPreviewServices(): FakeServices {
  const services = createFakeServices(window.location.origin);
  services.confirmDialog.getResponse = ({ title, message }) =>
    window.confirm(`${title}\n\n${message}`);
  services.openSystemSettings = async () =>
    window.alert(
      'A phone opens its system settings now. Change the permission in the preview controls.',
    );
  persistDeviceSetting('connection', services.networkMonitor.connection);
  persistDeviceSetting('location', services.locationService.permission);
  persistDeviceSetting('notifications', services.pushGateway.permission);
  persistDeviceSetting('microphone', services.voiceRecorder.permission);
  persistDeviceSetting('push-service', services.pushGateway.pushService);
  displayNotifications(services.pushGateway);
  void pollPushRelay(services);
  return services;
}
