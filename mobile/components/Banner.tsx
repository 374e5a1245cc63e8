import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, commonStyles, spacing, type ColorName } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface BannerProps {
  icon: IconName;
  iconColor?: ColorName;
  text: string;
  /** False inside a control, which is the element that a screen reader focuses. */
  accessible?: boolean;
}

export function Banner({
  icon,
  iconColor = 'delayModerate',
  text,
  accessible = true,
}: BannerProps): ReactNode {
  return (
    <View
      accessible={accessible}
      role="alert"
      style={[commonStyles.card, commonStyles.row, styles.banner]}
    >
      <Icon name={icon} color={iconColor} />
      <Typography variant="label" style={commonStyles.shrink}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.medium, backgroundColor: colors.surfaceRaised },
});
