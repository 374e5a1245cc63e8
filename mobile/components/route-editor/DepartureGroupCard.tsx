import type { DepartureGroup } from '@staulotse/core/departureGroups';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { commonStyles, spacing } from '@/constants/theme';
import { useServices } from '@/lib/hooks/useRuntime';
import { IconButton } from '../IconButton';
import { Toggle } from '../Toggle';
import { TripSelector } from '../TripSelector';
import { WeekdayChips } from './WeekdayChips';

interface DepartureGroupCardProps {
  group: DepartureGroup;
  onChange: (patch: Partial<DepartureGroup>) => void;
  onRemove: () => void;
}

export function DepartureGroupCard({
  group,
  onChange,
  onRemove,
}: DepartureGroupCardProps): ReactNode {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const { time, weekdays } = group;

  return (
    <View style={[commonStyles.card, styles.card]}>
      <View style={styles.spreadRow}>
        <TimePicker
          time={time}
          accessibilityLabel={t('routeEditor.departureTime')}
          onChange={(newTime) => onChange({ time: newTime })}
        />
        <Toggle
          label={t('routeEditor.departureActive', { time })}
          value={group.active}
          onChange={(active) => onChange({ active })}
        />
      </View>
      <WeekdayChips
        selectedWeekdays={weekdays}
        onChange={(newWeekdays) => onChange({ weekdays: newWeekdays })}
      />
      <View style={commonStyles.row}>
        <TripSelector trip={group.trip} onChange={(trip) => onChange({ trip })} />
        <IconButton
          icon="trash-outline"
          label={t('routeEditor.removeDeparture', { time })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.medium, padding: 10 },
  spreadRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.tiny,
  },
});
