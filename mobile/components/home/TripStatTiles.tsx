import { calculateRouteDelay, hasIncident, STATUS_MAX_AGE_MS } from '@staulotse/core/delay';
import type { Departure } from '@staulotse/core/departures';
import { buildRoutePath } from '@staulotse/core/routePath';
import {
  findSpeedChecksNearPath,
  isSpeedCheckValidForDeparture,
} from '@staulotse/core/speedChecks';
import type { TripPlan } from '@staulotse/core/trip';
import { getViennaDateTime } from '@staulotse/core/viennaTime';
import { findPauseReason } from '@staulotse/core/warningPause';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { SPEED_CHECK_ICON } from '@/constants/icons';
import { colors, commonStyles, spacing, type ColorName } from '@/constants/theme';
import { useFeedRows, useFeedState } from '@/lib/hooks/useFeed';
import { useFreshStatuses } from '@/lib/hooks/useFreshStatuses';
import { useNow } from '@/lib/hooks/useNow';
import { useUserData } from '@/lib/hooks/useRuntime';
import { formatWeekdayTime } from '@/lib/i18n/formatting';
import { Icon, type IconName } from '../Icon';
import { Typography } from '../Typography';

const MIN_TILE_WIDTH = 88;
// Larger tiles would push the total delay off the screen.
const MAX_FONT_SCALE = 1.5;

interface StatTileProps {
  icon: IconName;
  color: ColorName;
  label: string;
  /** Null when it is unknown. */
  value: string | number | null;
  style?: ViewStyle;
}

function StatTile({ icon, color, label, value, style }: StatTileProps): ReactNode {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View
      accessible
      aria-label={`${label}: ${value ?? '–'}`}
      style={[commonStyles.card, styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }, style]}
    >
      <View style={[styles.topEdge, { backgroundColor: colors[color] }]} />
      <Icon name={icon} color={color} />
      <Typography
        variant="headline"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.value}
      >
        {value ?? '–'}
      </Typography>
      <Typography
        variant="overline"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Typography>
    </View>
  );
}

function DepartureTile({ departure }: { departure: Departure | null }): ReactNode {
  const { t } = useTranslation();
  const settings = useUserData((userData) => userData.settings);
  const holidayDates = useFeedRows('holidays');
  const pauseReason =
    departure &&
    findPauseReason(settings, getViennaDateTime(departure.departsAt).date, holidayDates);
  return (
    <StatTile
      icon={pauseReason ? 'notifications-off-outline' : 'time-outline'}
      color={pauseReason ? 'secondaryText' : 'accent'}
      label={t('home.nextDeparture')}
      value={departure && formatWeekdayTime(departure.departsAt, t)}
      style={styles.wideTile}
    />
  );
}

function getCountColor(count: number | null): ColorName {
  if (count === null) return 'delayUnknown';
  return count > 0 ? 'delayModerate' : 'delayNone';
}

/** Counts the speed checks on the trip for someone who leaves now or at `departure`. */
function useSpeedCheckCount(plan: TripPlan, departure: Departure | null): number | null {
  const speedChecks = useFeedRows('speedchecks');
  const { confirmedAt } = useFeedState('speedchecks');
  const now = useNow();
  const nearbySpeedChecks = useMemo(
    () => findSpeedChecksNearPath(speedChecks, buildRoutePath(plan)),
    [speedChecks, plan],
  );
  if (!confirmedAt) return null;
  const departureTimes = departure ? [now, departure.departsAt] : [now];
  const count = nearbySpeedChecks.filter((speedCheck) =>
    departureTimes.some((departsAt) => isSpeedCheckValidForDeparture(speedCheck, departsAt)),
  ).length;
  // An outdated feed proves the checks that it lists, but not that there are none.
  const isOutdated = now.getTime() - confirmedAt.getTime() > STATUS_MAX_AGE_MS;
  return count === 0 && isOutdated ? null : count;
}

export function TripStatTiles({
  plan,
  departure,
}: {
  plan: TripPlan;
  departure: Departure | null;
}): ReactNode {
  const { t } = useTranslation();
  const { statuses } = calculateRouteDelay(plan.segmentIds, useFreshStatuses());
  const incidentCount = statuses.length > 0 ? statuses.filter(hasIncident).length : null;
  const speedCheckCount = useSpeedCheckCount(plan, departure);

  return (
    <View style={styles.row}>
      <DepartureTile departure={departure} />
      <StatTile
        icon="warning-outline"
        color={getCountColor(incidentCount)}
        label={t('home.incidents')}
        value={incidentCount}
      />
      <StatTile
        icon={SPEED_CHECK_ICON}
        color={getCountColor(speedCheckCount)}
        label={t('home.speedChecks')}
        value={speedCheckCount}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.medium,
    paddingHorizontal: 6,
  },
  wideTile: { flex: 1.15 },
  topEdge: { position: 'absolute', top: 0, left: 0, right: 0, height: 2 },
  value: { fontWeight: '700' },
  label: { letterSpacing: 0, textAlign: 'center' },
});
