import { FakeTrafficMap } from '@staulotse/dev/fakes/map/FakeTrafficMap';
import { buildInstant, buildStatus } from '@staulotse/dev/testing/builders';
import { screen, within } from 'expo-router/testing-library';
import { createMockWebcamApi } from './mockWebcamApi';
import { createTestServices, renderApp } from './renderApp';

// Monday, 06:42 in Vienna.
export const NOW = new Date('2027-03-01T05:42:00Z');

export function renderMap({ webcams = [], services = createTestServices(), ...feeds } = {}) {
  const statuses = [
    buildStatus({ delayMin: 7, delayType: 'accident', updatedAt: buildInstant(-2) }),
  ];
  const api = createMockWebcamApi(webcams, { statuses, ...feeds });
  return renderApp({ initialUrl: '/map', api, services });
}

export const getMapProps = () => screen.UNSAFE_getByType(FakeTrafficMap).props;
export const getSheet = () => within(screen.getByTestId('map-sheet'));
