import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUTE_ICON } from '@/constants/icons';
import { useDataDeletion } from '@/lib/hooks/useDataDeletion';
import { useUserData } from '@/lib/hooks/useRuntime';
import { ActionRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

export function DataSettings(): ReactNode {
  const { t } = useTranslation();
  const routeName = useUserData(({ route }) => route?.name);
  const { isDeleting, deleteAllData } = useDataDeletion();

  return (
    <SettingsSection title={t('settings.yourData')}>
      <ActionRow
        icon={ROUTE_ICON}
        title={t('settings.manageRoute')}
        hint={routeName ?? t('settings.noRoute')}
        onPress={() => router.navigate('/route-editor')}
      />
      <ActionRow
        icon="trash-outline"
        iconColor="danger"
        title={t('settings.deletion.title')}
        isBusy={isDeleting}
        onPress={deleteAllData}
      />
    </SettingsSection>
  );
}
