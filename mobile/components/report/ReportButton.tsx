import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, commonStyles, radii, spacing } from '@/constants/theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

const REGULAR_SIZE = { diameter: 250, labelVariant: 'largeTitle' } as const;
const COMPACT_SIZE = { diameter: 200, labelVariant: 'title' } as const;
const MIN_REGULAR_WINDOW_HEIGHT = 660;
const HALO_WIDTH = 16;

export function ReportButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { diameter, labelVariant } =
    height < MIN_REGULAR_WINDOW_HEIGHT ? COMPACT_SIZE : REGULAR_SIZE;
  return (
    <View style={styles.container}>
      <View style={[styles.halo, styles.outerHalo]} />
      <View style={[styles.halo, styles.innerHalo]} />
      <Touchable
        aria-label={t('report.reportJam')}
        onPress={onPress}
        style={[styles.button, { width: diameter, height: diameter }]}
      >
        <Icon name="megaphone-outline" size={60} color="inverseText" />
        <Typography variant={labelVariant} color="inverseText" style={commonStyles.centeredText}>
          {t('report.reportJam')}
        </Typography>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: 2 * HALO_WIDTH },
  halo: { position: 'absolute', borderRadius: radii.pill, backgroundColor: colors.delaySevere },
  outerHalo: { inset: 0, opacity: 0.07 },
  innerHalo: { inset: HALO_WIDTH, opacity: 0.14 },
  button: {
    alignItems: 'center',
    gap: spacing.small,
    padding: spacing.medium,
    borderRadius: radii.pill,
    backgroundColor: colors.delaySevere,
  },
});
