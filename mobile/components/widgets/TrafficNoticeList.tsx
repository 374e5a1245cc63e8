import type { RankedNotice } from '@staulotse/core/trafficNotices';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { commonStyles, spacing } from '@/constants/theme';
import { useFeedState } from '@/lib/hooks/useFeed';
import { useTrafficNotices } from '@/lib/hooks/useTrafficNotices';
import { formatDateTime } from '@/lib/i18n/dateLabels';
import { FeedBoundary } from '../FeedBoundary';
import { Icon } from '../Icon';
import { OnRouteTag } from '../notices/OnRouteTag';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { Widget } from './Widget';

function TrafficNoticeRow({ notice }: { notice: RankedNotice }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      onPress={() => router.navigate({ pathname: '/notice/[id]', params: { id: notice.id } })}
      style={[commonStyles.listRow, commonStyles.topSeparator]}
    >
      <View style={styles.texts}>
        {notice.isOnRoute && <OnRouteTag />}
        <Typography style={styles.headline}>{notice.headline}</Typography>
        <Typography variant="caption" color="secondaryText">
          {t('week.notices.validUntil', { time: formatDateTime(notice.validTo, t) })}
        </Typography>
      </View>
      <Icon name="chevron-forward" color="secondaryText" />
    </Touchable>
  );
}

export function TrafficNoticeList(): ReactNode {
  const { t } = useTranslation();
  const notices = useTrafficNotices();
  const { freshness } = useFeedState('notices');
  if (freshness !== 'loading' && notices.length === 0) return null;

  return (
    <Widget icon="newspaper-outline" title={t('week.notices.title')} freshness={freshness}>
      <FeedBoundary feedName="notices">
        {notices.map((notice) => (
          <TrafficNoticeRow key={notice.id} notice={notice} />
        ))}
      </FeedBoundary>
    </Widget>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, alignItems: 'flex-start', gap: spacing.tiny, paddingVertical: spacing.tiny },
  headline: { alignSelf: 'stretch' },
});
