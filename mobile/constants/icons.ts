import type { DelayType } from '@staulotse/core/schemas/status';
import type { IconName } from '@/components/Icon';

export const DELAY_TYPE_ICONS: Record<DelayType, IconName> = {
  accident: 'warning-outline',
  congestion: 'car-outline',
  weather: 'rainy-outline',
  roadworks: 'construct-outline',
  other: 'alert-circle-outline',
};

export const SPEED_CHECK_ICON: IconName = 'radio-outline';
export const ROUTE_ICON: IconName = 'trail-sign-outline';
