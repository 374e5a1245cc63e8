import { toggleItem } from '@staulotse/core/collections';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { Chip } from '../Chip';

// Seven touch targets fit from a screen width of 360 pt. Below it the weekend wraps as a whole.
const WEEKDAY_GROUPS = [
  [1, 2, 3, 4, 5],
  [6, 7],
];
// Keeps a wrapped weekend in the columns of Monday and Tuesday.
const MAX_COLUMN_WIDTH = 57;

interface WeekdayChipsProps {
  selectedWeekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayChips({ selectedWeekdays, onChange }: WeekdayChipsProps): ReactNode {
  const { t } = useTranslation();
  const weekdayNames = t('common.weekdays', { returnObjects: true });
  return (
    <View style={styles.week}>
      {WEEKDAY_GROUPS.map((weekdays) => (
        <View
          key={weekdays[0]}
          style={[
            styles.group,
            { flexGrow: weekdays.length, maxWidth: weekdays.length * MAX_COLUMN_WIDTH },
          ]}
        >
          {weekdays.map((weekday) => (
            <Chip
              key={weekday}
              role="checkbox"
              label={weekdayNames[weekday - 1].slice(0, 2)}
              aria-label={weekdayNames[weekday - 1]}
              isSelected={selectedWeekdays.includes(weekday)}
              onPress={() => onChange(toggleItem(selectedWeekdays, weekday).sort())}
              style={styles.chip}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 2,
    rowGap: spacing.tiny,
    marginHorizontal: -6,
  },
  group: { flexDirection: 'row', justifyContent: 'space-around', gap: 2 },
  chip: { paddingHorizontal: spacing.tiny },
});
