import { isStatusStale } from '@staulotse/core/delay';
import type { DelayType, SegmentStatus } from '@staulotse/core/schemas/status';
import {
  CarFront,
  CircleAlert,
  CloudRain,
  Construction,
  TriangleAlert,
  type LucideIcon,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';
import { getDelayTone } from '../ui/tones';

export const DELAY_TYPE_ICONS: Record<DelayType, LucideIcon> = {
  congestion: CarFront,
  accident: TriangleAlert,
  weather: CloudRain,
  roadworks: Construction,
  other: CircleAlert,
};

export function DelayTypeBadge({
  delayType,
  count,
}: {
  delayType: DelayType;
  count?: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      tone={delayType === 'accident' ? 'danger' : 'neutral'}
      icon={DELAY_TYPE_ICONS[delayType]}
    >
      {t(`common.delayTypes.${delayType}`)} {count}
    </Badge>
  );
}

/** Shows the delay that commuters see: none once the status is stale. */
export function DelayBadge({
  status,
  now,
}: {
  status: SegmentStatus | undefined;
  now: Date;
}): ReactNode {
  const { t } = useTranslation();
  if (!status || isStatusStale(status, now)) return <Badge>{t('common.noCurrentData')}</Badge>;
  return (
    <Badge tone={getDelayTone(status.delayMin)}>
      <strong className="text-[13px]">{t('common.minutes', { minutes: status.delayMin })}</strong>
    </Badge>
  );
}
