import { calculateDistanceM, moveCoordinate } from '@staulotse/core/geometry';
import { CITY_BOUNDS } from '@staulotse/core/region';
import { buildSegment, buildWebcam, DORNACH } from '@staulotse/dev/testing/builders';
import { screen } from 'expo-router/testing-library';
import { getMapProps, NOW, renderMap } from '../mapScreen';
import { buildWebcams, listShownImages } from '../mockWebcamApi';
import { openTab, pressControl } from '../renderApp';
import { scatterCoordinates } from '../scatterCoordinates';

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('webcam pins', () => {
  it('acceptance check 4: a webcam starred from the map appears in the Home carousel', async () => {
    await renderMap({ webcams: [buildWebcam()] });

    await pressControl('Webcam: A7 Dornach');
    await pressControl('Add to favourites');
    await pressControl('Done');
    await openTab('Home');

    expect(screen.getByRole('button', { name: 'A7 Dornach' })).toBeOnTheScreen();
    expect(listShownImages()).toEqual(['frame A']);
  });

  it('has no pin for an inactive camera', async () => {
    await renderMap({ webcams: [buildWebcam({ active: false })] });

    expect(screen.queryByLabelText('Webcam: A7 Dornach')).toBeNull();
  });

  it('draws a camera beside an incident at the same coordinate', async () => {
    await renderMap({
      webcams: [buildWebcam(DORNACH)],
      segments: [buildSegment({ id: 'south-1', path: [DORNACH] })],
    });

    const [incident, webcam] = getMapProps().markers;
    expect(calculateDistanceM(incident.coordinate, webcam.coordinate)).toBeGreaterThan(500);
  });

  it('zooms in on a tapped cluster until it splits', async () => {
    const neighbour = buildWebcam({ id: 'neighbour', ...moveCoordinate(DORNACH, 300, 90) });
    await renderMap({ webcams: [buildWebcam(), neighbour] });

    await pressControl('2 webcams');

    expect(screen.getAllByLabelText('Webcam: A7 Dornach')).toHaveLength(2);
  });

  it('offers a chooser for cameras at one coordinate', async () => {
    await renderMap({ webcams: buildWebcams(3) });

    await pressControl('3 webcams');
    await pressControl('Camera 3');

    expect(screen.getByRole('heading', { name: 'Camera 3' })).toBeOnTheScreen();
  });

  it('mounts at most 100 markers with 2,000 cameras while zooming in', async () => {
    const webcams = scatterCoordinates(2000, CITY_BOUNDS).map((coordinate, index) =>
      buildWebcam({ ...coordinate, id: String(index) }),
    );
    await renderMap({ webcams });

    const markerCounts = [];
    for (let zoomStep = 0; zoomStep < 8; zoomStep++) {
      markerCounts.push(screen.queryAllByTestId('map-marker').length);
      await pressControl('Zoom in');
    }

    expect(markerCounts[0]).toBeGreaterThan(0);
    expect(Math.max(...markerCounts)).toBeLessThanOrEqual(100);
  });
});
