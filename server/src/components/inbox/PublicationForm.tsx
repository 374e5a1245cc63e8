import { isStatusStale } from '@staulotse/core/delay';
import { countCategories } from '@staulotse/core/reportGroups';
import { isDetailsWindowOpen } from '@staulotse/core/reportLimits';
import type { StatusInput } from '@staulotse/core/schemas/admin/status';
import type { JamReport } from '@staulotse/core/schemas/report';
import type { Segment } from '@staulotse/core/schemas/segment';
import { formatSegmentName } from '@staulotse/core/segmentName';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { publishDelay } from '@server/lib/browser/changes';
import { getServerTime } from '@server/lib/browser/serverClock';
import { formatDelay } from '@server/lib/i18n/formatting';
import { StatusForm } from '../traffic/StatusForm';
import type { StatusIndex } from '../traffic/statusIndex';

interface PublicationFormProps {
  segment: Segment;
  reports: JamReport[];
  statusIndex: StatusIndex;
  now: Date;
  onPublished: () => void;
}

/** Publishes a delay for `segment` and marks `reports` as reviewed. */
export function PublicationForm({
  segment,
  reports,
  statusIndex,
  now,
  onPublished,
}: PublicationFormProps): ReactNode {
  const { t } = useTranslation();
  const status = statusIndex.get(segment.id);
  const liveDelay =
    status && status.delayMin > 0 && !isStatusStale(status, now) ? status : undefined;
  const reportedType = countCategories(reports).at(0)?.category;

  async function publish(input: StatusInput): Promise<void> {
    const reportIds = reports.map(({ id }) => id);
    const { updatedCount } = await publishDelay({ ...input, segmentId: segment.id, reportIds });
    const openCount = reports.filter((report) =>
      isDetailsWindowOpen(report, getServerTime()),
    ).length;
    const sentences = [
      updatedCount > 0 && t('inbox.results.reviewed', { count: updatedCount }),
      openCount > 0 && t('inbox.results.leftOpen', { count: openCount }),
    ];
    const name = formatSegmentName(segment);
    toast.success(t('statuses.published', { delay: formatDelay(input, t), name }), {
      description: sentences.filter(Boolean).join(' '),
    });
    onPublished();
  }

  return (
    <StatusForm
      segmentId={segment.id}
      statusIndex={statusIndex}
      // An editor's type takes precedence: drivers at the end of a jam do not see its cause.
      defaultValues={{
        delayMin: liveDelay?.delayMin ?? null,
        delayType: liveDelay?.delayType ?? reportedType ?? null,
      }}
      onPublish={publish}
    />
  );
}
