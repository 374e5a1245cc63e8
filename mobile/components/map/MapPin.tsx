import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, type ColorName } from '@/constants/theme';
import { Icon, type IconName } from '../Icon';
import { Typography } from '../Typography';

export interface MapPinProps {
  color: ColorName;
  size: number;
  icon?: IconName;
  text?: string;
  /** Clockwise rotation of the icon. */
  rotationDeg?: number;
}

export function MapPin({ color, size, icon, text, rotationDeg = 0 }: MapPinProps): ReactNode {
  return (
    <View style={[styles.pin, { width: size, height: size, backgroundColor: colors[color] }]}>
      {icon && (
        <View style={{ transform: [{ rotate: `${rotationDeg}deg` }] }}>
          <Icon name={icon} size={size * 0.58} color="inverseText" />
        </View>
      )}
      {text !== undefined && (
        <Typography
          variant="caption"
          color="inverseText"
          allowFontScaling={false}
          style={styles.text}
        >
          {text}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.white,
  },
  text: { fontWeight: '700' },
});
