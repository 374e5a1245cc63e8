import { CITY_BOUNDS, REGION_BOUNDS } from '@staulotse/core/region';
import { anchorCamera, fitCamera, getViewport } from '@staulotse/dev/fakes/map/camera';
import { buildWebcam, VOEST } from '@staulotse/dev/testing/builders';
import { scatterCoordinates } from '@/test/scatterCoordinates';
import { selectVisibleMarkers } from './markerLimit';
import { createWebcamIndex } from './webcamClusters';

const SMALL_PHONE = { width: 320, height: 512 };
const TABLET = { width: 1024, height: 1366 };
const ZOOM_LEVELS = Array.from({ length: 25 }, (_, index) => 7 + index / 2);

const webcamIndex = createWebcamIndex(
  scatterCoordinates(2000, REGION_BOUNDS).map((coordinate, index) =>
    buildWebcam({ id: `webcam-${index}`, ...coordinate }),
  ),
);
const hotspotMarkers = scatterCoordinates(300, CITY_BOUNDS).map((coordinate) => ({
  coordinate,
  zIndex: 1,
}));

function createViewport(size, zoom) {
  return getViewport(anchorCamera(VOEST, { x: size.width / 2, y: size.height / 2 }, zoom), size);
}

it.each([SMALL_PHONE, TABLET])(
  'selects at most 100 markers of 2,000 cameras and 300 hotspots at any zoom on %j',
  (size) => {
    const markerCounts = ZOOM_LEVELS.map((zoom) => {
      const { markers, clusters } = selectVisibleMarkers(
        hotspotMarkers,
        webcamIndex,
        createViewport(size, zoom),
      );
      return markers.length + clusters.length;
    });

    expect(Math.max(...markerCounts)).toBeLessThanOrEqual(100);
  },
);

it('merges cameras to meet the limit and drops none', () => {
  const { clusters } = selectVisibleMarkers(hotspotMarkers, webcamIndex, {
    bounds: REGION_BOUNDS,
    zoom: 14,
  });

  expect(clusters.flatMap(({ webcams }) => webcams)).toHaveLength(2000);
});

it('keeps an incident when hotspots exceed the limit', () => {
  const incidentMarker = { coordinate: VOEST, zIndex: 5 };

  const { markers } = selectVisibleMarkers(
    [...hotspotMarkers, incidentMarker],
    webcamIndex,
    createViewport(TABLET, 10),
  );

  expect(markers).toContain(incidentMarker);
});

it.each([8, 10, 12, 14])('splits each cluster of zoom %i in its expansion bounds', (zoom) => {
  const findClusters = (viewport) => selectVisibleMarkers([], webcamIndex, viewport).clusters;
  const insets = { top: 72, right: 0, bottom: 0, left: 0 };
  const expandableClusters = findClusters(createViewport(TABLET, zoom)).filter(
    ({ expansionBounds }) => expansionBounds,
  );

  const unsplitClusters = expandableClusters.filter(({ webcams, expansionBounds }) =>
    findClusters(getViewport(fitCamera(expansionBounds, SMALL_PHONE, insets), SMALL_PHONE)).some(
      (cluster) => webcams.every((webcam) => cluster.webcams.includes(webcam)),
    ),
  );

  expect(expandableClusters.length).toBeGreaterThan(0);
  expect(unsplitClusters).toHaveLength(0);
});
