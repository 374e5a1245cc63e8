export const WORLD_WIDTH_AT_ZOOM_0 = 256;
const METERS_PER_LONGITUDE_DEGREE_IN_LINZ = 74_100;

/** The zoom level at which a phone shows most of the region. */
export const OVERVIEW_ZOOM = 10;
/** Points between the focused bounds and the edge of the map. */
export const FOCUS_MARGIN = 24;

export function calculateZoom(longitudeSpanDeg: number, width: number): number {
  return Math.log2((360 * width) / (longitudeSpanDeg * WORLD_WIDTH_AT_ZOOM_0));
}

export function calculateLongitudeDegPerPoint(zoom: number): number {
  return 360 / (WORLD_WIDTH_AT_ZOOM_0 * 2 ** zoom);
}

export function calculateMetersPerPoint(zoom: number): number {
  return calculateLongitudeDegPerPoint(zoom) * METERS_PER_LONGITUDE_DEGREE_IN_LINZ;
}
