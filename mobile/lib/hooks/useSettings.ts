import type { Settings } from '@staulotse/core/schemas/profile';
import { useRuntime, useUserData } from './useRuntime';

export function useSettings(): {
  settings: Settings;
  updateSettings(patch: Partial<Settings>): void;
} {
  const { userData } = useRuntime();
  return {
    settings: useUserData(({ settings }) => settings),
    updateSettings(patch) {
      void userData.setState(({ settings }) => ({ settings: { ...settings, ...patch } }));
    },
  };
}
