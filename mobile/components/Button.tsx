import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, commonStyles, spacing, type ColorName } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'inverseText' },
  secondary: { background: 'surfaceRaised', foreground: 'accent' },
  destructive: { background: 'card', foreground: 'danger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
  isBusy?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, icon, variant = 'primary', isBusy, disabled, style, ...touchableProps } = props;
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      {...touchableProps}
      style={[
        commonStyles.card,
        commonStyles.row,
        styles.button,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} color={foreground} />
      )}
      <Typography variant="headline" color={foreground} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 50, paddingHorizontal: spacing.large, paddingVertical: spacing.small },
  label: { flexShrink: 1, textAlign: 'center' },
});
