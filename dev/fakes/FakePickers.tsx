import { calendarDateSchema, timeOfDaySchema } from '@staulotse/core/schemas/common';
import { useState, type ReactNode } from 'react';
import { TextInput, type TextStyle } from 'react-native';
import { colors, MIN_TOUCH_SIZE, textStyles } from '@/constants/theme';
import type { DatePickerProps, TimePickerProps } from '@/lib/services/pickers';

interface PickerInputProps {
  value: string;
  label: string;
  style: TextStyle;
  onChangeText: (text: string) => void;
}

/** Shows the typed text while it has the focus, and the last accepted value otherwise. */
function PickerInput({ value, label, style, onChangeText }: PickerInputProps): ReactNode {
  const [typedText, setTypedText] = useState<string | null>(null);
  return (
    <TextInput
      aria-label={label}
      value={typedText ?? value}
      onBlur={() => setTypedText(null)}
      onChangeText={(text) => {
        setTypedText(text);
        onChangeText(text.trim());
      }}
      style={[style, { width: 112, minHeight: MIN_TOUCH_SIZE, color: colors.accent }]}
    />
  );
}

export function FakeTimePicker({ time, accessibilityLabel, onChange }: TimePickerProps): ReactNode {
  function handleText(text: string): void {
    const newTime = timeOfDaySchema.safeParse(text.padStart(5, '0')).data;
    if (newTime) onChange(newTime);
  }
  return (
    <PickerInput
      value={time}
      label={accessibilityLabel}
      style={textStyles.largeTitle}
      onChangeText={handleText}
    />
  );
}

export function FakeDatePicker({
  date,
  minimumDate,
  accessibilityLabel,
  onChange,
}: DatePickerProps): ReactNode {
  function handleText(text: string): void {
    if (calendarDateSchema.safeParse(text).success && text >= minimumDate) onChange(text);
  }
  return (
    <PickerInput
      value={date}
      label={accessibilityLabel}
      style={textStyles.headline}
      onChangeText={handleText}
    />
  );
}
