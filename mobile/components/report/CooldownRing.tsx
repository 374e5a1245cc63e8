import { REPORT_INTERVAL_MS } from '@staulotse/core/reportLimits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, commonStyles, radii, spacing } from '@/constants/theme';
import { formatDuration } from '@/lib/reports/countdown';
import { Typography } from '../Typography';

const DIAMETER = 190;
const STROKE_WIDTH = 5;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
const MAX_FONT_SCALE = 1.2;

/** The disabled state of the report button. */
export function CooldownRing({ remainingMs }: { remainingMs: number }): ReactNode {
  const { t } = useTranslation();
  const remainingTime = formatDuration(remainingMs);
  const arcLength = CIRCUMFERENCE * Math.min(1, remainingMs / REPORT_INTERVAL_MS);
  return (
    <View
      accessible
      role="button"
      aria-disabled
      aria-label={t('report.reportJam')}
      aria-valuetext={`${remainingTime} ${t('report.untilNextReport')}`}
      style={styles.ring}
    >
      <Svg width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors.surfaceRaised} />
        <Circle
          {...CIRCLE_PROPS}
          stroke={colors.accent}
          strokeDasharray={[arcLength, CIRCUMFERENCE]}
          strokeLinecap="round"
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <Typography color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t('report.reportJam')}
      </Typography>
      <Typography variant="hero" maxFontSizeMultiplier={1} style={styles.time}>
        {remainingTime}
      </Typography>
      <Typography
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[commonStyles.centeredText, styles.caption]}
      >
        {t('report.untilNextReport')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.medium,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  time: { fontVariant: ['tabular-nums'] },
  caption: { paddingHorizontal: spacing.extraLarge },
});
