import type { Segment } from '@staulotse/core/schemas/segment';
import type { TripPlan } from '@staulotse/core/trip';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROUTE_ICON } from '@/constants/icons';
import { commonStyles } from '@/constants/theme';
import { useFeedState } from '@/lib/hooks/useFeed';
import { useFreshStatuses } from '@/lib/hooks/useFreshStatuses';
import { useSegmentsById } from '@/lib/hooks/useSegments';
import { FeedBoundary } from '../FeedBoundary';
import { Icon } from '../Icon';
import { SegmentDelayRow } from '../SegmentDelayRow';
import { SegmentTitle } from '../SegmentTitle';
import { SkeletonRows } from '../Skeleton';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { Widget } from './Widget';

function InactiveSegmentRow({ segment }: { segment: Segment | undefined }): ReactNode {
  const { t } = useTranslation();
  const hint = (
    <Typography variant="caption" color="accent">
      {t('home.inactiveSegment')}
    </Typography>
  );
  return (
    <Touchable
      onPress={() => router.navigate('/route-editor')}
      style={[commonStyles.listRow, commonStyles.topSeparator]}
    >
      {segment ? (
        <SegmentTitle segment={segment}>{hint}</SegmentTitle>
      ) : (
        <View style={commonStyles.fill}>{hint}</View>
      )}
      <Icon name="chevron-forward" color="secondaryText" />
    </Touchable>
  );
}

export function TripSegmentsWidget({ plan: { segmentIds } }: { plan: TripPlan }): ReactNode {
  const { t } = useTranslation();
  const segmentsById = useSegmentsById();
  const freshStatuses = useFreshStatuses();
  const { freshness } = useFeedState('statuses');
  const isStale = freshness === 'live' && !segmentIds.some((id) => freshStatuses.has(id));

  return (
    <Widget
      icon={ROUTE_ICON}
      title={t('home.tripSegments')}
      freshness={isStale ? 'stale' : freshness}
    >
      {freshness === 'loading' ? (
        <SkeletonRows rowCount={3} />
      ) : (
        <FeedBoundary feedName="segments">
          {segmentIds.map((segmentId) => {
            const segment = segmentsById.get(segmentId);
            if (!segment?.active) return <InactiveSegmentRow key={segmentId} segment={segment} />;
            const { delayMin = null, delayType = null } = freshStatuses.get(segmentId) ?? {};
            return (
              <SegmentDelayRow
                key={segmentId}
                segment={segment}
                delayMin={delayMin}
                delayType={delayType}
              />
            );
          })}
        </FeedBoundary>
      )}
    </Widget>
  );
}
