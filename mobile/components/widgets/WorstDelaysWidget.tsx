import { rankDelayedSegments } from '@staulotse/core/delay';
import type { TripPlan } from '@staulotse/core/trip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedRows, useFeedState } from '@/lib/hooks/useFeed';
import { useFreshStatuses } from '@/lib/hooks/useFreshStatuses';
import { SegmentDelayRow } from '../SegmentDelayRow';
import { Widget } from './Widget';

const MAX_ROW_COUNT = 5;

/** Omits the segments of `plan`, which Home already lists. */
export function WorstDelaysWidget({ plan }: { plan: TripPlan }): ReactNode {
  const { t } = useTranslation();
  const { freshness } = useFeedState('statuses');
  const otherSegments = useFeedRows('segments').filter(({ id }) => !plan.segmentIds.includes(id));
  const delayedSegments = rankDelayedSegments(otherSegments, useFreshStatuses());
  if (delayedSegments.length === 0) return null;

  return (
    <Widget icon="pulse-outline" title={t('home.worstDelays')} freshness={freshness}>
      {delayedSegments.slice(0, MAX_ROW_COUNT).map(({ segment, status }) => (
        <SegmentDelayRow
          key={segment.id}
          segment={segment}
          delayMin={status.delayMin}
          delayType={status.delayType}
          showsDetails
        />
      ))}
    </Widget>
  );
}
