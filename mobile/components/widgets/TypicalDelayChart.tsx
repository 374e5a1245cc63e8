import { DEPARTURE_STEP_INDEX } from '@staulotse/core/delaySteps';
import type { DepartureOption } from '@staulotse/core/departureAdvice';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { colors, getDelayColorName, radii, spacing } from '@/constants/theme';
import { Typography } from '../Typography';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 84;
// Keeps a delay of 1 min from filling the chart.
const MIN_AXIS_MAXIMUM_MIN = 10;
const MAX_FONT_SCALE = 1.2;

function DelayBar({
  delayMin,
  axisMaximumMin,
}: {
  delayMin: number;
  axisMaximumMin: number;
}): ReactNode {
  const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * delayMin) / axisMaximumMin);
  return (
    <>
      <Typography variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.label}>
        {delayMin}
      </Typography>
      <Svg width="100%" height={height}>
        <Rect
          x="16%"
          width="68%"
          height={height}
          rx={MIN_BAR_HEIGHT}
          fill={colors[getDelayColorName(delayMin)]}
        />
      </Svg>
    </>
  );
}

interface TypicalDelayChartProps {
  options: DepartureOption[];
  advisedOption: DepartureOption | undefined;
}

/** One column per option. The departure's column is shaded, and the advised one is outlined. */
export function TypicalDelayChart({ options, advisedOption }: TypicalDelayChartProps): ReactNode {
  const { t } = useTranslation();
  const axisMaximumMin = Math.max(
    MIN_AXIS_MAXIMUM_MIN,
    ...options.flatMap((option) => option.medianDelayMin ?? []),
  );

  function describeOption({ time, medianDelayMin: minutes }: DepartureOption): string {
    return `${time}: ${minutes === null ? t('week.typicalDelay.noData') : t('common.minutes', { minutes })}`;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={options.map(describeOption).join(', ')}
      style={styles.chart}
    >
      {options.map((option, index) => {
        const isDeparture = index === DEPARTURE_STEP_INDEX;
        return (
          <View
            key={option.instant.getTime()}
            style={[
              styles.column,
              isDeparture && styles.departureColumn,
              option === advisedOption && styles.advisedColumn,
            ]}
          >
            {option.medianDelayMin !== null && (
              <DelayBar delayMin={option.medianDelayMin} axisMaximumMin={axisMaximumMin} />
            )}
            {index % 2 === 0 && (
              <Typography
                variant="caption"
                color={isDeparture ? 'primaryText' : 'secondaryText'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={[styles.label, styles.time, isDeparture && styles.departureTime]}
              >
                {option.time}
              </Typography>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    marginBottom: spacing.extraLarge,
    paddingHorizontal: spacing.tiny,
  },
  column: {
    flex: 1,
    height: MAX_BAR_HEIGHT + 36,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: spacing.tiny,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.cardTransparent,
  },
  departureColumn: { backgroundColor: colors.separator },
  advisedColumn: { borderColor: colors.accent },
  // Wider than a column, so that neither a time nor a three-digit delay wraps.
  label: { width: 52, textAlign: 'center', fontVariant: ['tabular-nums'] },
  time: { position: 'absolute', bottom: -spacing.extraLarge },
  departureTime: { fontWeight: '700' },
});
