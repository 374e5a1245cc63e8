import { calculateDistanceM } from '@staulotse/core/geometry';
import { buildMotorwaySegments } from '@staulotse/dev/testing/builders';
import { calculateDisplayPath, SECTION_LINE_WIDTH } from './sectionPaths';
import { calculateMetersPerPoint } from './zoom';

it.each([9, 12, 16])('separates the directions of a shared line at zoom %i', (zoom) => {
  const [southboundPath, , , northboundPath] = buildMotorwaySegments().map((segment) =>
    calculateDisplayPath(segment, zoom),
  );

  const gapPoints =
    calculateDistanceM(southboundPath[0], northboundPath[1]) / calculateMetersPerPoint(zoom);

  expect(gapPoints).toBeGreaterThan(SECTION_LINE_WIDTH);
});
