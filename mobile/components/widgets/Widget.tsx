import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonStyles } from '@/constants/theme';
import type { Freshness } from '@/lib/hooks/useFeed';
import { FreshnessPill } from '../FreshnessPill';
import { Icon, type IconName } from '../Icon';
import { Typography } from '../Typography';

interface WidgetProps {
  icon: IconName;
  title: string;
  /** Omitted while the widget shows its empty state. */
  freshness?: Freshness;
  /** Drawn edge to edge below the header. */
  children: ReactNode;
}

export function Widget({ icon, title, freshness, children }: WidgetProps): ReactNode {
  return (
    <View style={commonStyles.card}>
      <View style={commonStyles.listRow}>
        <Icon name={icon} />
        <Typography role="heading" variant="headline" style={commonStyles.fill}>
          {title}
        </Typography>
        {freshness && <FreshnessPill freshness={freshness} />}
      </View>
      {children}
    </View>
  );
}
