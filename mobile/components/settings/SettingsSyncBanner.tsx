import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { Banner } from '../Banner';

/** The server sends the warnings, so it keeps using the old settings until an upload succeeds. */
export function SettingsSyncBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { failedResources } = useStore(useRuntime().accountSync.store);
  if (isOnline && !failedResources.includes('profile')) return null;
  return <Banner icon="cloud-offline-outline" text={t('settings.notSynced')} />;
}
