import { SECOND_MS } from '@staulotse/core/duration';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { commonStyles, type ColorName } from '@/constants/theme';
import { useNow } from '@/lib/hooks/useNow';
import { useLocationFormatter, type LocationFormatter } from '@/lib/hooks/useReportLocation';
import { formatTimestamp } from '@/lib/i18n/formatting';
import { formatDuration } from '@/lib/reports/countdown';
import { isPendingReport, type LocalReport } from '@/lib/reports/localReport';
import { Icon, type IconName } from '../Icon';
import { SectionHeading } from '../SectionHeading';
import { Typography } from '../Typography';

const STATE_ICONS: Record<LocalReport['state'], { name: IconName; color: ColorName }> = {
  queued: { name: 'time-outline', color: 'delayModerate' },
  sent: { name: 'cloud-upload-outline', color: 'accent' },
  received: { name: 'checkmark-circle-outline', color: 'delayNone' },
  reviewed: { name: 'checkmark-done-circle', color: 'delayNone' },
  rejected: { name: 'remove-circle-outline', color: 'secondaryText' },
  failed: { name: 'alert-circle-outline', color: 'danger' },
};

function listNotes(report: LocalReport, formatLocation: LocationFormatter, t: TFunction): string[] {
  const { state, location, category, voiceDurationS, hasVoiceFailed } = report;
  const wasSent = !isPendingReport(report) && state !== 'failed';
  const details = [
    category && t(`common.delayTypes.${category}`),
    voiceDurationS &&
      t('report.voice.attached', { duration: formatDuration(voiceDurationS * SECOND_MS) }),
    hasVoiceFailed && t('report.details.outcomes.voiceFailed'),
  ];
  return [
    location ? formatLocation(location) : wasSent && t('report.location.missing'),
    details.filter(Boolean).join(' · '),
  ].flatMap((note) => note || []);
}

interface ReportListProps {
  title?: string;
  reports: readonly LocalReport[];
}

export function ReportList({ title, reports }: ReportListProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const formatLocation = useLocationFormatter();
  if (reports.length === 0) return null;
  return (
    <>
      {title && <SectionHeading title={title} />}
      <View style={commonStyles.card}>
        {reports.map((report, index) => (
          <View
            key={report.id}
            accessible
            style={[commonStyles.listRow, index > 0 && commonStyles.topSeparator]}
          >
            <Icon {...STATE_ICONS[report.state]} size={24} />
            <View style={commonStyles.fill}>
              <View style={[commonStyles.wrappingRow, styles.heading]}>
                <Typography style={commonStyles.shrink}>
                  {t(`report.states.${report.state}`)}
                </Typography>
                <Typography variant="caption" color="secondaryText">
                  {formatTimestamp(report.createdAt, now)}
                </Typography>
              </View>
              {listNotes(report, formatLocation, t).map((note) => (
                <Typography key={note} variant="caption" color="secondaryText">
                  {note}
                </Typography>
              ))}
            </View>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ heading: { justifyContent: 'space-between', rowGap: 0 } });
