import { router } from 'expo-router';
import { useState } from 'react';
import { usePermission } from './usePermission';
import { useRuntime } from './useRuntime';

export const ONBOARDING_STEPS = ['welcome', 'notifications', 'location', 'route'] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

interface Onboarding {
  stepIndex: number;
  acceptStep(): Promise<void>;
  advanceStep(): void;
}

export function useOnboarding(): Onboarding {
  const { userData } = useRuntime();
  const notificationPermission = usePermission('pushGateway');
  const locationPermission = usePermission('locationService');
  const [stepIndex, setStepIndex] = useState(0);
  const step = ONBOARDING_STEPS[stepIndex];

  function advanceStep(): void {
    if (stepIndex < ONBOARDING_STEPS.length - 1) {
      setStepIndex(stepIndex + 1);
    } else {
      void userData.setState({ hasCompletedOnboarding: true });
      router.replace('/');
    }
  }

  async function acceptStep(): Promise<void> {
    if (step === 'notifications') await notificationPermission.requestPermission();
    if (step === 'location') await locationPermission.requestPermission();
    advanceStep();
    if (step === 'route') router.navigate('/route-editor');
  }

  return { stepIndex, acceptStep, advanceStep };
}
