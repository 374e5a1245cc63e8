import { findItemsByIds } from '@staulotse/core/collections';
import type { RankedNotice } from '@staulotse/core/trafficNotices';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '@/constants/theme';
import { useSegmentsById } from '@/lib/hooks/useSegments';
import { formatDateTime } from '@/lib/i18n/dateLabels';
import { SectionHeading } from '../SectionHeading';
import { SegmentTitle } from '../SegmentTitle';
import { Typography } from '../Typography';
import { OnRouteTag } from './OnRouteTag';

export function TrafficNoticeDetail({ notice }: { notice: RankedNotice }): ReactNode {
  const { t } = useTranslation();
  const segments = findItemsByIds(notice.segmentIds, useSegmentsById());
  return (
    <>
      {notice.isOnRoute && (
        <View style={commonStyles.row}>
          <OnRouteTag />
        </View>
      )}
      <Typography role="heading" variant="title" selectable>
        {notice.headline}
      </Typography>
      <Typography selectable>{notice.text}</Typography>
      <SectionHeading title={t('week.notices.validity')} />
      <View style={commonStyles.card}>
        {(['validFrom', 'validTo'] as const).map((field, index) => (
          <View
            key={field}
            accessible
            style={[commonStyles.listRow, index > 0 && commonStyles.topSeparator]}
          >
            <Typography color="secondaryText">{t(`week.notices.${field}`)}</Typography>
            <Typography style={styles.dateTime}>{formatDateTime(notice[field], t)}</Typography>
          </View>
        ))}
      </View>
      {segments.length > 0 && (
        <>
          <SectionHeading title={t('week.notices.segments')} />
          <View style={commonStyles.card}>
            {segments.map((segment, index) => (
              <View
                key={segment.id}
                accessible
                style={[commonStyles.listRow, index > 0 && commonStyles.topSeparator]}
              >
                <SegmentTitle segment={segment} showsDetails />
              </View>
            ))}
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dateTime: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
