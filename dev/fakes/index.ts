import type { Services } from '@/lib/services';
import {
  createFakeConfirmDialog,
  createFakeNetworkMonitor,
  fakeTokenStore,
  type FakeConfirmDialog,
  type FakeNetworkMonitor,
} from './device';
import { createFakeDriveServices, type FakeDriveServices } from './driveServices';
import { FakeDatePicker, FakeTimePicker } from './FakePickers';
import { createFakeLocationService, type FakeLocationService } from './locationService';
import { FakeTrafficMap } from './map/FakeTrafficMap';
import { createFakePushGateway, type FakePushGateway } from './pushGateway';
import { createFakeVoiceRecorder, type FakeVoiceRecorder } from './voiceRecorder';

/** The services together with the controls that the preview and the tests use. */
export type FakeServices = Services &
  FakeDriveServices & {
    confirmDialog: FakeConfirmDialog;
    locationService: FakeLocationService;
    networkMonitor: FakeNetworkMonitor;
    pushGateway: FakePushGateway;
    voiceRecorder: FakeVoiceRecorder;
  };

export function createFakeServices(serverUrl: string): FakeServices {
  return {
    ...createFakeDriveServices(),
    serverUrl,
    confirmDialog: createFakeConfirmDialog(),
    locationService: createFakeLocationService(),
    networkMonitor: createFakeNetworkMonitor(),
    pushGateway: createFakePushGateway(),
    tokenStore: fakeTokenStore,
    voiceRecorder: createFakeVoiceRecorder(),
    createUuid: () => crypto.randomUUID(),
    openSystemSettings: async () => {},
    TrafficMap: FakeTrafficMap,
    TimePicker: FakeTimePicker,
    DatePicker: FakeDatePicker,
  };
}
