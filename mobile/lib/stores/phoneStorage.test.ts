import AsyncStorage from '@react-native-async-storage/async-storage';
import { createDeferred } from '@/test/deferred';
import { createPhoneStorage } from './phoneStorage';

const onWriteError = jest.fn();

it('reports a failed write without rejecting', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await createPhoneStorage(onWriteError).setItem('key', 'value');

  expect(onWriteError).toHaveBeenCalledTimes(1);
});

it('ignores a write after destroy', async () => {
  const storage = createPhoneStorage(onWriteError);
  await storage.destroy();

  await storage.setItem('key', 'value');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('removes the value of a write that is in flight during destroy', async () => {
  const storage = createPhoneStorage(onWriteError);
  const diskAccess = createDeferred();
  AsyncStorage.setItem.mockImplementationOnce((key, value) =>
    diskAccess.promise.then(() => AsyncStorage.multiSet([[key, value]])),
  );

  const operations = [storage.setItem('key', 'value'), storage.destroy()];
  setTimeout(diskAccess.resolve);
  await Promise.all(operations);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
