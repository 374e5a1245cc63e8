import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ActionRow } from '@/components/settings/SettingsRow';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { SPEED_CHECK_ICON } from '@/constants/icons';
import type { FakeServices } from '../../fakes';
import { createFakePushToken, SCRIPTED_MESSAGES } from '../../fakes/pushGateway';
import { ChoiceControl } from './ChoiceControl';
import { simulateForeground } from './DeviceControls';

export function PushControls({ services }: { services: FakeServices }): ReactNode {
  const { pushGateway } = services;
  const { isAvailable } = useStore(pushGateway.pushService);
  const { notifications } = useStore(pushGateway.notificationCenter);
  const isGranted = useStore(pushGateway.permission).state === 'granted';

  return (
    <>
      <ChoiceControl
        title="Push registration"
        options={['succeeds', 'fails']}
        value={isAvailable ? 'succeeds' : 'fails'}
        onChange={(option) => {
          pushGateway.pushService.setState({ isAvailable: option === 'succeeds' });
          simulateForeground();
        }}
      />
      <SettingsSection
        title="Push messages"
        footer={isGranted ? undefined : 'Delivery requires the notification permission.'}
      >
        <ActionRow
          icon="time-outline"
          title="Send delay push"
          onPress={() => pushGateway.deliverMessage(SCRIPTED_MESSAGES.delay)}
        />
        <ActionRow
          icon={SPEED_CHECK_ICON}
          title="Send speed check push"
          onPress={() => pushGateway.deliverMessage(SCRIPTED_MESSAGES.speedcheck)}
        />
        <ActionRow
          icon="sync-outline"
          title="Rotate push token"
          onPress={() => pushGateway.pushService.setState({ token: createFakePushToken() })}
        />
      </SettingsSection>
      {notifications.length > 0 && (
        <SettingsSection title="Delivered notifications">
          {notifications.map((message, index) => (
            <ActionRow
              key={index}
              icon="notifications-outline"
              title={message.title}
              hint={message.body}
              onPress={() => pushGateway.tapNotification(message)}
            />
          ))}
        </SettingsSection>
      )}
    </>
  );
}
