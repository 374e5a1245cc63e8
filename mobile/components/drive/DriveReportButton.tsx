import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { colors, commonStyles, spacing } from '@/constants/theme';
import { getLatestReportOutcome, reportJamWhileDriving } from '@/lib/drive/driveReport';
import type { DriveSession } from '@/lib/drive/driveSession';
import { useReportCooldownMs } from '@/lib/hooks/useReportCooldown';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { formatDuration } from '@/lib/reports/countdown';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { DriveText } from './DriveText';

const OUTCOME_ICONS = {
  queued: { name: 'cloud-upload-outline', color: 'accent' },
  received: { name: 'checkmark-done', color: 'delayNone' },
  failed: { name: 'alert-circle-outline', color: 'danger' },
} as const;

/** Replaces the disabled `Touchable`, whose dimmed text is unreadable from a cradle. */
function CooldownButton({ cooldownMs }: { cooldownMs: number }): ReactNode {
  const { t } = useTranslation();
  const outcome = useStore(useRuntime().reportQueue.store, getLatestReportOutcome);
  return (
    <View
      accessible
      role="button"
      aria-disabled
      style={[commonStyles.card, styles.button, styles.cooldownButton]}
    >
      <Icon size={32} {...OUTCOME_ICONS[outcome]} />
      <View style={commonStyles.shrink}>
        <DriveText variant="title">{t(`drive.reportOutcomes.${outcome}`)}</DriveText>
        <DriveText variant="label" color="secondaryText" style={styles.countdown}>
          {t('drive.nextReport', { countdown: formatDuration(cooldownMs) })}
        </DriveText>
      </View>
    </View>
  );
}

export function DriveReportButton({ driveSession }: { driveSession: DriveSession }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const cooldownMs = useReportCooldownMs();
  if (cooldownMs > 0) return <CooldownButton cooldownMs={cooldownMs} />;
  return (
    <Touchable
      aria-label={t('report.reportJam')}
      onPress={() => void reportJamWhileDriving(runtime, driveSession)}
      style={[commonStyles.card, styles.button]}
    >
      <Icon name="megaphone-outline" size={32} color="danger" />
      <DriveText variant="largeTitle" style={commonStyles.shrink}>
        {t('report.reportJam')}
      </DriveText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.medium,
    minHeight: 84,
    paddingHorizontal: spacing.medium,
    backgroundColor: colors.surfaceRaised,
  },
  cooldownButton: { borderWidth: 1, borderColor: colors.separator, backgroundColor: colors.black },
  countdown: { fontVariant: ['tabular-nums'] },
});
