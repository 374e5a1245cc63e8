import type { ComponentType } from 'react';
import type { ConfirmDialog, NetworkMonitor, TokenStore } from './device';
import type { DriveServices } from './drive';
import type { LocationService } from './locationService';
import type { DatePickerProps, TimePickerProps } from './pickers';
import type { PushGateway } from './pushGateway';
import type { TrafficMapProps } from './trafficMap';
import type { VoiceRecorder } from './voiceRecorder';

/** Every device capability that the app uses. The entry point provides the implementations. */
export interface Services extends DriveServices {
  /** The server's address without `/api`. */
  serverUrl: string;
  confirmDialog: ConfirmDialog;
  locationService: LocationService;
  networkMonitor: NetworkMonitor;
  pushGateway: PushGateway;
  tokenStore: TokenStore;
  voiceRecorder: VoiceRecorder;
  createUuid(): string;
  openSystemSettings(): Promise<void>;
  /** Null in a build without a Google Maps key. */
  TrafficMap: ComponentType<TrafficMapProps> | null;
  TimePicker: ComponentType<TimePickerProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
