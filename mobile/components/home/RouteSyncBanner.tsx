import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFeedState } from '@/lib/hooks/useFeed';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { Banner } from '../Banner';

/** Reports a failed route upload that the offline banner does not already explain. */
export function RouteSyncBanner(): ReactNode {
  const { t } = useTranslation();
  const { freshness } = useFeedState('statuses');
  const hasUploadFailed = useStore(useRuntime().accountSync.store, ({ failedResources }) =>
    failedResources.includes('route'),
  );
  if (!hasUploadFailed || freshness !== 'live') return null;
  return <Banner icon="sync-outline" text={t('home.routeNotSynced')} />;
}
