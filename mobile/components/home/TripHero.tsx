import { calculateRouteDelay } from '@staulotse/core/delay';
import type { TripPlan } from '@staulotse/core/trip';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, commonStyles, getDelayColorName, spacing, textStyles } from '@/constants/theme';
import type { DisplayedTrip } from '@/lib/hooks/useDisplayedTrip';
import { useFeedState } from '@/lib/hooks/useFeed';
import { useFreshStatuses } from '@/lib/hooks/useFreshStatuses';
import { useServices } from '@/lib/hooks/useRuntime';
import { IconButton } from '../IconButton';
import { Skeleton } from '../Skeleton';
import { TripSelector } from '../TripSelector';
import { Typography } from '../Typography';
import { TripMap } from './TripMap';

// The inset also moves the map provider's logo clear of the gradient.
const MAP_INSETS = { top: 0, right: 0, bottom: 0, left: 160 };

function TotalDelay({ plan }: { plan: TripPlan }): ReactNode {
  const { t } = useTranslation();
  const { totalDelayMin, missingStatusCount } = calculateRouteDelay(
    plan.segmentIds,
    useFreshStatuses(),
  );
  const { freshness } = useFeedState('statuses');
  const color = getDelayColorName(totalDelayMin);
  if (freshness === 'loading') return <Skeleton width={112} height={textStyles.hero.lineHeight} />;

  return (
    <View accessible testID="total-delay">
      <Typography variant="overline" color="secondaryText" maxFontSizeMultiplier={1.4}>
        {t('home.totalDelay')}
      </Typography>
      {totalDelayMin === null ? (
        <Typography variant="headline" color={color} style={styles.note}>
          {t('common.noCurrentData')}
        </Typography>
      ) : (
        <Typography variant="hero" color={color}>
          {totalDelayMin}
          <Typography
            variant="title"
            color={color}
            maxFontSizeMultiplier={1.2}
            style={styles.unit}
          >{` ${t('common.minuteUnit')}`}</Typography>
        </Typography>
      )}
      {totalDelayMin !== null && missingStatusCount > 0 && (
        <Typography variant="caption" color="secondaryText" style={styles.note}>
          {t('home.missingStatuses', { count: missingStatusCount })}
        </Typography>
      )}
    </View>
  );
}

export function TripHero({
  routeName,
  displayedTrip,
}: {
  routeName: string;
  displayedTrip: DisplayedTrip;
}): ReactNode {
  const { t } = useTranslation();
  const { TrafficMap } = useServices();
  const { plan, trip, selectTrip } = displayedTrip;
  return (
    <View style={commonStyles.card}>
      <View style={[commonStyles.row, styles.header]}>
        <Typography role="heading" variant="title" style={styles.routeName}>
          {routeName}
        </Typography>
        <IconButton
          icon="create-outline"
          color="accent"
          label={t('home.editRoute')}
          onPress={() => router.navigate('/route-editor')}
        />
      </View>
      <View style={commonStyles.topSeparator}>
        <TripMap plan={plan} insets={MAP_INSETS} />
        <LinearGradient
          colors={[colors.card, colors.cardTransparent]}
          locations={[0.7, 1]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.gradient}
        />
        <View style={[styles.summary, TrafficMap && styles.summaryOverMap]}>
          <TotalDelay plan={plan} />
        </View>
      </View>
      <View style={[commonStyles.row, commonStyles.topSeparator, styles.footer]}>
        <TripSelector trip={trip} onChange={selectTrip} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.large, paddingRight: spacing.tiny },
  routeName: { flex: 1, minWidth: 0, paddingVertical: spacing.medium },
  gradient: { position: 'absolute', top: 0, bottom: 0, left: 0, width: MAP_INSETS.left },
  summary: { justifyContent: 'center', padding: spacing.large },
  summaryOverMap: { minHeight: 156 },
  note: { maxWidth: MAP_INSETS.left - 2 * spacing.large },
  // Android applies a nested text's line height to the whole line, which would clip the digits.
  unit: { lineHeight: textStyles.hero.lineHeight },
  footer: { padding: spacing.small },
});
