import { createFakeNetworkMonitor } from '@staulotse/dev/fakes/device';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { trackDeviceState } from './lifecycle';

function startTracking(appState) {
  AppState.currentState = appState;
  return trackDeviceState(createFakeNetworkMonitor());
}

function emitAppState(appState) {
  AppState.addEventListener.mock.lastCall[1](appState);
}

it.each([
  ['active', true],
  ['unknown', true],
  ['background', false],
])('after a launch in the state %s, isFocused is %s', (appState, expected) => {
  startTracking(appState);

  expect(focusManager.isFocused()).toBe(expected);
});

it('loses the focus in the background', () => {
  startTracking('active');

  emitAppState('background');

  expect(focusManager.isFocused()).toBe(false);
});

it('regains the focus when the app reopens in the same JavaScript runtime', () => {
  const stopTracking = startTracking('active');
  emitAppState('background');
  stopTracking();

  startTracking('active');

  expect(focusManager.isFocused()).toBe(true);
});
