import { decodePath } from '@staulotse/core/geometry';
import type { Segment } from '@staulotse/core/schemas/segment';
import type { Webcam } from '@staulotse/core/schemas/webcam';
import { findTripWebcams } from '@staulotse/core/tripWebcams';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { commonStyles, getDelayColorName, spacing } from '@/constants/theme';
import { useFeedRows } from '@/lib/hooks/useFeed';
import { useFreshStatuses } from '@/lib/hooks/useFreshStatuses';
import { useNow } from '@/lib/hooks/useNow';
import { useActiveSegments } from '@/lib/hooks/useSegments';
import { formatDelay } from '@/lib/i18n/delayLabels';
import { formatTimestamp } from '@/lib/i18n/formatting';
import { LAYER_ICONS, type MapSelection } from '@/lib/map/mapContent';
import { openWebcam } from '@/lib/webcams/navigation';
import { DelayTypeTag } from '../DelayTypeTag';
import { Tag } from '../Tag';
import { Typography } from '../Typography';
import { LinkRow } from './LinkRow';

const MAX_WEBCAM_COUNT = 2;

function findSegmentWebcams(webcams: readonly Webcam[], segment: Segment): Webcam[] {
  const path = decodePath(segment.geometry);
  return findTripWebcams(webcams, {
    start: path[0],
    end: path[path.length - 1],
    segments: [segment],
  });
}

interface SegmentDetailsProps {
  segment: Segment;
  webcams: readonly Webcam[];
  onSelect: (selection: MapSelection) => void;
}

export function SegmentDetails({ segment, webcams, onSelect }: SegmentDetailsProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const freshStatuses = useFreshStatuses();
  const status = freshStatuses.get(segment.id);
  // A stale status hides its delay but still says when the segment was last updated.
  const lastStatus = useFeedRows('statuses').find(({ segmentId }) => segmentId === segment.id);
  const opposite = useActiveSegments().find(({ id }) => id === segment.oppositeSegmentId);
  const oppositeStatus = opposite && freshStatuses.get(opposite.id);

  return (
    <>
      <View style={styles.status}>
        <View style={commonStyles.wrappingRow}>
          <Typography
            variant={status ? 'largeTitle' : 'title'}
            color={getDelayColorName(status?.delayMin)}
            style={styles.delay}
          >
            {formatDelay(status?.delayMin, t)}
          </Typography>
          {status?.delayType && <DelayTypeTag delayType={status.delayType} />}
          {segment.hazard && <Tag icon={LAYER_ICONS.hazards} label={t('map.hazard')} />}
        </View>
        {lastStatus && (
          <Typography variant="caption" color="secondaryText">
            {t('map.updatedAt', { time: formatTimestamp(lastStatus.updatedAt, now) })}
          </Typography>
        )}
      </View>
      {opposite && (
        <LinkRow
          icon="swap-vertical"
          label={t('map.oppositeDirection')}
          value={{
            text: formatDelay(oppositeStatus?.delayMin, t),
            color: getDelayColorName(oppositeStatus?.delayMin),
          }}
          onPress={() => onSelect({ layer: 'delays', id: opposite.id })}
        />
      )}
      {findSegmentWebcams(webcams, segment)
        .slice(0, MAX_WEBCAM_COUNT)
        .map(({ id, name }) => (
          <LinkRow
            key={id}
            icon={LAYER_ICONS.webcams}
            label={name}
            onPress={() => openWebcam(id)}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    gap: spacing.tiny,
    paddingHorizontal: spacing.large,
    paddingTop: spacing.tiny,
    paddingBottom: spacing.medium,
  },
  delay: { flexGrow: 1 },
});
