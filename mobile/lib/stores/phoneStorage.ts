import AsyncStorage from '@react-native-async-storage/async-storage';

export interface PhoneStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Removes every key of the app. This instance ignores all later writes, such as throttled ones. */
  destroy(): Promise<void>;
}

/** A failed write calls `onWriteError` and does not reject, so the app continues from memory. */
export function createPhoneStorage(onWriteError: () => void): PhoneStorage {
  const pendingWrites = new Set<Promise<void>>();
  let isDestroyed = false;

  async function runWrite(startWrite: () => Promise<void>): Promise<void> {
    if (isDestroyed) return;
    const pendingWrite = startWrite().catch(onWriteError);
    pendingWrites.add(pendingWrite);
    await pendingWrite;
    pendingWrites.delete(pendingWrite);
  }

  return {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => runWrite(() => AsyncStorage.setItem(key, value)),
    removeItem: (key) => runWrite(() => AsyncStorage.removeItem(key)),
    async destroy() {
      isDestroyed = true;
      await Promise.all(pendingWrites);
      await AsyncStorage.clear();
    },
  };
}
