import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, commonStyles, radii, spacing, type ColorName } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface TagProps {
  label: string;
  icon?: IconName;
  iconSize?: number;
  iconColor?: ColorName;
  color?: ColorName;
}

/** A small pill that cannot be pressed. */
export function Tag({ label, icon, iconSize = 14, iconColor, color }: TagProps): ReactNode {
  return (
    <View style={styles.tag}>
      {icon && <Icon name={icon} size={iconSize} color={iconColor} />}
      <Typography
        variant="caption"
        color={color}
        maxFontSizeMultiplier={1.5}
        style={commonStyles.shrink}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: spacing.small,
    paddingVertical: 3,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
});
