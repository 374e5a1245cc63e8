import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import logoAsset from '@/assets/logo.png';
import { DetailScreen } from '@/components/DetailScreen';
import { ActionRow, SettingsRow } from '@/components/settings/SettingsRow';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { Typography } from '@/components/Typography';
import { ROUTE_ICON } from '@/constants/icons';
import { commonStyles, spacing } from '@/constants/theme';
import { WEBCAM_SOURCES } from '@/constants/webcamSources';

/** An attribution is worded as its provider requires, so it is not translated. */
const CREDITS = [
  {
    name: 'regionalWebcams',
    icon: 'videocam-outline',
    attribution: WEBCAM_SOURCES.regional.credit,
  },
  {
    name: 'motorwayWebcams',
    icon: 'videocam-outline',
    attribution: WEBCAM_SOURCES.motorway.credit,
  },
  { name: 'map', icon: 'map-outline', attribution: 'Google Maps' },
  { name: 'roadGeometry', icon: 'git-branch-outline', attribution: '© OpenStreetMap contributors' },
] as const;

const STORED_DATA = [
  { name: 'account', icon: ROUTE_ICON },
  { name: 'reports', icon: 'megaphone-outline' },
  { name: 'voice', icon: 'mic-outline' },
  { name: 'warnings', icon: 'notifications-outline' },
] as const;

export default function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const privacyPolicyUrl = process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL;
  return (
    <DetailScreen title={t('settings.about.title')}>
      <View style={styles.identity}>
        <Image source={logoAsset} style={styles.logo} />
        <Typography variant="title">Staulotse</Typography>
        <Typography color="secondaryText" style={commonStyles.centeredText}>
          {t('settings.about.tagline')}
        </Typography>
        <Typography variant="caption" color="secondaryText" selectable>
          {t('settings.about.version', { version: Constants.expoConfig?.version })}
        </Typography>
      </View>
      <SettingsSection
        title={t('settings.about.storedDataTitle')}
        footer={t('settings.about.storedDataFooter')}
      >
        {STORED_DATA.map(({ name, icon }) => (
          <SettingsRow
            key={name}
            icon={icon}
            title={t(`settings.about.storedData.${name}.title`)}
            hint={t(`settings.about.storedData.${name}.hint`)}
          />
        ))}
        {privacyPolicyUrl ? (
          <ActionRow
            icon="shield-checkmark-outline"
            title={t('settings.about.privacyPolicy')}
            onPress={() => openURL(privacyPolicyUrl)}
          />
        ) : null}
      </SettingsSection>
      <SettingsSection title={t('settings.about.creditsTitle')}>
        {CREDITS.map(({ name, icon, attribution }) => (
          <SettingsRow
            key={name}
            icon={icon}
            title={attribution}
            hint={t(`settings.about.credits.${name}`)}
          />
        ))}
      </SettingsSection>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.tiny },
  logo: { width: 72, height: 72, marginVertical: spacing.tiny },
});
