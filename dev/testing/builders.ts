import { MINUTE_MS } from '@staulotse/core/duration';
import { encodePath } from '@staulotse/core/geometry';
import type { Coordinate } from '@staulotse/core/schemas/common';
import type { HazardSpot } from '@staulotse/core/schemas/hazard';
import type { DepartureSlot, LocalRoute } from '@staulotse/core/schemas/route';
import type { Segment } from '@staulotse/core/schemas/segment';
import type { SpeedCheck } from '@staulotse/core/schemas/speedCheck';
import type { SegmentStatus } from '@staulotse/core/schemas/status';
import type { Webcam } from '@staulotse/core/schemas/webcam';

export const TREFFLING: Coordinate = { lat: 48.3343, lng: 14.368 };
export const DORNACH: Coordinate = { lat: 48.3271, lng: 14.319 };
export const HAFENSTRASSE: Coordinate = { lat: 48.3172, lng: 14.3028 };
export const VOEST: Coordinate = { lat: 48.2868, lng: 14.3175 };

/** Returns the ISO 8601 instant `offsetMinutes` after `origin`. */
export function buildInstant(offsetMinutes: number, origin = new Date()): string {
  return new Date(origin.getTime() + offsetMinutes * MINUTE_MS).toISOString();
}

export function buildSegment(overrides: Partial<Segment> & { path?: Coordinate[] } = {}): Segment {
  const { path = [TREFFLING, DORNACH], ...fields } = overrides;
  return {
    id: 'treffling-dornach',
    kind: path.length === 1 ? 'hotspot' : 'section',
    name: 'Treffling – Dornach',
    geometry: encodePath(path),
    hazard: false,
    road: 'A7',
    direction: null,
    oppositeSegmentId: null,
    active: true,
    ...fields,
  };
}

/** Three sections of the A7 toward Linz (`south-1` to `south-3`), then their opposites (`north-N`). */
export function buildMotorwaySegments(): Segment[] {
  const junctions = [TREFFLING, DORNACH, HAFENSTRASSE, VOEST];
  const junctionNames = ['Treffling', 'Dornach', 'Hafenstraße', 'Voest'];
  const buildSection = (fromIndex: number, toIndex: number): Segment => {
    const isSouthbound = fromIndex < toIndex;
    const sectionNumber = Math.max(fromIndex, toIndex);
    return buildSegment({
      id: `${isSouthbound ? 'south' : 'north'}-${sectionNumber}`,
      oppositeSegmentId: `${isSouthbound ? 'north' : 'south'}-${sectionNumber}`,
      name: `${junctionNames[fromIndex]} – ${junctionNames[toIndex]}`,
      direction: isSouthbound ? 'Knoten Linz' : 'Freistadt',
      path: [junctions[fromIndex], junctions[toIndex]],
    });
  };
  return [
    ...[0, 1, 2].map((index) => buildSection(index, index + 1)),
    ...[0, 1, 2].map((index) => buildSection(index + 1, index)),
  ];
}

export function buildStatus(overrides: Partial<SegmentStatus> = {}): SegmentStatus {
  return {
    segmentId: 'south-1',
    delayMin: 0,
    delayType: null,
    updatedAt: buildInstant(0),
    ...overrides,
  };
}

export function buildSlot(overrides: Partial<DepartureSlot> = {}): DepartureSlot {
  return {
    id: 'morning:1',
    weekday: 1,
    time: '07:15',
    active: true,
    trip: 'outbound',
    ...overrides,
  };
}

/** A route over the first two sections of `buildMotorwaySegments`. */
export function buildRoute(overrides: Partial<LocalRoute> = {}): LocalRoute {
  return {
    name: 'To work',
    start: TREFFLING,
    end: HAFENSTRASSE,
    segmentIds: ['south-1', 'south-2'],
    slots: [buildSlot()],
    ...overrides,
  };
}

export function buildSpeedCheck(overrides: Partial<SpeedCheck> = {}): SpeedCheck {
  return {
    id: 'speed-check-1',
    ...DORNACH,
    roadName: 'A7 Dornach',
    validFrom: buildInstant(-60),
    validTo: buildInstant(60),
    ...overrides,
  };
}

export function buildHazardSpot(overrides: Partial<HazardSpot> = {}): HazardSpot {
  return {
    id: 'hazard-1',
    lat: 48.28,
    lng: 14.3,
    description: 'Tunnel Niedernhart',
    radiusM: 100,
    bearingDeg: null,
    ...overrides,
  };
}

export function buildWebcam(overrides: Partial<Webcam> = {}): Webcam {
  const id = overrides.id ?? 'webcam-1';
  return {
    id,
    name: 'A7 Dornach',
    source: 'motorway',
    ...DORNACH,
    imageUrl: `/api/webcams/${id}/image`,
    imageTakenAt: buildInstant(0),
    active: true,
    ...overrides,
  };
}
