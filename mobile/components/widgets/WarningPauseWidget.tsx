import { findCurrentPause } from '@staulotse/core/currentPause';
import type { Settings } from '@staulotse/core/schemas/profile';
import type { DepartureSlot } from '@staulotse/core/schemas/route';
import type { PauseReason } from '@staulotse/core/warningPause';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { commonStyles } from '@/constants/theme';
import { useFeedRows, useFeedState } from '@/lib/hooks/useFeed';
import { useNow } from '@/lib/hooks/useNow';
import { useSettings } from '@/lib/hooks/useSettings';
import { formatWeekdayDate } from '@/lib/i18n/dateLabels';
import { showToast } from '@/lib/toast';
import { Button } from '../Button';
import { Typography } from '../Typography';
import { Widget } from './Widget';

const RESUMING_SETTINGS: Record<PauseReason, Partial<Settings>> = {
  pausedUntil: { warningsPausedUntil: null },
  publicHoliday: { skipPublicHolidays: false },
};

export function WarningPauseWidget({ slots }: { slots: DepartureSlot[] }): ReactNode {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const { freshness } = useFeedState('statuses');
  const pause = findCurrentPause(settings, slots, useFeedRows('holidays'), useNow());
  if (!pause) return null;

  function endPause(reason: PauseReason): void {
    updateSettings(RESUMING_SETTINGS[reason]);
    // The server sends the warnings, so the change takes effect only after its upload.
    if (freshness === 'offline') showToast(t('week.pause.savedOffline'));
    else showToast(t('week.pause.saved'), 'success');
  }

  return (
    <Widget icon="notifications-off-outline" title={t('week.pause.title')}>
      <View style={[commonStyles.cardContent, commonStyles.topSeparator]}>
        <Typography color="secondaryText">
          {t(`week.pause.${pause.reason}.text`, { date: formatWeekdayDate(pause.lastDate, t) })}
        </Typography>
        <Button
          variant="secondary"
          label={t(`week.pause.${pause.reason}.action`)}
          onPress={() => endPause(pause.reason)}
        />
      </View>
    </Widget>
  );
}
