import { MINUTE_MS, SECOND_MS } from '@staulotse/core/duration';
import { createSegmentLocator } from '@staulotse/core/nearestSegment';
import type { ReportLocation } from '@staulotse/core/schemas/report';
import { formatSegmentName } from '@staulotse/core/segmentName';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { POLLING_INTERVALS_MS } from '@/constants/polling';
import { convertFixToLocation } from '../reports/localReport';
import { useFeedRows } from './useFeed';
import { useNow } from './useNow';
import { useServices } from './useRuntime';

const FIX_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_FIX_AGE_MS = MINUTE_MS;
// With the approximate-location permission, the nearest segment would be arbitrary.
const MAX_LABELLED_ACCURACY_M = 500;

export type LocationFormatter = (location: ReportLocation) => string | null;

/**
 * Polls the location while the screen is visible, which also keeps a fix cached for the tap.
 * Returns undefined until the receiver responds, and null if it has no fix.
 */
export function useCurrentLocation(): ReportLocation | null | undefined {
  const { locationService } = useServices();
  const { data: location, dataUpdatedAt } = useQuery({
    queryKey: ['report-location'],
    queryFn: () => locationService.getCurrentFix(FIX_TIMEOUT_MS).then(convertFixToLocation),
    enabled: useIsFocused(),
    refetchInterval: POLLING_INTERVALS_MS.reportLocation,
    networkMode: 'always',
  });
  return useNow().getTime() - dataUpdatedAt < MAX_FIX_AGE_MS ? location : undefined;
}

/** Returns a function that formats "Near A7 Hafenstraße – Voest", or null if no segment is near. */
export function useLocationFormatter(): LocationFormatter {
  const { t } = useTranslation();
  const segments = useFeedRows('segments');
  return useMemo(() => {
    const locateSegment = createSegmentLocator(segments);
    return (location) => {
      const segment = locateSegment(location, location.headingDeg);
      if (!segment || (location.accuracyM ?? 0) > MAX_LABELLED_ACCURACY_M) return null;
      return t('report.location.near', { name: formatSegmentName(segment) });
    };
  }, [segments, t]);
}
