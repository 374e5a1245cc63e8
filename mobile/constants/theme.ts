import { getDelayLevel, type DelayLevel } from '@staulotse/core/delay';
import { StyleSheet, type TextStyle } from 'react-native';

export const colors = {
  background: '#140e0a',
  backgroundTranslucent: '#140e0acc',
  card: '#221811',
  cardTransparent: '#22181100',
  surfaceRaised: '#30241a',
  tabBarBackground: '#1a120d',
  separator: '#3a2d22',
  controlTrack: '#57483a',
  primaryText: '#f1e9dc',
  secondaryText: '#ab9d8a',
  /** Text and icons on the accent and on the delay colours. */
  inverseText: '#140e0a',
  accent: '#5db8e8',
  delayNone: '#3ecf7a',
  delayModerate: '#f5a623',
  delaySevere: '#ff6257',
  delayUnknown: '#9a9188',
  danger: '#ff6257',
  roadSign: '#2458a8',
  white: '#ffffff',
  black: '#000000',
  overlay: '#000000b3',
  mapLand: '#1c1712',
  mapRoad: '#352d25',
  mapWater: '#1d3a4a',
  mapUnselectedLine: '#8a7c6a',
} as const;
export type ColorName = keyof typeof colors;

const DELAY_COLOR_NAMES: Record<DelayLevel, ColorName> = {
  none: 'delayNone',
  moderate: 'delayModerate',
  severe: 'delaySevere',
  unknown: 'delayUnknown',
};

export function getDelayColorName(delayMin: number | null | undefined): ColorName {
  return DELAY_COLOR_NAMES[getDelayLevel(delayMin ?? null)];
}

export const spacing = { tiny: 4, small: 8, medium: 12, large: 16, extraLarge: 24 } as const;

export const radii = { small: 6, card: 12, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MIN_DRIVE_TOUCH_SIZE = 64;

export const textStyles = {
  hero: { fontSize: 52, lineHeight: 58, fontWeight: '700' },
  largeTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 25, fontWeight: '700' },
  headline: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 17 },
  overline: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '600',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textStyles;

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  screen: { flex: 1, backgroundColor: colors.background },
  screenContent: { padding: spacing.large, gap: spacing.medium },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.small },
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    overflow: 'hidden',
  },
  cardContent: { padding: spacing.large, gap: spacing.medium },
  listRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    minHeight: 52,
    paddingHorizontal: spacing.large,
    paddingVertical: 10,
  },
  topSeparator: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.separator },
  centeredText: { textAlign: 'center' },
});
