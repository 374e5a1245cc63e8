import { buildHazardSpot } from '@staulotse/dev/testing/builders';
import { buildApproachFix } from '@staulotse/dev/testing/fixes';
import { act } from 'expo-router/testing-library';
import { advanceTime, createTestServices, openTab, renderApp } from './renderApp';

/** Opens the Drive tab without a GPS fix. By default the hazards feed has one hazard spot. */
export async function openDrive({
  permission = 'granted',
  availability = 'precise',
  feeds = { hazards: [buildHazardSpot()] },
  ...appOptions
} = {}) {
  const services = { ...createTestServices(), openSystemSettings: jest.fn() };
  const { locationService, hazardAudioPlayer } = services;
  locationService.permission.setState({ state: permission });
  locationService.system.setState({ availability });
  locationService.receiver.setState({ fix: null });
  const app = await renderApp({ services, feeds, ...appOptions });
  await openTab('Drive');

  async function setFix(fix) {
    act(() => locationService.receiver.setState({ fix }));
    await advanceTime();
  }

  return {
    ...app,
    setFix,
    /** Moves the car to `distanceM` before the default hazard spot. */
    driveTo: (distanceM, overrides) => setFix(buildApproachFix(distanceM, overrides)),
    getPlayback: hazardAudioPlayer.playback.getState,
    listSpokenTexts: () =>
      hazardAudioPlayer.playback.getState().announcements.map(({ text }) => text),
    getActiveWatch: () => locationService.system.getState().activeWatch,
  };
}
