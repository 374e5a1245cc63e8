import type { Trip } from '@staulotse/core/schemas/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, commonStyles, radii, spacing } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const TRIP_OPTIONS: { value: Trip; icon: IconName }[] = [
  { value: 'outbound', icon: 'arrow-forward' },
  { value: 'return', icon: 'arrow-back' },
];

/** A segmented control that takes the free width of the row that contains it. */
export function TripSelector({
  trip,
  onChange,
}: {
  trip: Trip;
  onChange: (trip: Trip) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.group}>
      {TRIP_OPTIONS.map(({ value, icon }) => {
        const isSelected = value === trip;
        const color = isSelected ? 'accent' : 'secondaryText';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={t(`common.trips.${value}`)}
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={[commonStyles.row, styles.option, isSelected && styles.selectedOption]}
          >
            <Icon name={icon} size={16} color={color} />
            <Typography variant="label" color={color}>
              {t(`common.trips.${value}`)}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  option: { flexGrow: 1, paddingHorizontal: spacing.small, borderRadius: radii.card },
  selectedOption: { backgroundColor: colors.surfaceRaised },
});
