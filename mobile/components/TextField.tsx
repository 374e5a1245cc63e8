import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, commonStyles, spacing, textStyles } from '@/constants/theme';
import { Icon, type IconName } from './Icon';

interface TextFieldProps extends TextInputProps {
  label: string;
  icon?: IconName;
  accessory?: ReactNode;
}

export function TextField({ label, icon, accessory, ...inputProps }: TextFieldProps): ReactNode {
  return (
    <View style={[commonStyles.card, commonStyles.row, styles.field]}>
      {icon && <Icon name={icon} color="secondaryText" />}
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={1.5}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        {...inputProps}
        style={styles.input}
      />
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.large },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    color: colors.primaryText,
    fontSize: textStyles.body.fontSize,
  },
});
