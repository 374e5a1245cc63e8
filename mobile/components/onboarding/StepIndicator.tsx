import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';

export function StepIndicator({
  stepIndex,
  stepCount,
}: {
  stepIndex: number;
  stepCount: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={t('onboarding.progress', { step: stepIndex + 1, stepCount })}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === stepIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.tiny,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.controlTrack },
  currentDot: { width: 24, backgroundColor: colors.accent },
});
