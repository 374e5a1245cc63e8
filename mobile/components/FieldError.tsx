import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { commonStyles } from '@/constants/theme';
import { Icon } from './Icon';
import { Typography } from './Typography';

export function FieldError({ message }: { message: string }): ReactNode {
  // `aria-live` has no effect on iOS.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View accessible role="alert" style={commonStyles.row}>
      <Icon name="alert-circle" color="danger" />
      <Typography variant="label" color="danger" style={commonStyles.shrink}>
        {message}
      </Typography>
    </View>
  );
}
