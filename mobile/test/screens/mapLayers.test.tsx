import { SECOND_MS } from '@staulotse/core/duration';
import { isInsideBounds } from '@staulotse/core/geometry';
import {
  buildHazardSpot,
  buildInstant,
  buildSegment,
  buildSpeedCheck,
  buildWebcam,
  VOEST,
} from '@staulotse/dev/testing/builders';
import { screen } from 'expo-router/testing-library';
import { getMapProps, getSheet, NOW, renderMap } from '../mapScreen';
import { listShownImages } from '../mockWebcamApi';
import { advanceTime, createTestServices, pressControl, setOnline } from '../renderApp';

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('layers', () => {
  it('opens the sheet of a hotspot', async () => {
    await renderMap({ segments: [buildSegment({ id: 'south-1', name: 'Voest', path: [VOEST] })] });

    await pressControl(/A7 Voest, Hotspot/);

    expect(getSheet().getByText('7 min')).toBeOnTheScreen();
  });

  it('opens the sheet of a hazard spot', async () => {
    await renderMap({ hazards: [buildHazardSpot()] });
    await pressControl('Hazards 1', 'checkbox');

    await pressControl('Hazard spot: Tunnel Niedernhart');

    expect(getSheet().getByText('Tunnel Niedernhart')).toBeOnTheScreen();
  });

  it('counts a hazardous segment as a hazard', async () => {
    await renderMap({ segments: [buildSegment({ hazard: true, path: [VOEST] })] });

    expect(screen.getByRole('checkbox', { name: 'Hazards 1' })).toBeOnTheScreen();
  });

  it('shows the period of a tapped speed check', async () => {
    await renderMap({ speedchecks: [buildSpeedCheck()] });

    await pressControl('Speed check: A7 Dornach');

    expect(getSheet().getByText('From 05:42 to 07:42')).toBeOnTheScreen();
  });

  it('shows a speed check at the position of an incident in the initial view', async () => {
    await renderMap({
      segments: [buildSegment({ id: 'south-1', path: [VOEST] })],
      speedchecks: [buildSpeedCheck(VOEST)],
    });

    expect(screen.getAllByTestId('map-marker')).toHaveLength(2);
  });

  it('hides a speed check that has ended or starts in more than 2 h', async () => {
    await renderMap({
      speedchecks: [
        buildSpeedCheck({ validTo: buildInstant(-1) }),
        buildSpeedCheck({ id: 'later', validFrom: buildInstant(125), validTo: buildInstant(180) }),
      ],
    });

    expect(screen.getByRole('checkbox', { name: 'Speed checks 0' })).toBeOnTheScreen();
  });

  it('hides a layer whose chip is switched off', async () => {
    await renderMap({ webcams: [buildWebcam()] });

    await pressControl('Webcams 1', 'checkbox');

    expect(screen.queryByLabelText('Webcam: A7 Dornach')).toBeNull();
  });

  it('keeps the cached layers under the offline banner', async () => {
    const { services } = await renderMap({ webcams: [buildWebcam()] });

    await setOnline(services, false);

    expect(screen.getByText('Offline – data from 06:42')).toBeOnTheScreen();
    expect(screen.getByLabelText('Webcam: A7 Dornach')).toBeOnTheScreen();
  });
});

describe('my position', () => {
  function renderMapWithFix(fix) {
    const services = createTestServices();
    services.locationService.permission.setState({ state: 'granted' });
    services.locationService.receiver.setState({ fix });
    return renderMap({ services });
  }

  it('has no button without the location permission', async () => {
    await renderMap();

    expect(screen.queryByLabelText('My position')).toBeNull();
  });

  it('moves the map to the position and marks it', async () => {
    const enns = { lat: 48.216, lng: 14.478 };
    await renderMapWithFix(enns);

    await pressControl('My position');

    expect(isInsideBounds(enns, getMapProps().focusBounds)).toBe(true);
    expect(screen.getByLabelText('Your position')).toBeOnTheScreen();
  });

  it('says so when there is no fix', async () => {
    await renderMapWithFix(null);

    await pressControl('My position');
    await advanceTime(8 * SECOND_MS);

    expect(screen.getByText(/^Position not found/)).toBeOnTheScreen();
  });
});

describe('without a Maps key', () => {
  const renderList = () =>
    renderMap({
      webcams: [buildWebcam()],
      services: { ...createTestServices(), TrafficMap: null },
    });

  it('opens the section sheet from the list of delays', async () => {
    await renderList();

    await pressControl(/Treffling – Dornach/);

    expect(getSheet().getByText('Updated 06:40')).toBeOnTheScreen();
  });

  it('opens the webcam grid', async () => {
    await renderList();

    await pressControl('All webcams');

    expect(listShownImages()).toEqual(['frame A']);
  });
});
