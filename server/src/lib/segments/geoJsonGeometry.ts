import { calculatePathLengthM, isInsideBounds, type Bounds } from '@staulotse/core/geometry';
import type { Coordinate } from '@staulotse/core/schemas/common';
import type { SegmentKind } from '@staulotse/core/schemas/segment';
import * as z from 'zod';
import { parseInput } from '../validation';
import { ImportError, parseWithReason } from './importError';

// Wider than the region, so that a feeder road may begin outside it.
const AUSTRIA_BOUNDS: Bounds = { south: 46.3, west: 9.4, north: 49.1, east: 17.2 };

const degreesSchema = z.number('must be a number');
// Values after longitude and latitude, such as elevation, are ignored.
const positionSchema = z
  .tuple([degreesSchema, degreesSchema], z.unknown(), 'must be [longitude, latitude]')
  .transform(([lng, lat]): Coordinate => ({ lat, lng }));
const lineSchema = z.array(positionSchema, 'must have at least 2 positions').min(2);
const SINGLE_PART_MESSAGE = 'must have exactly one part; merge the parts or split the feature';

const geometrySchema = z.discriminatedUnion(
  'type',
  [
    z.object({ type: z.literal('Point'), coordinates: positionSchema }),
    z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
    z.object({
      type: z.literal('MultiPoint'),
      coordinates: z.array(positionSchema).length(1, SINGLE_PART_MESSAGE),
    }),
    z.object({
      type: z.literal('MultiLineString'),
      coordinates: z.array(lineSchema).length(1, SINGLE_PART_MESSAGE),
    }),
  ],
  'must be a Point or a LineString',
);

const OUTLIER_MESSAGES = {
  projected_coordinates: 'coordinates are projected; export the layer in WGS 84 (EPSG:4326)',
  swapped_coordinates:
    'latitude and longitude are swapped; GeoJSON positions are [longitude, latitude]',
  outside_austria: 'coordinates are outside Austria',
};

function classifyOutlier({ lat, lng }: Coordinate): keyof typeof OUTLIER_MESSAGES {
  if (Math.abs(lat) > 180 || Math.abs(lng) > 180) return 'projected_coordinates';
  const isSwapped = isInsideBounds({ lat: lng, lng: lat }, AUSTRIA_BOUNDS);
  return isSwapped ? 'swapped_coordinates' : 'outside_austria';
}

export function getSegmentKind(path: readonly Coordinate[]): SegmentKind {
  return path.length === 1 ? 'hotspot' : 'section';
}

export function assertPlausiblePath(path: readonly Coordinate[]): void {
  const outlier = path.find((coordinate) => !isInsideBounds(coordinate, AUSTRIA_BOUNDS));
  if (outlier) {
    const reason = classifyOutlier(outlier);
    const message = `${OUTLIER_MESSAGES[reason]}, got [${outlier.lng}, ${outlier.lat}]`;
    throw new ImportError(message, { reason });
  }
  if (path.length > 1 && calculatePathLengthM(path) === 0) {
    throw new ImportError('coordinates must have at least 2 distinct positions', {
      reason: 'invalid_geometry',
    });
  }
}

/** Returns the path of a GeoJSON geometry: one coordinate for a point, several for a line. */
export function parseGeometry(geometry: unknown): Coordinate[] {
  const { coordinates } = parseWithReason('invalid_geometry', () =>
    parseInput(geometrySchema, geometry, 'geometry'),
  );
  const path = [coordinates].flat(2);
  assertPlausiblePath(path);
  return path;
}
