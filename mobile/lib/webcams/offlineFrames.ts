import AsyncStorage from '@react-native-async-storage/async-storage';
import { frameSchema, type Frame } from './frameQuery';

// One key per camera, so that a new frame does not rewrite the others.
const KEY_PREFIX = 'staulotse.webcam-frame.';

/** Rejects if the stored value is corrupt. */
export async function readOfflineFrame(webcamId: string): Promise<Frame | null> {
  const json = await AsyncStorage.getItem(KEY_PREFIX + webcamId);
  return json === null ? null : frameSchema.parse(JSON.parse(json));
}

export function writeOfflineFrame(webcamId: string, frame: Frame): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + webcamId, JSON.stringify(frame));
}

/** Deletes the frame of each camera that is not in `retainedWebcamIds`. */
export async function pruneOfflineFrames(retainedWebcamIds: readonly string[]): Promise<void> {
  const obsoleteKeys = (await AsyncStorage.getAllKeys()).filter(
    (key) =>
      key.startsWith(KEY_PREFIX) && !retainedWebcamIds.includes(key.slice(KEY_PREFIX.length)),
  );
  await Promise.all(obsoleteKeys.map((key) => AsyncStorage.removeItem(key)));
}
