import { useStore } from 'zustand';
import { useCountdownMs } from './useCountdown';
import { useRuntime } from './useRuntime';

/** Returns the milliseconds until the next report is allowed, or 0 if it is allowed now. */
export function useReportCooldownMs(): number {
  return useCountdownMs(useStore(useRuntime().reportQueue.store, (state) => state.cooldown));
}
