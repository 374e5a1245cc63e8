import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { FakeServices } from '../../fakes';
import type { FakePermissionService } from '../../fakes/permission';
import { ChoiceControl } from './ChoiceControl';

/** Makes the app in the frame behave as after a return from the system settings. */
export function simulateForeground(): void {
  const frameDocument = window.frames[0].document;
  for (const value of ['hidden', 'visible']) {
    Object.defineProperty(frameDocument, 'visibilityState', { value, configurable: true });
    frameDocument.dispatchEvent(new Event('visibilitychange'));
  }
}

function PermissionControl({
  title,
  service,
}: {
  title: string;
  service: FakePermissionService;
}): ReactNode {
  return (
    <ChoiceControl
      title={title}
      options={['granted', 'requestable', 'blocked']}
      value={useStore(service.permission).state}
      onChange={(state) => {
        service.permission.setState({ state });
        simulateForeground();
      }}
    />
  );
}

export function DeviceControls({ services }: { services: FakeServices }): ReactNode {
  const { connection } = services.networkMonitor;
  return (
    <>
      <ChoiceControl
        title="Network"
        options={['online', 'offline']}
        value={useStore(connection).isOnline ? 'online' : 'offline'}
        onChange={(option) => connection.setState({ isOnline: option === 'online' })}
      />
      <PermissionControl title="Notification permission" service={services.pushGateway} />
      <PermissionControl title="Microphone permission" service={services.voiceRecorder} />
      <PermissionControl title="Location permission" service={services.locationService} />
    </>
  );
}
