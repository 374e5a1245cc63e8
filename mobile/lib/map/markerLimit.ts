import { isInsideBounds } from '@staulotse/core/geometry';
import type { MapMarker, MapViewport } from '../services/trafficMap';
import { findWebcamClusters, type WebcamCluster, type WebcamIndex } from './webcamClusters';

/** Each marker is a native view with its own bitmap. */
const MAX_MARKER_COUNT = 100;
const MAX_TRAFFIC_MARKER_COUNT = 60;
/** Covers the map behind the layer chips and the pins that straddle an edge. */
const VIEWPORT_MARGIN_RATIO = 0.2;

function extendViewport({ bounds: { south, west, north, east }, zoom }: MapViewport): MapViewport {
  const latitudeMargin = VIEWPORT_MARGIN_RATIO * (north - south);
  const longitudeMargin = VIEWPORT_MARGIN_RATIO * (east - west);
  return {
    zoom,
    bounds: {
      south: south - latitudeMargin,
      west: west - longitudeMargin,
      north: north + latitudeMargin,
      east: east + longitudeMargin,
    },
  };
}

/** Selects what to mount: the traffic markers with the highest zIndex, then webcam clusters. */
export function selectVisibleMarkers(
  trafficMarkers: readonly MapMarker[],
  webcamIndex: WebcamIndex,
  viewport: MapViewport,
): { markers: MapMarker[]; clusters: WebcamCluster[] } {
  const extendedViewport = extendViewport(viewport);
  const markers = trafficMarkers
    .filter(({ coordinate }) => isInsideBounds(coordinate, extendedViewport.bounds))
    .sort((left, right) => (right.zIndex ?? 0) - (left.zIndex ?? 0))
    .slice(0, MAX_TRAFFIC_MARKER_COUNT);
  const clusters = findWebcamClusters(
    webcamIndex,
    extendedViewport,
    MAX_MARKER_COUNT - markers.length,
  );
  return { markers, clusters };
}
