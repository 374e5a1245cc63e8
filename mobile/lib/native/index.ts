import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import type { Services } from '../services';
import { confirmDialog } from './confirmDialog';
import { createDriveServices } from './driveServices';
import { GoogleTrafficMap } from './GoogleTrafficMap';
import { locationService } from './locationService';
import { NativeDatePicker, NativeTimePicker } from './NativePickers';
import { networkMonitor } from './networkMonitor';
import { createPushGateway } from './pushGateway';
import { getServerUrl, hasGoogleMapsKey } from './buildConfig';
import { tokenStore } from './tokenStore';
import { createVoiceRecorder } from './voiceRecorder';

export function createNativeServices(): Services {
  return {
    ...createDriveServices(),
    serverUrl: getServerUrl(),
    confirmDialog,
    locationService,
    networkMonitor,
    pushGateway: createPushGateway(),
    tokenStore,
    voiceRecorder: createVoiceRecorder(),
    createUuid: randomUUID,
    openSystemSettings: openSettings,
    // Android crashes when a Google map mounts without a key.
    TrafficMap: hasGoogleMapsKey() ? GoogleTrafficMap : null,
    TimePicker: NativeTimePicker,
    DatePicker: NativeDatePicker,
  };
}
