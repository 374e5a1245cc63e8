import { focusManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { networkMonitor } from './networkMonitor';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));

const listener = jest.fn();
let unsubscribe;

function emitDisconnection() {
  addNetworkStateListener.mock.lastCall[0]({ isConnected: false });
}

afterEach(() => unsubscribe());

it('reports the queried state when no event arrives', async () => {
  unsubscribe = networkMonitor.subscribe(listener);
  await Promise.resolve();

  expect(listener.mock.calls).toEqual([[true]]);
});

it('ignores the queried state when an event came first', async () => {
  unsubscribe = networkMonitor.subscribe(listener);
  emitDisconnection();
  await Promise.resolve();

  expect(listener.mock.calls).toEqual([[false]]);
});

it('queries the state again on a return to the foreground', async () => {
  unsubscribe = networkMonitor.subscribe(listener);
  await Promise.resolve();
  focusManager.setFocused(false);
  emitDisconnection();

  focusManager.setFocused(true);
  await Promise.resolve();

  expect(listener).toHaveBeenLastCalledWith(true);
});
