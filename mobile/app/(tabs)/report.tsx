import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CooldownRing } from '@/components/report/CooldownRing';
import { DetailsCard } from '@/components/report/DetailsCard';
import { LocationPill } from '@/components/report/LocationPill';
import { ReportButton } from '@/components/report/ReportButton';
import { ReportList } from '@/components/report/ReportList';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Typography } from '@/components/Typography';
import { commonStyles, spacing } from '@/constants/theme';
import { useRecentReports } from '@/lib/hooks/useRecentReports';
import { useReportAnnouncements } from '@/lib/hooks/useReportAnnouncements';
import { useReportCooldownMs } from '@/lib/hooks/useReportCooldown';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { useScrollIntoView } from '@/lib/hooks/useScrollIntoView';

export default function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  const { reportQueue } = useRuntime();
  const cooldownMs = useReportCooldownMs();
  const reports = useRecentReports();
  useReportAnnouncements();
  const { scrollViewRef, handleViewportLayout, handleTargetLayout } = useScrollIntoView();
  const [latestReport, ...earlierReports] = reports;
  const hasCurrentReport =
    reports.length > 0 && (cooldownMs > 0 || latestReport.detailsWindow !== null);

  return (
    <View style={commonStyles.screen}>
      <ScreenHeader title={t('common.tabs.report')} />
      <ScrollView
        ref={scrollViewRef}
        onLayout={handleViewportLayout}
        contentContainerStyle={[commonStyles.screenContent, styles.content]}
      >
        {cooldownMs > 0 ? (
          <CooldownRing remainingMs={cooldownMs} />
        ) : (
          <View style={styles.hero}>
            <ReportButton onPress={() => reportQueue.enqueueReport()} />
            <Typography style={commonStyles.centeredText}>{t('report.hint')}</Typography>
            <LocationPill />
          </View>
        )}
        {hasCurrentReport ? (
          <>
            <ReportList reports={[latestReport]} />
            {latestReport.detailsWindow && (
              <DetailsCard
                key={latestReport.id}
                report={latestReport}
                onLayout={handleTargetLayout}
              />
            )}
            <ReportList title={t('report.earlierReports')} reports={earlierReports} />
          </>
        ) : (
          <ReportList title={t('report.recentReports')} reports={reports} />
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.large },
});
