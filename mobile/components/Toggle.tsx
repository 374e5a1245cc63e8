import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { colors, spacing } from '@/constants/theme';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, value, onChange }: ToggleProps): ReactNode {
  return (
    <Switch
      // The native Switch ignores `aria-label`.
      accessibilityLabel={label}
      value={value}
      hitSlop={spacing.small}
      trackColor={{ false: colors.controlTrack, true: colors.accent }}
      thumbColor={colors.white}
      ios_backgroundColor={colors.controlTrack}
      onValueChange={(newValue) => {
        void selectionAsync();
        onChange(newValue);
      }}
    />
  );
}
