import type { Segment } from '@staulotse/core/schemas/segment';
import { isRoadNumber } from '@staulotse/core/segmentName';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROUTE_ICON } from '@/constants/icons';
import { colors, radii, spacing } from '@/constants/theme';
import { Icon } from './Icon';
import { Typography } from './Typography';

export function RoadBadge({ segment: { road, kind } }: { segment: Segment }): ReactNode {
  if (!isRoadNumber(road)) {
    return (
      <View style={styles.badge}>
        <Icon name={kind === 'hotspot' ? 'location' : ROUTE_ICON} size={14} color="white" />
      </View>
    );
  }
  return (
    <View style={styles.badge}>
      <Typography
        variant="caption"
        color="white"
        maxFontSizeMultiplier={1.3}
        style={styles.roadNumber}
      >
        {road}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 42,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.small,
    backgroundColor: colors.roadSign,
  },
  roadNumber: { fontWeight: '700' },
});
