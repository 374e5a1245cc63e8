import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { commonStyles, type ColorName } from '@/constants/theme';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

interface LinkRowProps {
  icon: IconName;
  label: string;
  value?: { text: string; color: ColorName };
  onPress: () => void;
}

export function LinkRow({ icon, label, value, onPress }: LinkRowProps): ReactNode {
  return (
    <Touchable
      aria-label={value ? `${label}, ${value.text}` : label}
      onPress={onPress}
      style={[commonStyles.listRow, commonStyles.topSeparator]}
    >
      <Icon name={icon} color="accent" />
      <Typography variant="label" style={commonStyles.fill}>
        {label}
      </Typography>
      {value && (
        <Typography
          variant="label"
          color={value.color}
          maxFontSizeMultiplier={1.5}
          style={styles.value}
        >
          {value.text}
        </Typography>
      )}
      <Icon name="chevron-forward" size={16} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '34%', textAlign: 'right' } });
