import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedState } from '@/lib/hooks/useFeed';
import { useNow } from '@/lib/hooks/useNow';
import { formatTimestamp } from '@/lib/i18n/formatting';
import { Banner } from './Banner';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const { freshness, confirmedAt } = useFeedState('statuses');
  const now = useNow();
  if (freshness !== 'offline') return null;
  const text = confirmedAt
    ? t('common.offlineWithData', { time: formatTimestamp(confirmedAt, now) })
    : t('common.offlineWithoutData');
  return <Banner icon="cloud-offline-outline" text={text} />;
}
