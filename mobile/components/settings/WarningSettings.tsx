import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPEED_CHECK_ICON } from '@/constants/icons';
import { useUserData } from '@/lib/hooks/useRuntime';
import { useSettings } from '@/lib/hooks/useSettings';
import { LeadTimeStepper } from './LeadTimeStepper';
import { SettingsRow, ToggleRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

export function WarningSettings(): ReactNode {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const hasActiveSlot = useUserData(({ route }) => route?.slots.some((slot) => slot.active));

  return (
    <SettingsSection
      title={t('settings.warnings')}
      footer={hasActiveSlot ? undefined : t('settings.noDeparture')}
    >
      <SettingsRow icon="alarm-outline" title={t('settings.leadTime')}>
        <LeadTimeStepper
          leadMinutes={settings.leadMinutes}
          onChange={(leadMinutes) => updateSettings({ leadMinutes })}
        />
      </SettingsRow>
      <ToggleRow
        icon="notifications-outline"
        title={t('settings.warningKinds.delay')}
        hint={t('settings.delaysHint')}
        value={settings.notifyDelays}
        onChange={(notifyDelays) => updateSettings({ notifyDelays })}
      />
      <ToggleRow
        icon={SPEED_CHECK_ICON}
        title={t('settings.warningKinds.speedcheck')}
        hint={t('settings.speedChecksHint')}
        value={settings.notifySpeedChecks}
        onChange={(notifySpeedChecks) => updateSettings({ notifySpeedChecks })}
      />
    </SettingsSection>
  );
}
