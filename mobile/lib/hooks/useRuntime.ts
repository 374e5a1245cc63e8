import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Runtime } from '../runtime';
import type { Services } from '../services';
import type { UserData } from '../stores/userData';

export interface RuntimeContextValue {
  runtime: Runtime;
  /** True if `runtime` replaces one whose data was deleted. */
  isReplacement: boolean;
  /** Unmounts every screen and mounts the app again on a newly loaded runtime. */
  replaceRuntime(): void;
}

export const RuntimeContext = createContext<RuntimeContextValue | null>(null);

export function useRuntimeContext(): RuntimeContextValue {
  const contextValue = use(RuntimeContext);
  if (!contextValue) throw new Error('RuntimeContext must be read below RuntimeProvider');
  return contextValue;
}

export function useRuntime(): Runtime {
  return useRuntimeContext().runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useUserData<Value>(selectValue: (userData: UserData) => Value): Value {
  return useStore(useRuntime().userData, selectValue);
}
