import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, textStyles, type ColorName, type TextVariant } from '@/constants/theme';

// Text that is already large scales less, so that it still fits at a 200 % font scale.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1.2,
  largeTitle: 1.4,
  title: 1.6,
};

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Typography({
  variant = 'body',
  color = 'primaryText',
  style,
  ...textProps
}: TypographyProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
      style={[textStyles[variant], { color: colors[color] }, style]}
    />
  );
}
