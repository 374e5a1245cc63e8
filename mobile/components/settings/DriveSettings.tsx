import { HAZARD_DISTANCES_M } from '@staulotse/core/schemas/profile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { commonStyles, spacing } from '@/constants/theme';
import { useSettings } from '@/lib/hooks/useSettings';
import { useTestWarning } from '@/lib/hooks/useTestWarning';
import { Chip } from '../Chip';
import { ActionRow, SettingsRow, ToggleRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

export function DriveSettings(): ReactNode {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const playTestWarning = useTestWarning();

  return (
    <SettingsSection title={t('settings.driveMode')}>
      <ToggleRow
        icon="volume-high-outline"
        title={t('settings.sound')}
        value={settings.driveSound}
        onChange={(driveSound) => updateSettings({ driveSound })}
      />
      <SettingsRow icon="resize-outline" title={t('settings.warningDistance')}>
        <View
          role="radiogroup"
          aria-label={t('settings.warningDistance')}
          style={[commonStyles.wrappingRow, styles.distances]}
        >
          {HAZARD_DISTANCES_M.map((hazardDistanceM) => (
            <Chip
              key={hazardDistanceM}
              role="radio"
              label={`${hazardDistanceM} m`}
              isSelected={hazardDistanceM === settings.hazardDistanceM}
              onPress={() => updateSettings({ hazardDistanceM })}
              style={styles.distance}
            />
          ))}
        </View>
      </SettingsRow>
      <ActionRow
        icon="play-outline"
        title={t('settings.playTestWarning')}
        onPress={playTestWarning}
      />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  distances: { width: '100%', paddingBottom: spacing.tiny },
  distance: { flexGrow: 1 },
});
