import { CITY_BOUNDS, REGION_BOUNDS } from '@staulotse/core/region';
import { DORNACH, VOEST } from '@staulotse/dev/testing/builders';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { Platform } from 'react-native';
import { GoogleTrafficMap } from './GoogleTrafficMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));
jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

const fitToCoordinates = jest.fn();

function buildMarkers(ids) {
  return ids.map((id) => ({
    id,
    coordinate: VOEST,
    pin: { color: 'accent', size: 20 },
    accessibilityLabel: id,
  }));
}

function updateMarkers(ids) {
  screen.rerender(
    <GoogleTrafficMap focusBounds={CITY_BOUNDS} lines={[]} markers={buildMarkers(ids)} />,
  );
}

function listMarkerIds() {
  return screen.UNSAFE_getAllByType('Marker').map(({ props }) => props.accessibilityLabel);
}

function renderMap(props) {
  render(<GoogleTrafficMap focusBounds={CITY_BOUNDS} lines={[]} markers={[]} {...props} />, {
    createNodeMock: () => ({ fitToCoordinates }),
  });
  return screen.UNSAFE_getByType('MapView');
}

beforeEach(() => {
  jest.useFakeTimers();
  useIsFocused.mockReturnValue(true);
  focusManager.setFocused(true);
});

it('fits the bounds only when the map is ready and has a size', () => {
  const map = renderMap();

  fireEvent(map, 'mapReady');
  expect(fitToCoordinates).not.toHaveBeenCalled();

  fireEvent(map, 'layout', { nativeEvent: { layout: { width: 390 } } });
  expect(fitToCoordinates).toHaveBeenCalledTimes(1);
});

describe('when its screen becomes visible again', () => {
  function updateScreen(isFocused, focusBounds) {
    useIsFocused.mockReturnValue(isFocused);
    screen.rerender(<GoogleTrafficMap focusBounds={focusBounds} lines={[]} markers={[]} />);
    act(() => jest.runAllTimers());
  }

  beforeEach(() => {
    const map = renderMap();
    fireEvent(map, 'mapReady');
    fireEvent(map, 'layout', { nativeEvent: { layout: { width: 390 } } });
  });

  it('fits the bounds that changed while it was hidden', () => {
    updateScreen(false, REGION_BOUNDS);
    fitToCoordinates.mockClear();

    updateScreen(true, REGION_BOUNDS);

    expect(fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  it("keeps the user's camera if the bounds are unchanged", () => {
    updateScreen(false, CITY_BOUNDS);
    fitToCoordinates.mockClear();

    updateScreen(true, CITY_BOUNDS);

    expect(fitToCoordinates).not.toHaveBeenCalled();
  });
});

it('ignores a marker or polyline press that bubbles to the map', () => {
  const onPress = jest.fn();
  const map = renderMap({ onPress });

  for (const action of ['marker-press', 'polyline-press', 'press']) {
    fireEvent(map, 'press', {
      nativeEvent: { action, coordinate: { latitude: 48, longitude: 14 } },
    });
  }

  expect(onPress.mock.calls).toEqual([[{ lat: 48, lng: 14 }]]);
});

it('makes a line with a press handler tappable', () => {
  renderMap({ lines: [{ id: 'line', path: [DORNACH, VOEST], onPress: jest.fn() }] });

  expect(screen.UNSAFE_getByType('Polyline').props.tappable).toBe(true);
});

it('stops redrawing a marker after its first draw', () => {
  renderMap({ markers: buildMarkers(['first']) });

  act(() => jest.runAllTimers());

  expect(screen.UNSAFE_getByType('Marker').props.tracksViewChanges).toBe(false);
});

it('appends a new marker after the mounted ones', () => {
  renderMap({ markers: buildMarkers(['first', 'second', 'third']) });

  updateMarkers(['fourth', 'third', 'first']);

  expect(listMarkerIds()).toEqual(['first', 'third', 'fourth']);
});

it('exempts a marker from the sorting by zIndex only on Android', () => {
  renderMap({ markers: buildMarkers(['first']) });

  const expectedPosition = Platform.select({ android: 'static' });
  expect(screen.UNSAFE_getByType('Marker').props.style?.position).toBe(expectedPosition);
});

it('keeps its markers while the screen is hidden', () => {
  renderMap({ markers: buildMarkers(['first']) });

  useIsFocused.mockReturnValue(false);
  updateMarkers(['second']);

  expect(listMarkerIds()).toEqual(['first']);
});

it('applies a change from the background after the return to the foreground', () => {
  renderMap({ markers: buildMarkers(['first']) });
  act(() => focusManager.setFocused(false));
  updateMarkers(['second']);

  act(() => focusManager.setFocused(true));
  expect(listMarkerIds()).toEqual(['first']);

  act(() => jest.runAllTimers());
  expect(listMarkerIds()).toEqual(['second']);
});
