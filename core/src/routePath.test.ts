import {
  buildMotorwaySegments,
  buildSegment,
  DORNACH,
  HAFENSTRASSE,
  TREFFLING,
  VOEST,
} from '@staulotse/dev/testing/builders';
import { expect, it } from 'vitest';
import { interpolatePath } from './geometry';
import { buildRouteLegs, buildRoutePath } from './routePath';

const [firstSection, , thirdSection] = buildMotorwaySegments();

it('joins sections that do not touch with a connector', () => {
  const legs = buildRouteLegs({
    start: TREFFLING,
    end: VOEST,
    segments: [firstSection, thirdSection],
  });

  expect(legs).toEqual([
    { kind: 'section', path: [TREFFLING, DORNACH] },
    { kind: 'connector', path: [DORNACH, HAFENSTRASSE] },
    { kind: 'section', path: [HAFENSTRASSE, VOEST] },
  ]);
});

it('adds no vertex for a hotspot on a selected section', () => {
  const hotspot = buildSegment({ path: [interpolatePath([TREFFLING, DORNACH], 1000)] });

  const path = buildRoutePath({
    start: TREFFLING,
    end: DORNACH,
    segments: [firstSection, hotspot],
  });

  expect(path).toEqual([TREFFLING, DORNACH]);
});

it('passes through a hotspot off the selected sections', () => {
  const segments = [buildSegment({ path: [DORNACH] })];

  expect(buildRoutePath({ start: TREFFLING, end: VOEST, segments })).toEqual([
    TREFFLING,
    DORNACH,
    VOEST,
  ]);
});

it('enters a section without an opposite at its nearer end', () => {
  const segments = [buildSegment({ path: [TREFFLING, DORNACH] })];

  expect(buildRoutePath({ start: VOEST, end: TREFFLING, segments })).toEqual([
    VOEST,
    DORNACH,
    TREFFLING,
  ]);
});
