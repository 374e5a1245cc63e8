import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, commonStyles, radii, spacing, type ColorName } from '@/constants/theme';
import { usePermission } from '@/lib/hooks/usePermission';
import { useCurrentLocation, useLocationFormatter } from '@/lib/hooks/useReportLocation';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

function Pill({ label, color }: { label: string; color?: ColorName }): ReactNode {
  return (
    <View style={[commonStyles.row, styles.pill]}>
      <Icon name="location-outline" size={16} color={color} />
      <Typography variant="label" color={color} style={commonStyles.shrink}>
        {label}
      </Typography>
    </View>
  );
}

function CurrentLocationPill(): ReactNode {
  const { t } = useTranslation();
  const location = useCurrentLocation();
  const formatLocation = useLocationFormatter();
  if (location) return <Pill label={formatLocation(location) ?? t('report.location.found')} />;
  const label = location === null ? t('report.location.noSignal') : t('report.location.searching');
  return <Pill label={label} color="secondaryText" />;
}

/** Shows the location that a report would carry. */
export function LocationPill(): ReactNode {
  const { t } = useTranslation();
  const { state, requestOrOpenSettings } = usePermission('locationService');
  if (state === undefined) return null;
  if (state === 'granted') return <CurrentLocationPill />;
  return (
    <Touchable aria-label={t('report.location.denied')} onPress={requestOrOpenSettings}>
      <Pill label={t('report.location.denied')} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 40,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
});
