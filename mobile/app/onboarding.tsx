import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { OnboardingPage } from '@/components/onboarding/OnboardingPage';
import { StepIndicator } from '@/components/onboarding/StepIndicator';
import { commonStyles } from '@/constants/theme';
import { ONBOARDING_STEPS, useOnboarding } from '@/lib/hooks/useOnboarding';

export default function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { stepIndex, acceptStep, advanceStep } = useOnboarding();
  const step = ONBOARDING_STEPS[stepIndex];

  return (
    <SafeAreaView style={commonStyles.screen}>
      <ScrollView key={step} contentContainerStyle={[commonStyles.screenContent, styles.content]}>
        <OnboardingPage step={step} />
      </ScrollView>
      <View style={commonStyles.screenContent}>
        <StepIndicator stepIndex={stepIndex} stepCount={ONBOARDING_STEPS.length} />
        <Button label={t(`onboarding.${step}.action`)} onPress={acceptStep} />
        {step !== 'welcome' && (
          <Button variant="secondary" label={t('onboarding.skip')} onPress={advanceStep} />
        )}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
