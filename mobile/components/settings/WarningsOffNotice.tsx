import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { usePermission } from '@/lib/hooks/usePermission';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { ActionRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

/** Leads to the prompt or the system settings, or repeats a registration that failed. */
export function WarningsOffNotice(): ReactNode {
  const { t } = useTranslation();
  const permission = usePermission('pushGateway');
  const { hasFailed } = useStore(useRuntime().pushRegistration.store);
  if (!permission.state || (permission.state === 'granted' && !hasFailed)) return null;

  return (
    <SettingsSection>
      <ActionRow
        icon="notifications-off-outline"
        iconColor="delayModerate"
        title={t('settings.warningsOff.title')}
        hint={t(`settings.warningsOff.${permission.state}`)}
        onPress={permission.requestOrOpenSettings}
      />
    </SettingsSection>
  );
}
