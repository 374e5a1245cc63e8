import type { Segment } from '@staulotse/core/schemas/segment';
import { formatSegmentName, isRoadNumber } from '@staulotse/core/segmentName';
import type { TFunction } from 'i18next';

/** Formats what the name and the road badge leave out, such as "Towards Knoten Linz". */
export function formatSegmentDetails({ kind, road, direction }: Segment, t: TFunction): string {
  return [
    kind === 'hotspot' && t('common.hotspot'),
    !isRoadNumber(road) && road,
    direction && t('common.direction', { direction }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Formats a segment in full, such as "A7 Hafenstraße – Voest, Towards Knoten Linz". */
export function formatSegmentLabel(segment: Segment, t: TFunction): string {
  return [formatSegmentName(segment), formatSegmentDetails(segment, t)].filter(Boolean).join(', ');
}
