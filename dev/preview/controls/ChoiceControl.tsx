import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { SectionHeading } from '@/components/SectionHeading';
import { commonStyles } from '@/constants/theme';

interface ChoiceControlProps<Option extends string> {
  title: string;
  options: readonly Option[];
  value: Option;
  onChange: (option: Option) => void;
}

export function ChoiceControl<Option extends string>({
  title,
  options,
  value,
  onChange,
}: ChoiceControlProps<Option>): ReactNode {
  return (
    <>
      <SectionHeading title={title} />
      <View role="radiogroup" aria-label={title} style={commonStyles.wrappingRow}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={option}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </>
  );
}
