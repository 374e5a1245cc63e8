export interface TimePickerProps {
  /** HH:MM */
  time: string;
  accessibilityLabel: string;
  onChange: (time: string) => void;
}

export interface DatePickerProps {
  /** YYYY-MM-DD */
  date: string;
  minimumDate: string;
  accessibilityLabel: string;
  onChange: (date: string) => void;
}
