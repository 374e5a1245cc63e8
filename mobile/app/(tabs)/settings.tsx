import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ScreenHeader } from '@/components/ScreenHeader';
import { DataSettings } from '@/components/settings/DataSettings';
import { DriveSettings } from '@/components/settings/DriveSettings';
import { PauseSettings } from '@/components/settings/PauseSettings';
import { ActionRow } from '@/components/settings/SettingsRow';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { SettingsSyncBanner } from '@/components/settings/SettingsSyncBanner';
import { WarningSettings } from '@/components/settings/WarningSettings';
import { WarningsOffNotice } from '@/components/settings/WarningsOffNotice';
import { commonStyles } from '@/constants/theme';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={commonStyles.screen}>
      <ScreenHeader title={t('common.tabs.settings')} />
      <ScrollView contentContainerStyle={commonStyles.screenContent}>
        <SettingsSyncBanner />
        <WarningsOffNotice />
        <WarningSettings />
        <PauseSettings />
        <DriveSettings />
        <DataSettings />
        <SettingsSection>
          <ActionRow
            icon="information-circle-outline"
            title={t('settings.about.link')}
            hint={t('settings.about.linkHint')}
            onPress={() => router.navigate('/about')}
          />
        </SettingsSection>
      </ScrollView>
    </View>
  );
}
