import { createFakeServices } from '@staulotse/dev/fakes';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { RuntimeProvider } from '@/components/RuntimeProvider';
import { createMockApi } from './mockApi';
import { storeUserData } from './storage';

// expo-router's testing library mocks Reanimated in a way that crashes the bottom sheet.
jest.dontMock('react-native-reanimated');

export function createTestServices() {
  return createFakeServices('http://server.test');
}

/** Advances the fake clock and lets pending requests and renders finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // A render inside `act` can start a request, and its response another render.
  for (let index = 0; index < 3; index++) await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function openTab(name) {
  fireEvent.press(screen.getByLabelText(name));
  await advanceTime();
}

export async function setOnline(services, isOnline) {
  act(() => services.networkMonitor.connection.setState({ isOnline }));
  await advanceTime();
}

export async function setForeground(isInForeground) {
  act(() => focusManager.setFocused(isInForeground));
  await advanceTime();
}

/** Renders the whole app on fake timers, with fake services and a mocked API. */
export async function renderApp({
  initialUrl = '/',
  userData,
  feeds,
  api = createMockApi(feeds),
  services = createTestServices(),
} = {}) {
  async function launchApp() {
    renderRouter('./app', {
      initialUrl,
      wrapper: ({ children }) => <RuntimeProvider services={services}>{children}</RuntimeProvider>,
    });
    await advanceTime();
  }

  /** Ends the app and launches it again on the same storage, `downtimeMs` later. */
  async function restartApp(downtimeMs = 0) {
    screen.unmount();
    // Lets the query cache's throttled write finish.
    await advanceTime(1000);
    jest.setSystemTime(Date.now() + downtimeMs);
    await launchApp();
  }

  await storeUserData(userData);
  await launchApp();
  return { api, services, restartApp };
}
