import type { TripPlan } from '@staulotse/core/trip';
import { findTripWebcams } from '@staulotse/core/tripWebcams';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedRows, useFeedState } from '@/lib/hooks/useFeed';
import { FeedBoundary } from '../FeedBoundary';
import { WebcamCarousel } from '../webcams/WebcamCarousel';
import { Widget } from './Widget';

export function TripWebcamsWidget({ plan }: { plan: TripPlan }): ReactNode {
  const { t } = useTranslation();
  const webcams = useFeedRows('webcams');
  const { freshness } = useFeedState('webcams');
  const webcamIds = useMemo(
    () => findTripWebcams(webcams, plan).map((webcam) => webcam.id),
    [webcams, plan],
  );
  if (freshness !== 'loading' && webcamIds.length === 0) return null;

  return (
    <Widget icon="videocam-outline" title={t('week.tripWebcams')} freshness={freshness}>
      <FeedBoundary feedName="webcams">
        {/* The key returns the carousel to its first page when the trip changes. */}
        <WebcamCarousel key={webcamIds[0]} webcamIds={webcamIds} />
      </FeedBoundary>
    </Widget>
  );
}
