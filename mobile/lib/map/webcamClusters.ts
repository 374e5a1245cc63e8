import { calculateBounds, type Bounds } from '@staulotse/core/geometry';
import type { Coordinate } from '@staulotse/core/schemas/common';
import type { Webcam } from '@staulotse/core/schemas/webcam';
import Supercluster from 'supercluster';
import type { MapViewport } from '../services/trafficMap';
import { calculateMetersPerPoint, WORLD_WIDTH_AT_ZOOM_0 } from './zoom';

const CLUSTER_RADIUS_POINTS = 48;
/** Cameras that still share a cluster at this zoom, within about 75 m, are never separated. */
const MAX_CLUSTER_ZOOM = 16;
const EXPANSION_MARGIN_POINTS = 24;

export type WebcamIndex = Supercluster<{ webcam: Webcam }, object>;

export interface WebcamCluster {
  coordinate: Coordinate;
  webcams: Webcam[];
  /** The bounds in which the cluster splits; null if it never does. */
  expansionBounds: Bounds | null;
}

export function createWebcamIndex(webcams: readonly Webcam[]): WebcamIndex {
  const index: WebcamIndex = new Supercluster({
    radius: CLUSTER_RADIUS_POINTS,
    extent: WORLD_WIDTH_AT_ZOOM_0,
    maxZoom: MAX_CLUSTER_ZOOM,
  });
  return index.load(
    webcams.map((webcam) => ({
      type: 'Feature',
      properties: { webcam },
      geometry: { type: 'Point', coordinates: [webcam.lng, webcam.lat] },
    })),
  );
}

/** Returns the clusters in `viewport`, merged further until there are at most `maxCount`. */
export function findWebcamClusters(
  index: WebcamIndex,
  viewport: MapViewport,
  maxCount: number,
): WebcamCluster[] {
  const { west, south, east, north } = viewport.bounds;
  const zoom = Math.min(Math.round(viewport.zoom), MAX_CLUSTER_ZOOM);
  const features = index.getClusters([west, south, east, north], zoom);
  if (features.length > maxCount && zoom > 0) {
    return findWebcamClusters(index, { ...viewport, zoom: zoom - 1 }, maxCount);
  }

  return features.map(({ geometry, properties }) => {
    const [lng, lat] = geometry.coordinates;
    const coordinate = { lat, lng };
    if ('webcam' in properties)
      return { coordinate, webcams: [properties.webcam], expansionBounds: null };
    const webcams = index
      .getLeaves(properties.cluster_id, Infinity)
      .map((leaf) => leaf.properties.webcam);
    const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
    const marginM = EXPANSION_MARGIN_POINTS * calculateMetersPerPoint(expansionZoom);
    const expansionBounds =
      expansionZoom > MAX_CLUSTER_ZOOM ? null : calculateBounds(webcams, marginM);
    return { coordinate, webcams, expansionBounds };
  });
}
