import { createStore, type StoreApi } from 'zustand';
import type { PermissionService, PermissionState } from '@/lib/services/common';

export interface FakePermissionService extends PermissionService {
  /** `promptResult` is the state that the user chooses in the next system prompt. */
  permission: StoreApi<{ state: PermissionState; promptResult: PermissionState }>;
}

export function createFakePermissionService(): FakePermissionService {
  const permission: FakePermissionService['permission'] = createStore(() => ({
    state: 'requestable',
    promptResult: 'granted',
  }));
  return {
    permission,
    getPermission: async () => permission.getState().state,
    async requestPermission() {
      const { state, promptResult } = permission.getState();
      if (state === 'requestable') permission.setState({ state: promptResult });
      return permission.getState().state;
    },
  };
}
