import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createDriveServices } from './driveServices';

jest.mock('expo-audio', () => ({}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

it('releases the keep-awake tag that it activated', async () => {
  const { setScreenAwake } = createDriveServices();

  await setScreenAwake(true);
  await setScreenAwake(false);

  expect(activateKeepAwakeAsync.mock.calls).toEqual([['drive']]);
  expect(deactivateKeepAwake.mock.calls).toEqual([['drive']]);
});
