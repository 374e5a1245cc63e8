import type { Bounds } from './geometry';

/** The Linz central region. */
export const REGION_BOUNDS: Bounds = { south: 48.1, west: 13.95, north: 48.45, east: 14.6 };

/** Linz with its approach roads: what a map shows first. */
export const CITY_BOUNDS: Bounds = { south: 48.22, west: 14.2, north: 48.35, east: 14.39 };
