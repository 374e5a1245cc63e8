import { buildHazardSpot, buildSegment } from '@staulotse/dev/testing/builders';
import { buildApproachFix, buildFollowingHazardSpot } from '@staulotse/dev/testing/fixes';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { collectDriveHazards } from './driveHazards';
import { advanceDrive, INITIAL_DRIVE_STATE } from './driveTracker';

const HAZARD = buildHazardSpot({ lat: 48.28, lng: 14.3, radiusM: 100 });
const CONDITIONS = { hazards: [HAZARD], hazardDistanceM: 500, canWarn: true };

function buildFixes(distancesM, overrides) {
  return distancesM.map((distanceM) => buildApproachFix(distanceM, overrides));
}

function listWarningDistancesM(fixes, conditions) {
  let state = INITIAL_DRIVE_STATE;
  return fixes.flatMap((fix) => {
    const step = advanceDrive(state, fix, { ...CONDITIONS, ...conditions });
    state = step.state;
    return step.warnings.map(({ distanceM }) => Math.round(distanceM));
  });
}

function startDriveAt(distanceM, conditions) {
  return advanceDrive(INITIAL_DRIVE_STATE, buildApproachFix(distanceM), {
    ...CONDITIONS,
    ...conditions,
  });
}

describe('a warning', () => {
  it.each([300, 500, 1000])('is due once, at the first fix below %i m', (hazardDistanceM) => {
    const fixes = buildFixes([hazardDistanceM + 1, hazardDistanceM - 1, 200, 50, -50]);

    expect(listWarningDistancesM(fixes, { hazardDistanceM })).toEqual([hazardDistanceM - 1]);
  });

  it('is due once while creeping around the warning distance', () => {
    const creepingFixes = buildFixes([505, 498, 503, 497, 499], {
      speedMps: 0.5,
      headingDeg: null,
    });

    expect(listWarningDistancesM([buildApproachFix(600), ...creepingFixes])).toEqual([498]);
  });

  it('is not due for a fix worse than 50 m', () => {
    expect(listWarningDistancesM(buildFixes([400], { accuracyM: 51 }))).toEqual([]);
  });

  it('is due for each of several hazards, nearest first', () => {
    const hazards = [buildFollowingHazardSpot(60), HAZARD];

    expect(listWarningDistancesM(buildFixes([400]), { hazards })).toEqual([400, 460]);
  });

  it('is postponed while canWarn is false', () => {
    const { state } = startDriveAt(480, { canWarn: false });

    expect(advanceDrive(state, buildApproachFix(380), CONDITIONS).warnings).toHaveLength(1);
  });

  it('never repeats within 2 km of the hazard, whatever the fixes are', () => {
    const fixArbitrary = fc
      .record({
        distanceM: fc.integer({ min: -1990, max: 1990 }),
        speedMps: fc.nat(40),
        headingDeg: fc.nat(359),
      })
      .map(({ distanceM, ...overrides }) => buildApproachFix(distanceM, overrides));

    fc.assert(
      fc.property(fc.array(fixArbitrary, { size: 'medium' }), (fixes) => {
        expect(listWarningDistancesM([buildApproachFix(480), ...fixes])).toEqual([480]);
      }),
    );
  });
});

describe('a hazard that applies northbound only', () => {
  const hazards = [{ ...HAZARD, bearingDeg: 0 }];

  it('is silent when driving south from 48.2860', () => {
    const fixes = [48.286, 48.284, 48.282, 48.28, 48.278].map((lat) =>
      buildApproachFix(0, { lat, headingDeg: 180 }),
    );

    expect(listWarningDistancesM(fixes, { hazards })).toEqual([]);
  });

  it('warns once when driving north', () => {
    expect(listWarningDistancesM(buildFixes([660, 440, 220, 0, -220]), { hazards })).toEqual([440]);
  });

  it('is silent on a crossing road', () => {
    const fix = buildApproachFix(0, { lng: 14.296, headingDeg: 90 });

    expect(listWarningDistancesM([fix], { hazards })).toEqual([]);
  });
});

describe('a hazardous section of 5 km northbound', () => {
  function buildSectionConditions(oppositeSegmentId = 'southbound') {
    const path = buildFixes([0, -5000]);
    const segments = [buildSegment({ hazard: true, path, oppositeSegmentId })];
    return { hazards: collectDriveHazards({ segments }, new Date()) };
  }

  it('warns a driver who joins it after its start, at once', () => {
    expect(listWarningDistancesM(buildFixes([-900, -950]), buildSectionConditions())).toEqual([0]);
  });

  it('warns once over its whole length', () => {
    const fixes = buildFixes([400, -100, -2100, -2200, -2300, -2400, -5100]);

    expect(listWarningDistancesM(fixes, buildSectionConditions())).toEqual([400]);
  });

  it.each([
    ['in the opposite direction', buildApproachFix(-900, { headingDeg: 180 })],
    ['on a crossing road', buildApproachFix(-900, { headingDeg: 90 })],
    ['on a parallel road 75 m away', buildApproachFix(-900, { lng: 14.301 })],
    ['for a driver who joins the road at its end', buildApproachFix(-4990)],
  ])('is silent %s', (_, fix) => {
    expect(listWarningDistancesM([fix], buildSectionConditions())).toEqual([]);
  });

  it('warns a driver who joins it southbound if it has no opposite', () => {
    const fixes = buildFixes([-900], { headingDeg: 180 });

    expect(listWarningDistancesM(fixes, buildSectionConditions(null))).toEqual([0]);
  });

  it('is displayed while the car is on it', () => {
    expect(startDriveAt(-3000, buildSectionConditions()).displayedApproach.phase).toBe('onSection');
  });

  it('does not hide a near hazard', () => {
    const hazards = [...buildSectionConditions().hazards, buildFollowingHazardSpot(3400)];

    expect(startDriveAt(-3000, { hazards }).displayedApproach.hazard.id).toBe('hazard-at-3400');
  });
});

describe('the heading', () => {
  it.each([
    [44, [400]],
    [316, [400]],
    [46, []],
    [180, []],
  ])('%i° gives the warnings %j for a hazard due north', (headingDeg, expected) => {
    expect(listWarningDistancesM(buildFixes([400], { headingDeg }))).toEqual(expected);
  });

  it('is not taken from a standing Android phone, which reports north', () => {
    expect(listWarningDistancesM(buildFixes([400, 390, 405], { speedMps: 0 }))).toEqual([]);
  });

  it('is kept when the position of a standing car jumps', () => {
    const fixes = [
      buildApproachFix(400, { headingDeg: 180 }),
      buildApproachFix(320, { speedMps: 0 }),
    ];

    expect(listWarningDistancesM(fixes)).toEqual([]);
  });

  it.each([25, 1, null])('is derived from positions if no fix has one, at %s m/s', (speedMps) => {
    const fixes = buildFixes([520, 490, 460], { speedMps, headingDeg: null });

    expect(listWarningDistancesM(fixes)).toEqual([460]);
  });
});

describe('a warned hazard', () => {
  it('does not re-arm after one fix 5 km away', () => {
    expect(listWarningDistancesM(buildFixes([480, 5000, 300]))).toEqual([480]);
  });

  it('does not re-arm after three distant fixes that are not consecutive', () => {
    expect(listWarningDistancesM(buildFixes([480, 5000, 5000, 400, 5000, 300]))).toEqual([480]);
  });

  it('re-arms after three consecutive fixes more than 2 km away', () => {
    expect(listWarningDistancesM(buildFixes([480, -2010, -2020, -2030, 300]))).toEqual([480, 300]);
  });
});

describe('the displayed hazard', () => {
  it.each([
    [5100, undefined],
    [1200, 'distant'],
    [420, 'near'],
    [-90, 'inside'],
    [-110, undefined],
  ])('at %i m has the phase %s', (distanceM, expectedPhase) => {
    expect(startDriveAt(distanceM).displayedApproach?.phase).toBe(expectedPhase);
  });

  it('is the nearest one ahead', () => {
    const hazards = [900, -300, 600].map(buildFollowingHazardSpot);

    expect(startDriveAt(0, { hazards }).displayedApproach.hazard.id).toBe('hazard-at-600');
  });

  it('is a near one rather than one whose centre has been passed', () => {
    const hazards = [HAZARD, buildFollowingHazardSpot(400)];

    expect(startDriveAt(-50, { hazards }).displayedApproach.hazard.id).toBe('hazard-at-400');
  });
});
