import { isInsideBounds } from '@staulotse/core/geometry';
import {
  buildRoute,
  buildSegment,
  DORNACH,
  TREFFLING,
  VOEST,
} from '@staulotse/dev/testing/builders';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { getMapProps } from '../mapScreen';
import { createTestServices, pressControl, renderApp, setOnline } from '../renderApp';
import { readUserData } from '../storage';

const renderEditor = (options) => renderApp({ initialUrl: '/route-editor', ...options });
const renderStoredRoute = () => renderEditor({ userData: { route: buildRoute() } });

async function saveRoute() {
  await pressControl('Save');
  return (await readUserData()).route;
}

async function addSegmentFromList(name) {
  await pressControl('Add from list');
  await pressControl(name, 'checkbox');
  await pressControl('Done');
}

describe('a new route', () => {
  it('acceptance check 2: saving without a segment shows an error and saves nothing', async () => {
    await renderEditor();

    expect(await saveRoute()).toBeFalsy();
    expect(screen.getByText('Pick at least one section')).toBeVisible();
  });

  it('takes the start, the destination and a section from the map', async () => {
    await renderEditor();
    for (const coordinate of [TREFFLING, VOEST]) {
      act(() => getMapProps().onPress(coordinate));
    }
    await pressControl(/Dornach – Hafenstraße/);

    expect(await saveRoute()).toMatchObject({
      start: TREFFLING,
      end: VOEST,
      segmentIds: ['south-2'],
    });
  });

  it('takes the direction of a tapped section from the start and the destination', async () => {
    await renderEditor();
    for (const coordinate of [VOEST, TREFFLING]) {
      act(() => getMapProps().onPress(coordinate));
    }

    await pressControl(/Dornach – Hafenstraße/);

    expect((await saveRoute()).segmentIds).toEqual(['north-2']);
  });

  it('takes the endpoints from the sections in a build without a map', async () => {
    await renderEditor({ services: { ...createTestServices(), TrafficMap: null } });

    await addSegmentFromList(/Treffling – Dornach/);

    expect(await saveRoute()).toMatchObject({ start: TREFFLING, end: DORNACH });
  });

  it('moves the map to a section from the list that is out of view', async () => {
    const enns = { lat: 48.216, lng: 14.478 };
    await renderEditor({
      feeds: { segments: [buildSegment({ name: 'Voest – Enns', path: [VOEST, enns] })] },
    });

    await addSegmentFromList(/Voest – Enns/);

    expect(isInsideBounds(enns, getMapProps().focusBounds)).toBe(true);
  });

  it('does not move the map when a section is tapped on it', async () => {
    await renderEditor();
    await pressControl('Sections 0', 'radio');
    const { focusBounds } = getMapProps();

    await pressControl(/Dornach – Hafenstraße/);

    expect(getMapProps().focusBounds).toBe(focusBounds);
  });

  it('filters the list by the search query', async () => {
    await renderEditor();
    await pressControl('Add from list');

    fireEvent.changeText(screen.getByLabelText('Search road or place'), 'hafenstrasse voest');

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });

  it('lists the continuation of the last segment first', async () => {
    await renderEditor();
    await pressControl('Add from list');

    await pressControl(/Dornach – Hafenstraße/, 'checkbox');

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName(/Hafenstraße – Voest/);
  });

  it('stores a new departure as five slots from Monday to Friday', async () => {
    await renderEditor();
    await addSegmentFromList(/Treffling – Dornach/);

    await pressControl('Add departure');

    expect((await saveRoute()).slots.map((slot) => slot.weekday)).toEqual([1, 2, 3, 4, 5]);
  });

  it('offers no eighth departure', async () => {
    await renderEditor();

    for (let index = 0; index < 7; index++) await pressControl('Add departure');

    expect(screen.queryByText('Add departure')).toBeNull();
  });

  it('appears on Home when it is saved offline', async () => {
    const { services } = await renderEditor();
    await setOnline(services, false);
    await addSegmentFromList(/Treffling – Dornach/);

    await saveRoute();

    expect(screen.getByText('On your route')).toBeVisible();
    expect(services.confirmDialog.requests).toEqual([]);
  });
});

describe('a stored route', () => {
  it('reorders its segments', async () => {
    await renderStoredRoute();

    await pressControl('Move Dornach – Hafenstraße up');

    expect((await saveRoute()).segmentIds).toEqual(['south-2', 'south-1']);
  });

  it('removes a segment', async () => {
    await renderStoredRoute();

    await pressControl('Remove Treffling – Dornach');

    expect((await saveRoute()).segmentIds).toEqual(['south-2']);
  });

  it('keeps the edits when the user declines to discard them', async () => {
    const { services } = await renderStoredRoute();
    services.confirmDialog.getResponse = () => false;
    fireEvent.changeText(screen.getByLabelText('Route name'), 'Early shift');

    await pressControl('Cancel');

    expect(screen.getByDisplayValue('Early shift')).toBeVisible();
  });

  it('discards the edits after confirmation', async () => {
    await renderStoredRoute();
    fireEvent.changeText(screen.getByLabelText('Route name'), 'Early shift');

    await pressControl('Cancel');

    expect(screen.getByText('To work')).toBeVisible();
  });

  it.each([
    [true, null],
    [false, buildRoute()],
  ])('is deleted only on confirmation: %s', async (isConfirmed, expectedRoute) => {
    const { services } = await renderStoredRoute();
    services.confirmDialog.getResponse = () => isConfirmed;

    await pressControl('Delete route');

    expect((await readUserData()).route).toEqual(expectedRoute);
  });
});
