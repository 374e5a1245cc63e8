import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import logoAsset from '@/assets/logo.png';
import { ROUTE_ICON } from '@/constants/icons';
import { colors, commonStyles, radii, spacing } from '@/constants/theme';
import type { OnboardingStep } from '@/lib/hooks/useOnboarding';
import { Icon } from '../Icon';
import { Typography } from '../Typography';
import { FeatureList } from './FeatureList';

const COMPACT_WINDOW_HEIGHT = 680;

const STEP_ICONS = {
  notifications: 'notifications-outline',
  location: 'navigate-outline',
  route: ROUTE_ICON,
} as const;

export function OnboardingPage({ step }: { step: OnboardingStep }): ReactNode {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <View style={[styles.page, isCompact && styles.compactPage]}>
      {step === 'welcome' ? (
        <Image source={logoAsset} style={[styles.logo, isCompact && styles.compactLogo]} />
      ) : (
        <View style={styles.iconCircle}>
          <Icon name={STEP_ICONS[step]} size={56} color="accent" />
        </View>
      )}
      <Typography role="heading" variant="largeTitle" style={commonStyles.centeredText}>
        {t(`onboarding.${step}.title`)}
      </Typography>
      <Typography color="secondaryText" style={commonStyles.centeredText}>
        {t(`onboarding.${step}.text`)}
      </Typography>
      {step === 'welcome' && <FeatureList />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: spacing.large },
  logo: { width: 112, height: 112, alignSelf: 'center' },
  compactPage: { gap: spacing.small },
  compactLogo: { width: 56, height: 56 },
  iconCircle: {
    width: 152,
    height: 152,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: spacing.large,
    borderColor: colors.card,
    backgroundColor: colors.surfaceRaised,
  },
});
