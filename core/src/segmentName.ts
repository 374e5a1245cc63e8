import type { Segment } from './schemas/segment';

const MAX_ROAD_NUMBER_LENGTH = 5;

/** True for "A7" or "B127", which fit a road badge; false for a road's name. */
export function isRoadNumber(road: string | null): boolean {
  return road !== null && road.length <= MAX_ROAD_NUMBER_LENGTH;
}

/** Formats a segment's name with its road number, such as "A7 Hafenstraße – Voest". */
export function formatSegmentName({ road, name }: Segment): string {
  return isRoadNumber(road) ? `${road} ${name}` : name;
}

/** Formats a segment without words of any language: "A7 Hafenstraße – Voest → Knoten Linz". */
export function formatSegmentTitle({ road, name, direction }: Segment): string {
  return [road, name, direction && `→ ${direction}`].filter(Boolean).join(' ');
}
