import { buildHazardSpot } from '@staulotse/dev/testing/builders';
import { act, screen } from 'expo-router/testing-library';
import { BackHandler, Platform, TextInput } from 'react-native';
import { openDrive } from '../drive';
import { createMockApi } from '../mockApi';
import { advanceTime, pressControl, setForeground } from '../renderApp';
import { readUserData } from '../storage';

describe('the dashboard', () => {
  it('waits for GPS until the first fix', async () => {
    await openDrive();

    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
  });

  it('shows the speed in km/h', async () => {
    const { driveTo } = await openDrive();

    await driveTo(900, { speedMps: 21.7 });

    expect(screen.getByLabelText('78 km/h')).toBeOnTheScreen();
  });

  it.each([{ accuracyM: 51 }, { speedMps: null }])(
    'shows "–" for a fix with %j',
    async (values) => {
      const { driveTo } = await openDrive();
      await driveTo(900);

      await driveTo(880, values);

      expect(screen.getByLabelText('Speed unknown')).toHaveTextContent(/^–/);
    },
  );

  it('shows "–" after 6 s without a fix', async () => {
    const { driveTo, setFix } = await openDrive();
    await driveTo(900);

    await setFix(null);
    await advanceTime(5900);
    expect(screen.getByLabelText('90 km/h')).toBeOnTheScreen();

    await advanceTime(100);
    expect(screen.getByLabelText('Speed unknown')).toBeOnTheScreen();
  });

  it.each([
    [1240, '1.2 km'],
    [997, '1.0 km'],
    [423, '420 m'],
    [-50, 'Here'],
    [-200, 'No hazard ahead'],
  ])('shows a hazard at %i m as "%s"', async (distanceM, expectedText) => {
    const { driveTo } = await openDrive();

    await driveTo(distanceM);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('does not claim a clear road before the hazards have loaded', async () => {
    const api = createMockApi({ hazards: [buildHazardSpot()] });
    api.mock.onGet('/hazards').networkError();
    const { driveTo } = await openDrive({ api });

    await driveTo(400);

    expect(screen.getByText('No hazard data yet')).toBeOnTheScreen();
  });

  it('has no input field', async () => {
    await openDrive();

    expect(screen.UNSAFE_queryAllByType(TextInput)).toEqual([]);
  });

  it('keeps the screen awake', async () => {
    const { services } = await openDrive();

    expect(services.display.getState().isAwake).toBe(true);
  });

  it('stores the sound toggle as the driveSound setting', async () => {
    await openDrive();

    await pressControl('Warning sound', 'switch');

    expect((await readUserData()).settings.driveSound).toBe(false);
  });
});

describe('exiting', () => {
  it('continues the drive when the user cancels', async () => {
    const { services, getActiveWatch } = await openDrive();
    services.confirmDialog.getResponse = () => false;

    await pressControl('Exit');

    expect(screen).toHavePathname('/drive');
    expect(getActiveWatch()).not.toBeNull();
  });

  it('stops the location updates and keep-awake when the user confirms', async () => {
    const { services, getActiveWatch } = await openDrive();

    await pressControl('Exit');

    expect(screen).toHavePathname('/');
    expect(getActiveWatch()).toBeNull();
    expect(services.display.getState().isAwake).toBe(false);
  });

  if (Platform.OS === 'android') {
    it("asks for confirmation on Android's back button", async () => {
      const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
      const { services } = await openDrive();
      services.confirmDialog.getResponse = () => false;

      // Android calls the newest listener first, and no other if that returns true.
      const [, handleBackPress] = addEventListener.mock.lastCall;

      expect(handleBackPress()).toBe(true);
      expect(services.confirmDialog.requests).toMatchObject([{ title: 'End the drive?' }]);
    });
  }
});

describe('a location problem', () => {
  it.each(['blocked', 'requestable'])(
    'acceptance check 12: location denied (%s) shows the explanation, the settings link and no speed',
    async (permission) => {
      const { services } = await openDrive({ permission });

      await pressControl('Open settings');

      expect(screen.getByText('Drive mode needs your location')).toBeOnTheScreen();
      expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
      expect(screen.queryByText('km/h')).toBeNull();
    },
  );

  it('ends when the user accepts the permission prompt', async () => {
    const { getActiveWatch } = await openDrive({ permission: 'requestable' });

    await pressControl('Allow location');

    expect(getActiveWatch()).not.toBeNull();
  });

  it('ends on return from the system settings', async () => {
    const { services, getActiveWatch } = await openDrive({ permission: 'blocked' });

    await setForeground(false);
    services.locationService.permission.setState({ state: 'granted' });
    await setForeground(true);

    expect(getActiveWatch()).not.toBeNull();
  });

  it.each([
    ['granted', 'approximate', 'Turn on precise location'],
    ['granted', 'servicesOff', 'Location services are off'],
    ['blocked', 'servicesOff', 'Location services are off'],
  ])('is explained for permission %s with %s', async (permission, availability, expectedTitle) => {
    const { getActiveWatch } = await openDrive({ permission, availability });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(getActiveWatch()).toBeNull();
  });

  it('ends when the user turns location services on', async () => {
    const { getActiveWatch } = await openDrive({ availability: 'servicesOff' });

    await pressControl('Open settings');
    await advanceTime(3000);

    expect(getActiveWatch()).not.toBeNull();
  });

  it('is shown when location services are turned off during a drive', async () => {
    const { services } = await openDrive();

    act(() => services.locationService.system.setState({ availability: 'servicesOff' }));
    await advanceTime(3000);

    expect(screen.getByText('Location services are off')).toBeOnTheScreen();
  });

  it('can be left without a confirmation', async () => {
    const { services } = await openDrive({ permission: 'blocked' });

    await pressControl('Exit');

    expect(screen).toHavePathname('/');
    expect(services.confirmDialog.requests).toEqual([]);
  });
});
