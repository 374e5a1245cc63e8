import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { RuntimeContext, type RuntimeContextValue } from '@/lib/hooks/useRuntime';
import { loadRuntime, type Runtime } from '@/lib/runtime';
import type { Services } from '@/lib/services';

interface RuntimeProviderProps {
  services: Services;
  children: ReactNode;
}

/** Renders `children` once the phone's storage has been read. It never waits for the network. */
export function RuntimeProvider({ services, children }: RuntimeProviderProps): ReactNode {
  const [contextValue, setContextValue] = useState<RuntimeContextValue | null>(null);
  const [erasedRuntime, setErasedRuntime] = useState<Runtime | null>(null);
  const runtime = contextValue?.runtime;

  useEffect(() => {
    async function provideRuntime(): Promise<void> {
      // A screen can store a webcam frame until it unmounts, so the erasure is repeated after that.
      if (erasedRuntime) await erasedRuntime.eraseLocalData().catch(console.warn);
      const newRuntime = await loadRuntime(services);
      setContextValue({
        runtime: newRuntime,
        isReplacement: erasedRuntime !== null,
        replaceRuntime() {
          setContextValue(null);
          setErasedRuntime(newRuntime);
        },
      });
    }

    void provideRuntime();
  }, [services, erasedRuntime]);
  // Runs before the screens' effects, so that their first requests know the network state.
  useLayoutEffect(() => runtime?.start(), [runtime]);

  if (!runtime) return null;
  return (
    <RuntimeContext value={contextValue}>
      <I18nextProvider i18n={runtime.i18n}>
        <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
      </I18nextProvider>
    </RuntimeContext>
  );
}
