import { encodePath } from '@staulotse/core/geometry';
import type { Segment } from '@staulotse/core/schemas/segment';
import { deriveSegmentId } from '@server/lib/segments/segmentId';
import { DEMO_HOTSPOTS, DEMO_ROADS, type DemoRoad, type Waypoint } from './demoRoads';

function createSegment(fields: Omit<Segment, 'id' | 'oppositeSegmentId' | 'active'>): Segment {
  return { ...fields, id: deriveSegmentId(fields), oppositeSegmentId: null, active: true };
}

function createSection(demoRoad: DemoRoad, waypoints: Waypoint[], direction: string): Segment {
  const junctionNames = waypoints.flatMap(([, , junctionName]) => junctionName ?? []);
  return createSegment({
    kind: 'section',
    name: demoRoad.sectionName ?? junctionNames.join(' – '),
    road: demoRoad.road,
    direction,
    geometry: encodePath(waypoints.map(([lat, lng]) => ({ lat, lng }))),
    hazard: false,
  });
}

function createRoadSections(demoRoad: DemoRoad): Segment[] {
  const { waypoints, directions } = demoRoad;
  const junctionIndexes = waypoints.flatMap(([, , name], index) => (name ? index : []));
  return junctionIndexes.slice(1).flatMap((endIndex, sectionIndex) => {
    const sectionWaypoints = waypoints.slice(junctionIndexes[sectionIndex], endIndex + 1);
    const forward = createSection(demoRoad, sectionWaypoints, directions[0]);
    const backward = createSection(demoRoad, sectionWaypoints.toReversed(), directions[1]);
    return [
      { ...forward, oppositeSegmentId: backward.id },
      { ...backward, oppositeSegmentId: forward.id },
    ];
  });
}

export function createDemoSegments(): Segment[] {
  const hotspots = DEMO_HOTSPOTS.map(({ lat, lng, ...fields }) =>
    createSegment({
      ...fields,
      kind: 'hotspot',
      direction: null,
      geometry: encodePath([{ lat, lng }]),
    }),
  );
  return [...DEMO_ROADS.flatMap(createRoadSections), ...hotspots];
}
