import { addCalendarDays, getViennaDateTime } from '@staulotse/core/viennaTime';
import { findPauseReason } from '@staulotse/core/warningPause';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedRows } from '@/lib/hooks/useFeed';
import { useNow } from '@/lib/hooks/useNow';
import { useServices } from '@/lib/hooks/useRuntime';
import { useSettings } from '@/lib/hooks/useSettings';
import { formatCalendarDate } from '@/lib/i18n/formatting';
import { SettingsRow, ToggleRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

const DEFAULT_PAUSE_DAYS = 7;

export function PauseSettings(): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { settings, updateSettings } = useSettings();
  const holidayDates = useFeedRows('holidays');
  const today = getViennaDateTime(useNow()).date;
  const isPaused = findPauseReason(settings, today, holidayDates) === 'pausedUntil';
  const pausedUntil = isPaused ? settings.warningsPausedUntil : null;
  const [nextHoliday] = holidayDates.filter((date) => date >= today).sort();

  function togglePause(shouldPause: boolean): void {
    const warningsPausedUntil = shouldPause ? addCalendarDays(today, DEFAULT_PAUSE_DAYS) : null;
    updateSettings({ warningsPausedUntil });
  }

  return (
    <SettingsSection title={t('settings.daysOff')}>
      <ToggleRow
        icon="pause-outline"
        title={t('settings.pause')}
        hint={
          pausedUntil
            ? t('settings.resumeHint', {
                date: formatCalendarDate(addCalendarDays(pausedUntil, 1)),
              })
            : t('settings.pauseHint')
        }
        value={isPaused}
        onChange={togglePause}
      />
      {pausedUntil && (
        <SettingsRow icon="calendar-outline" title={t('settings.pauseUntil')}>
          <DatePicker
            date={pausedUntil}
            minimumDate={today}
            accessibilityLabel={t('settings.pauseUntil')}
            onChange={(warningsPausedUntil) => updateSettings({ warningsPausedUntil })}
          />
        </SettingsRow>
      )}
      <ToggleRow
        icon="sunny-outline"
        title={t('settings.skipHolidays')}
        hint={
          nextHoliday
            ? t('settings.nextHoliday', { date: formatCalendarDate(nextHoliday) })
            : t('settings.holidaysHint')
        }
        value={settings.skipPublicHolidays}
        onChange={(skipPublicHolidays) => updateSettings({ skipPublicHolidays })}
      />
    </SettingsSection>
  );
}
