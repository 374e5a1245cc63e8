import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROUTE_ICON } from '@/constants/icons';
import { commonStyles } from '@/constants/theme';
import { Icon } from '../Icon';
import { Typography } from '../Typography';

const FEATURES = [
  { name: 'delays', icon: ROUTE_ICON },
  { name: 'webcams', icon: 'videocam-outline' },
  { name: 'reports', icon: 'megaphone-outline' },
  { name: 'drive', icon: 'speedometer-outline' },
] as const;

export function FeatureList(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={commonStyles.card}>
      {FEATURES.map(({ name, icon }, index) => (
        <View key={name} style={[commonStyles.listRow, index > 0 && commonStyles.topSeparator]}>
          <Icon name={icon} size={22} color="accent" />
          <Typography style={commonStyles.fill}>{t(`onboarding.features.${name}`)}</Typography>
        </View>
      ))}
    </View>
  );
}
