import { calculateBounds, decodePath } from '@staulotse/core/geometry';
import { buildRouteLegs, buildRoutePath } from '@staulotse/core/routePath';
import type { TripPlan } from '@staulotse/core/trip';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFreshStatuses } from '@/lib/hooks/useFreshStatuses';
import { useServices } from '@/lib/hooks/useRuntime';
import { createConnectorLines, createEndpointMarkers } from '@/lib/map/routeShapes';
import { createStaticHotspotMarkers, createStaticSectionLines } from '@/lib/map/staticShapes';
import type { MapInsets } from '@/lib/services/trafficMap';

const BOUNDS_MARGIN_M = 100;

export const TripMap = memo(function TripMap({
  plan,
  insets,
}: {
  plan: TripPlan;
  insets: MapInsets;
}): ReactNode {
  const { t } = useTranslation();
  const { TrafficMap } = useServices();
  const freshStatuses = useFreshStatuses();
  const focusBounds = useMemo(() => calculateBounds(buildRoutePath(plan), BOUNDS_MARGIN_M), [plan]);
  if (!TrafficMap) return null;

  const displayedSegments = plan.segments.map((segment) => ({
    segment,
    path: decodePath(segment.geometry),
  }));
  const sectionLines = createStaticSectionLines(displayedSegments, freshStatuses);
  const hotspotMarkers = createStaticHotspotMarkers(displayedSegments, freshStatuses);
  return (
    <TrafficMap
      isStatic
      focusBounds={focusBounds}
      insets={insets}
      lines={[...createConnectorLines(buildRouteLegs(plan)), ...sectionLines]}
      markers={[...hotspotMarkers, ...createEndpointMarkers(plan, t)]}
    />
  );
});
