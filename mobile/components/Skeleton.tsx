import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { colors, commonStyles, radii } from '@/constants/theme';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.4 } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} satisfies CSSAnimationProperties;

export function Skeleton({
  width = '100%',
  height,
}: {
  width?: DimensionValue;
  height: DimensionValue;
}): ReactNode {
  return <Animated.View style={[styles.block, { width, height }, PULSE_ANIMATION]} />;
}

export function SkeletonRows({ rowCount }: { rowCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.freshness.loading')}
      style={commonStyles.cardContent}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} height={28} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.small, backgroundColor: colors.surfaceRaised },
});
