import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useRuntimeContext } from '@/lib/hooks/useRuntime';
import { showToast } from '@/lib/toast';

/** Confirms "Delete all data" once the app has returned to Onboarding. */
export function DeletionToast(): null {
  const { runtime, isReplacement } = useRuntimeContext();
  const isDue = usePathname() === '/onboarding' && isReplacement;

  useEffect(() => {
    if (isDue) showToast(runtime.i18n.t('settings.deletion.succeeded'), 'success');
  }, [isDue, runtime]);
  return null;
}
