import { decodePath, encodePath } from '@staulotse/core/geometry';
import type { Segment } from '@staulotse/core/schemas/segment';

/** Encodes the points of all `segments` as one path, for a map's `focusGeometry`. */
export function mergeGeometries(segments: readonly Segment[]): string {
  return encodePath(segments.flatMap(({ geometry }) => decodePath(geometry)));
}
