import { decodePath } from '@staulotse/core/geometry';
import type { Segment } from '@staulotse/core/schemas/segment';

function convertToFeature({ geometry, ...properties }: Segment): object {
  const positions = decodePath(geometry).map(({ lat, lng }) => [lng, lat]);
  return {
    type: 'Feature',
    properties,
    geometry:
      positions.length === 1
        ? { type: 'Point', coordinates: positions[0] }
        : { type: 'LineString', coordinates: positions },
  };
}

/** Returns GeoJSON that `importSegments` reads back unchanged, with one feature per line. */
export function exportSegments(segments: readonly Segment[]): string {
  const featureLines = segments.map((segment) => JSON.stringify(convertToFeature(segment)));
  return `{"type":"FeatureCollection","features":[\n${featureLines.join(',\n')}\n]}\n`;
}
