import { reloadAppAsync } from 'expo';
import { AppState, Platform } from 'react-native';
import { createRootMountHandler } from './activityReload';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

const EXPECTED_RELOAD_COUNT = Platform.select({ android: 1, ios: 0 });

let handleRootMount;

function setAppState(state) {
  AppState.currentState = state;
  for (const [, listener] of [...AppState.addEventListener.mock.calls]) listener(state);
}

beforeEach(() => {
  setAppState('active');
  handleRootMount = createRootMountHandler();
  handleRootMount();
});

it('does not reload on the first mount', () => {
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it('reloads on the second mount, on Android only', () => {
  handleRootMount();

  expect(reloadAppAsync).toHaveBeenCalledTimes(EXPECTED_RELOAD_COUNT);
});

it('postpones the reload until the new activity has resumed', () => {
  setAppState('background');
  handleRootMount();
  expect(reloadAppAsync).not.toHaveBeenCalled();

  setAppState('active');

  expect(reloadAppAsync).toHaveBeenCalledTimes(EXPECTED_RELOAD_COUNT);
});
