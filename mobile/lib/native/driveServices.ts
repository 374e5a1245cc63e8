import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { DriveServices } from '../services/drive';
import { createHazardAudioPlayer } from './hazardAudioPlayer';

const KEEP_AWAKE_TAG = 'drive';

export function createDriveServices(): DriveServices {
  return {
    hazardAudioPlayer: createHazardAudioPlayer(),
    setScreenAwake: (isAwake) =>
      isAwake ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  };
}
