import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { colors } from '@/constants/theme';
import { formatCalendarDate } from '../i18n/formatting';
import type { DatePickerProps, TimePickerProps } from '../services/pickers';

// No time zone has a daylight-saving transition on this date, so every time of day exists.
const TIME_REFERENCE_DATE = '2020-01-15';

interface NativePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  formattedValue: string;
  accessibilityLabel: string;
  onChange: (value: Date) => void;
}

/** iOS has an inline control that opens its own popover; Android has only a dialog. */
function NativePicker(props: NativePickerProps): ReactNode {
  const { formattedValue, accessibilityLabel, onChange, ...pickerOptions } = props;
  const handleValueChange = (_event: unknown, value: Date): void => onChange(value);

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerOptions}
        display="compact"
        themeVariant="dark"
        accentColor={colors.accent}
        accessibilityLabel={accessibilityLabel}
        onValueChange={handleValueChange}
      />
    );
  }
  return (
    <Touchable
      aria-label={`${accessibilityLabel}, ${formattedValue}`}
      onPress={() =>
        DateTimePickerAndroid.open({
          ...pickerOptions,
          is24Hour: true,
          onValueChange: handleValueChange,
        })
      }
    >
      <Typography variant={props.mode === 'time' ? 'largeTitle' : 'headline'} color="accent">
        {formattedValue}
      </Typography>
    </Touchable>
  );
}

export function NativeTimePicker({
  time,
  accessibilityLabel,
  onChange,
}: TimePickerProps): ReactNode {
  return (
    <NativePicker
      mode="time"
      value={parseISO(`${TIME_REFERENCE_DATE}T${time}`)}
      formattedValue={time}
      accessibilityLabel={accessibilityLabel}
      onChange={(value) => onChange(lightFormat(value, 'HH:mm'))}
    />
  );
}

export function NativeDatePicker({
  date,
  minimumDate,
  accessibilityLabel,
  onChange,
}: DatePickerProps): ReactNode {
  return (
    <NativePicker
      mode="date"
      value={parseISO(date)}
      minimumDate={parseISO(minimumDate)}
      formattedValue={formatCalendarDate(date)}
      accessibilityLabel={accessibilityLabel}
      onChange={(value) => onChange(lightFormat(value, 'yyyy-MM-dd'))}
    />
  );
}
