import { LEAD_MINUTES_RANGE } from '@staulotse/core/schemas/profile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { IconButton } from '../IconButton';
import { Typography } from '../Typography';

const { minimum, maximum, step } = LEAD_MINUTES_RANGE;

interface LeadTimeStepperProps {
  leadMinutes: number;
  onChange: (leadMinutes: number) => void;
}

export function LeadTimeStepper({ leadMinutes, onChange }: LeadTimeStepperProps): ReactNode {
  const { t } = useTranslation();

  function changeLeadTime(minutes: number): void {
    onChange(minutes);
    AccessibilityInfo.announceForAccessibility(t('common.minutes', { minutes }));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        color="primaryText"
        label={t('settings.decreaseLeadTime')}
        disabled={leadMinutes <= minimum}
        onPress={() => changeLeadTime(leadMinutes - step)}
      />
      <Typography variant="label" style={styles.value}>
        {t('common.minutes', { minutes: leadMinutes })}
      </Typography>
      <IconButton
        icon="add"
        color="primaryText"
        label={t('settings.increaseLeadTime')}
        disabled={leadMinutes >= maximum}
        onPress={() => changeLeadTime(leadMinutes + step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  // The width fits "120 min", so the buttons do not move between taps.
  value: { minWidth: 56, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
