import { reportCategorySchema } from '@staulotse/core/schemas/report';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { DELAY_TYPE_ICONS } from '@/constants/icons';
import { commonStyles, spacing } from '@/constants/theme';
import { useReportDetails } from '@/lib/hooks/useReportDetails';
import { formatDuration } from '@/lib/reports/countdown';
import type { LocalReport } from '@/lib/reports/localReport';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { Tag } from '../Tag';
import { Typography } from '../Typography';
import { VoiceField } from './VoiceField';

interface DetailsCardProps extends Pick<ViewProps, 'onLayout'> {
  report: LocalReport;
}

export function DetailsCard({ report, onLayout }: DetailsCardProps): ReactNode {
  const { t } = useTranslation();
  const form = useReportDetails(report);
  if (!form.isOpen) return null;
  return (
    <View onLayout={onLayout} style={[commonStyles.card, commonStyles.cardContent]}>
      <View style={commonStyles.row}>
        <Icon name="chatbox-ellipses-outline" />
        <Typography role="heading" variant="headline" style={commonStyles.fill}>
          {t('report.details.title')}
        </Typography>
        <Tag
          label={t('report.details.timeLeft', { time: formatDuration(form.remainingMs) })}
          color="secondaryText"
        />
      </View>
      <View role="radiogroup" style={commonStyles.wrappingRow}>
        {reportCategorySchema.options.map((category) => (
          <Chip
            key={category}
            role="radio"
            label={t(`common.delayTypes.${category}`)}
            icon={DELAY_TYPE_ICONS[category]}
            isSelected={category === form.category}
            disabled={form.isSubmitting}
            onPress={() => form.toggleCategory(category)}
            style={styles.chip}
          />
        ))}
      </View>
      <VoiceField
        voiceDraft={form.voiceDraft}
        detailsWindow={report.detailsWindow}
        disabled={form.isSubmitting}
      />
      <Button
        label={t('report.details.add')}
        disabled={!form.canSubmit}
        isBusy={form.isSubmitting}
        onPress={form.submitDetails}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, minWidth: '48%', paddingHorizontal: spacing.small },
});
