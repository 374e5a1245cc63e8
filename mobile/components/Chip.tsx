import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, commonStyles, radii, spacing } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

interface ChipProps extends TouchableProps {
  /** `radio` for one choice of several, `checkbox` for an independent toggle. */
  role: 'radio' | 'checkbox';
  label: string;
  icon?: IconName;
  count?: number;
  isSelected: boolean;
}

export function Chip({
  label,
  icon,
  count,
  isSelected,
  style,
  ...touchableProps
}: ChipProps): ReactNode {
  const color = isSelected ? 'inverseText' : 'primaryText';
  return (
    <Touchable
      aria-label={count === undefined ? label : `${label} ${count}`}
      aria-checked={isSelected}
      {...touchableProps}
      style={[styles.chip, isSelected && styles.selectedChip, style]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Typography variant="label" color={color} style={commonStyles.shrink}>
        {label}
      </Typography>
      {count !== undefined && (
        <Typography variant="label" color={color} style={styles.count}>
          {count}
        </Typography>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tiny,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  selectedChip: { backgroundColor: colors.accent },
  count: { fontWeight: '800' },
});
