import type { Segment } from '@staulotse/core/schemas/segment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { formatSegmentDetails } from '@/lib/i18n/segmentLabels';
import { RoadBadge } from './RoadBadge';
import { Typography } from './Typography';

// Below this window width per font scale, a badge beside the name would split its words.
const MIN_INLINE_BADGE_WIDTH = 280;

interface SegmentTitleProps {
  segment: Segment;
  showsDetails?: boolean;
  isHeading?: boolean;
  /** The width that the row's controls take beyond one trailing control. */
  reservedWidth?: number;
  /** Rendered below the name. */
  children?: ReactNode;
}

/** A segment's road badge and name. It takes the free width of the row that contains it. */
export function SegmentTitle({
  segment,
  showsDetails,
  isHeading,
  reservedWidth = 0,
  children,
}: SegmentTitleProps): ReactNode {
  const { t } = useTranslation();
  const details = showsDetails ? formatSegmentDetails(segment, t) : '';
  const { width, fontScale } = useWindowDimensions();
  const isBadgeInline = (width - reservedWidth) / fontScale >= MIN_INLINE_BADGE_WIDTH;
  return (
    <View style={styles.container}>
      {isBadgeInline && <RoadBadge segment={segment} />}
      <View style={styles.texts}>
        {!isBadgeInline && <RoadBadge segment={segment} />}
        {isHeading ? (
          <Typography role="heading" variant="headline">
            {segment.name}
          </Typography>
        ) : (
          <Typography style={styles.name}>{segment.name}</Typography>
        )}
        {details !== '' && (
          <Typography variant="caption" color="secondaryText">
            {details}
          </Typography>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
  name: { fontSize: 15, lineHeight: 20, alignSelf: 'stretch' },
});
