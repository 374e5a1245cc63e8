import type { Segment } from '@staulotse/core/schemas/segment';
import { isRoadNumber } from '@staulotse/core/segmentName';
import { MapPin, Route } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemLabel } from '../ui/ItemLabel';

export function RoadBadge({ segment }: { segment: Segment }): ReactNode {
  const Icon = segment.kind === 'hotspot' ? MapPin : Route;
  return (
    <span className="grid h-6 min-w-11 shrink-0 place-items-center rounded-md bg-road-sign px-1 text-xs font-bold text-white">
      {isRoadNumber(segment.road) ? segment.road : <Icon className="size-3.5" />}
    </span>
  );
}

export function SegmentLabel({ segment }: { segment: Segment }): ReactNode {
  const { t } = useTranslation();
  const details = [
    segment.kind === 'hotspot' && t('common.hotspot'),
    !isRoadNumber(segment.road) && segment.road,
    segment.direction && t('common.direction', { direction: segment.direction }),
  ];
  return (
    <ItemLabel
      badge={<RoadBadge segment={segment} />}
      title={segment.name}
      subtitle={details.filter(Boolean).join(' · ')}
    />
  );
}
