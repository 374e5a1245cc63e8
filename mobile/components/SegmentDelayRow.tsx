import type { Segment } from '@staulotse/core/schemas/segment';
import type { DelayType } from '@staulotse/core/schemas/status';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { commonStyles, getDelayColorName } from '@/constants/theme';
import { formatDelay } from '@/lib/i18n/delayLabels';
import { DelayTypeTag } from './DelayTypeTag';
import { SegmentTitle } from './SegmentTitle';
import { Typography } from './Typography';

interface SegmentDelayRowProps {
  segment: Segment;
  /** Null without a fresh status. */
  delayMin: number | null;
  delayType: DelayType | null;
  showsDetails?: boolean;
  /** False inside a control, which is the element that a screen reader focuses. */
  accessible?: boolean;
}

export const SegmentDelayRow = memo(function SegmentDelayRow(
  props: SegmentDelayRowProps,
): ReactNode {
  const { segment, delayMin, delayType, showsDetails, accessible = true } = props;
  const { t } = useTranslation();
  const delayText = formatDelay(delayMin, t);
  const color = getDelayColorName(delayMin);
  return (
    <View accessible={accessible} style={[commonStyles.listRow, commonStyles.topSeparator]}>
      <SegmentTitle segment={segment} showsDetails={showsDetails}>
        {delayMin === null && (
          <Typography variant="caption" color={color}>
            {delayText}
          </Typography>
        )}
        {delayType && <DelayTypeTag delayType={delayType} />}
      </SegmentTitle>
      {delayMin !== null && (
        <Typography
          variant="headline"
          color={color}
          maxFontSizeMultiplier={1.5}
          style={styles.delay}
        >
          {delayText}
        </Typography>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ delay: { fontVariant: ['tabular-nums'] } });
