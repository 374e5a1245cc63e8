import { calculateOffsetPath } from '@staulotse/core/offsetPath';
import type { Coordinate } from '@staulotse/core/schemas/common';
import type { Segment } from '@staulotse/core/schemas/segment';
import { calculateMetersPerPoint } from './zoom';

export const SECTION_LINE_WIDTH = 4;
export const HOTSPOT_PIN_SIZE = 14;
const DIRECTION_OFFSET_POINTS = 3;

export interface DisplayedSegment {
  segment: Segment;
  path: Coordinate[];
}

export function calculateDisplayPath(segment: Segment, zoom: number): Coordinate[] {
  return calculateOffsetPath(segment, DIRECTION_OFFSET_POINTS * calculateMetersPerPoint(zoom));
}
