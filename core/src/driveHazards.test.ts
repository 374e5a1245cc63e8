import { buildInstant, buildSegment, buildSpeedCheck } from '@staulotse/dev/testing/builders';
import { expect, it } from 'vitest';
import { collectDriveHazards } from './driveHazards';

const NOW = new Date('2027-03-01T06:00:00Z');
const SOUTH_END = { lat: 48.28, lng: 14.3 };
const NORTH_END = { lat: 48.3, lng: 14.3 };

function collectSegmentHazards(overrides) {
  const segment = buildSegment({ hazard: true, path: [SOUTH_END, NORTH_END], ...overrides });
  return collectDriveHazards({ segments: [segment] }, NOW);
}

it('applies a hazardous hotspot to every direction', () => {
  expect(collectSegmentHazards({ path: [SOUTH_END], name: 'Tunnel' })).toMatchObject([
    { ...SOUTH_END, description: 'Tunnel', bearingDeg: null },
  ]);
});

it('places a directional section at its entry', () => {
  expect(collectSegmentHazards({ oppositeSegmentId: 'opposite' })).toMatchObject([
    { ...SOUTH_END, bearingDeg: 0 },
  ]);
});

it('places a section without an opposite at both ends', () => {
  expect(collectSegmentHazards({ oppositeSegmentId: null })).toMatchObject([
    { ...SOUTH_END, bearingDeg: 0 },
    { ...NORTH_END, bearingDeg: 180 },
  ]);
});

it.each([{ hazard: false }, { active: false }])('omits a segment with %o', (overrides) => {
  expect(collectSegmentHazards(overrides)).toEqual([]);
});

it('includes only the speed checks that are valid now', () => {
  const buildValidity = (fromMinutes, toMinutes) => ({
    validFrom: buildInstant(fromMinutes, NOW),
    validTo: buildInstant(toMinutes, NOW),
  });
  const speedChecks = [
    buildSpeedCheck({ roadName: 'expired', ...buildValidity(-60, -1) }),
    buildSpeedCheck({ roadName: 'current', ...buildValidity(0, 1) }),
    buildSpeedCheck({ roadName: 'future', ...buildValidity(1, 60) }),
  ];

  expect(collectDriveHazards({ speedChecks }, NOW)).toMatchObject([
    { isSpeedCheck: true, description: 'current' },
  ]);
});
