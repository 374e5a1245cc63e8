import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '@/components/DetailScreen';
import { EmptyState } from '@/components/EmptyState';
import { FeedBoundary } from '@/components/FeedBoundary';
import { TrafficNoticeDetail } from '@/components/notices/TrafficNoticeDetail';
import { useTrafficNotices } from '@/lib/hooks/useTrafficNotices';

export default function NoticeScreen(): ReactNode {
  const { t } = useTranslation();
  const { id: noticeId } = useLocalSearchParams<{ id: string }>();
  const notice = useTrafficNotices().find(({ id }) => id === noticeId);

  return (
    <DetailScreen title={t('week.notices.title')}>
      <FeedBoundary feedName="notices">
        {notice ? (
          <TrafficNoticeDetail notice={notice} />
        ) : (
          <EmptyState
            icon="newspaper-outline"
            title={t('week.notices.expiredTitle')}
            hint={t('week.notices.expiredHint')}
          />
        )}
      </FeedBoundary>
    </DetailScreen>
  );
}
