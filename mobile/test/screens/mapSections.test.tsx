import { MINUTE_MS, SECOND_MS } from '@staulotse/core/duration';
import { moveCoordinate } from '@staulotse/core/geometry';
import {
  buildInstant,
  buildSegment,
  buildStatus,
  buildWebcam,
  TREFFLING,
  VOEST,
} from '@staulotse/dev/testing/builders';
import { act, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';
import { colors } from '@/constants/theme';
import { getMapProps, getSheet, NOW, renderMap } from '../mapScreen';
import { advanceTime, pressControl } from '../renderApp';

const SECTION_LABEL = /^A7 Treffling – Dornach/;

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('sections', () => {
  it('colours each section by its delay, and grey without a fresh status', async () => {
    await renderMap({
      statuses: [
        buildStatus({ segmentId: 'south-1', delayMin: 0 }),
        buildStatus({ segmentId: 'south-2', delayMin: 9 }),
        buildStatus({ segmentId: 'south-3', delayMin: 10 }),
        buildStatus({ segmentId: 'north-1', delayMin: 10, updatedAt: buildInstant(-16) }),
      ],
    });

    expect(
      getMapProps()
        .lines.slice(0, 4)
        .map(({ color }) => color),
    ).toEqual([colors.delayNone, colors.delayModerate, colors.delaySevere, colors.delayUnknown]);
  });

  it('marks each incident with the icon of its type', async () => {
    await renderMap({
      statuses: [
        buildStatus({ delayType: 'roadworks' }),
        buildStatus({ segmentId: 'south-2', delayType: 'weather' }),
      ],
    });

    expect(getMapProps().markers.map(({ pin }) => pin.icon)).toEqual([
      'construct-outline',
      'rainy-outline',
    ]);
  });

  it.each([
    ['an accident', { delayType: 'accident', delayMin: 2 }, /^Accident/],
    ['the longer delay', { delayType: 'weather', delayMin: 12 }, /^Weather/],
  ])('keeps only %s of two incidents that overlap', async (_title, status, expectedLabel) => {
    await renderMap({
      statuses: [
        buildStatus({ delayType: 'roadworks', delayMin: 8 }),
        buildStatus({ segmentId: 'south-2', ...status }),
      ],
    });

    for (let zoomStep = 0; zoomStep < 3; zoomStep++) await pressControl('Zoom out');

    expect(getMapProps().markers).toMatchObject([
      { accessibilityLabel: expect.stringMatching(expectedLabel) },
    ]);
  });

  it('shows the delay, type and last update of a tapped section', async () => {
    await renderMap();

    await pressControl(SECTION_LABEL);

    expect(getSheet().getByText('7 min')).toHaveStyle({ color: colors.delayModerate });
    expect(getSheet().getByText('Accident')).toBeOnTheScreen();
    expect(getSheet().getByText('Updated 06:40')).toBeOnTheScreen();
  });

  it('opens the sheet of a section after a tap beside its line', async () => {
    await renderMap({ segments: [buildSegment({ id: 'south-1' })] });

    await act(async () => getMapProps().onPress(moveCoordinate(TREFFLING, 500, 0)));

    expect(getSheet().getByRole('heading', { name: 'Treffling – Dornach' })).toBeOnTheScreen();
  });

  it('updates the open sheet with the next poll', async () => {
    const { api } = await renderMap();
    await pressControl(SECTION_LABEL);

    api.feeds.statuses = [buildStatus({ delayMin: 12 })];
    await advanceTime(MINUTE_MS);

    expect(getSheet().getByText('12 min')).toBeOnTheScreen();
  });

  it('shows only the time of a stale status', async () => {
    await renderMap({ segments: [buildSegment({ id: 'south-1' })] });
    await pressControl(SECTION_LABEL);

    jest.setSystemTime(Date.now() + 14 * MINUTE_MS);
    await advanceTime(10 * SECOND_MS);

    expect(getSheet().getByText('no current data')).toBeOnTheScreen();
    expect(getSheet().queryByText('Accident')).toBeNull();
    expect(getSheet().getByText('Updated 06:40')).toBeOnTheScreen();
  });

  it('switches the sheet to the opposite direction', async () => {
    await renderMap();
    await pressControl(SECTION_LABEL);

    await pressControl(/^Opposite direction/);

    expect(getSheet().getByText('Dornach – Treffling')).toBeOnTheScreen();
  });

  it('links to the webcams on the section only', async () => {
    await renderMap({
      webcams: [buildWebcam(), buildWebcam({ id: 'voest', name: 'A7 Voest', ...VOEST })],
    });

    await pressControl(SECTION_LABEL);

    expect(getSheet().getByText('A7 Dornach')).toBeOnTheScreen();
    expect(getSheet().queryByText('A7 Voest')).toBeNull();
  });

  it('closes the sheet with its button', async () => {
    await renderMap();
    await pressControl(SECTION_LABEL);

    await pressControl('Close');

    expect(screen.queryByTestId('map-sheet')).toBeNull();
  });

  if (Platform.OS === 'android') {
    it("closes the sheet with the system's back button", async () => {
      await renderMap();
      const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
      await pressControl(SECTION_LABEL);

      act(() => void addEventListener.mock.lastCall[1]());

      expect(screen.queryByTestId('map-sheet')).toBeNull();
    });
  }
});
