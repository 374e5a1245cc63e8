import { hasIncident, rankDelayedSegments } from '@staulotse/core/delay';
import { collectDriveHazards } from '@staulotse/core/driveHazards';
import { isSpeedCheckValidForDeparture } from '@staulotse/core/speedChecks';
import { useMemo } from 'react';
import type { MapContent } from '../map/mapContent';
import { useActiveWebcams } from './useActiveWebcams';
import { useFeedRows } from './useFeed';
import { useFreshStatuses } from './useFreshStatuses';
import { useNow } from './useNow';
import { useActiveSegments } from './useSegments';

export function useMapContent(): MapContent {
  const now = useNow();
  const segments = useActiveSegments();
  const freshStatuses = useFreshStatuses();
  const delays = useMemo(() => {
    const incidentsWithoutDelay = segments.flatMap((segment) => {
      const status = freshStatuses.get(segment.id);
      return status?.delayMin === 0 && hasIncident(status) ? { segment, status } : [];
    });
    return [...rankDelayedSegments(segments, freshStatuses), ...incidentsWithoutDelay];
  }, [segments, freshStatuses]);

  return {
    webcams: useActiveWebcams(),
    delays,
    speedChecks: useFeedRows('speedchecks').filter((speedCheck) =>
      isSpeedCheckValidForDeparture(speedCheck, now),
    ),
    hazards: collectDriveHazards({ hazardSpots: useFeedRows('hazards'), segments }, now),
  };
}
