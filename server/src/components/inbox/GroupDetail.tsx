import type { ReportGroup } from '@staulotse/core/reportGroups';
import { isDetailsWindowOpen } from '@staulotse/core/reportLimits';
import type { FinalReportState } from '@staulotse/core/schemas/admin/report';
import type { Segment } from '@staulotse/core/schemas/segment';
import { ArrowLeftRight, Ban, CheckCheck, X } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { saveGroupState } from '@server/lib/browser/changes';
import { useAction } from '@server/lib/browser/useAction';
import { SegmentLabel } from '../traffic/SegmentLabel';
import { SegmentPicker } from '../traffic/SegmentPicker';
import type { StatusIndex } from '../traffic/statusIndex';
import { Banner } from '../ui/Banner';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmDialog } from '../ui/Dialog';
import { ScrollList } from '../ui/ScrollList';
import { GroupLabel } from './GroupSummary';
import { PublicationForm } from './PublicationForm';
import { ReportRow } from './ReportRow';

interface GroupDetailProps {
  group: ReportGroup;
  isEditable: boolean;
  segments: Segment[];
  statusIndex: StatusIndex;
  now: Date;
  onClose: () => void;
}

function GroupActions({
  group,
  now,
  onClose,
}: Pick<GroupDetailProps, 'group' | 'now' | 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const { runAction, isPending } = useAction();
  const currentIds = group.reports.map(({ id }) => id);
  const openCount = group.reports.filter((report) => isDetailsWindowOpen(report, now)).length;
  // A report that arrives while the confirmation is open is not rejected unseen.
  const [idsToReject, setIdsToReject] = useState(currentIds);

  function finalizeReports(reportIds: string[], state: FinalReportState): void {
    runAction(async () => {
      const { updatedCount } = await saveGroupState({ reportIds, state });
      const hasSkippedReports = state === 'reviewed' && openCount > 0;
      toast.success(t(`inbox.results.${state}`, { count: updatedCount }), {
        description: hasSkippedReports && t('inbox.results.leftOpen', { count: openCount }),
      });
      onClose();
    });
  }

  return (
    <div className="flex flex-wrap gap-2 *:grow">
      <Button
        icon={CheckCheck}
        disabled={isPending || openCount === currentIds.length}
        onClick={() => finalizeReports(currentIds, 'reviewed')}
      >
        {t('inbox.reviewGroup')}
      </Button>
      <ConfirmDialog
        title={t('inbox.rejectGroupTitle', { count: idsToReject.length })}
        description={t('inbox.rejectGroupHint')}
        confirmLabel={t('inbox.reject')}
        onConfirm={() => finalizeReports(idsToReject, 'rejected')}
      >
        <Button icon={Ban} disabled={isPending} onClick={() => setIdsToReject(currentIds)}>
          {t('inbox.rejectGroup')}
        </Button>
      </ConfirmDialog>
    </div>
  );
}

export function GroupDetail(props: GroupDetailProps): ReactNode {
  const { group, isEditable, segments, statusIndex, now, onClose } = props;
  const { t } = useTranslation();
  const [targetId, setTargetId] = useState(group.segment?.id ?? null);
  const target = segments.find(({ id }) => id === targetId);
  const opposite = segments.find(({ id, active }) => active && id === target?.oppositeSegmentId);

  return (
    <Card
      aria-label={t('inbox.selectedGroup')}
      className="overflow-y-auto max-xl:flex-3 xl:w-96 xl:shrink-0"
    >
      <header className="flex items-center gap-1 border-b py-2.5 pr-2 pl-4">
        {group.segment && target ? <SegmentLabel segment={target} /> : <GroupLabel group={group} />}
        {isEditable && opposite && (
          <IconButton
            icon={ArrowLeftRight}
            label={t('inbox.switchDirection')}
            onClick={() => setTargetId(opposite.id)}
          />
        )}
        <IconButton icon={X} label={t('common.close')} onClick={onClose} />
      </header>
      {isEditable && (
        <div className="flex flex-col gap-3 border-b p-4">
          {group.isDirectionUnknown && (
            <Banner tone="accent">{t('inbox.directionUnknownHint')}</Banner>
          )}
          {!group.segment && (
            <SegmentPicker
              label={t('inbox.targetSegment')}
              segments={segments}
              selectedIds={targetId ? [targetId] : []}
              onChange={([id]) => setTargetId(id ?? null)}
            />
          )}
          {target && (
            <PublicationForm
              segment={target}
              reports={group.reports}
              statusIndex={statusIndex}
              now={now}
              onPublished={onClose}
            />
          )}
          <GroupActions group={group} now={now} onClose={onClose} />
        </div>
      )}
      <ScrollList
        // Voice messages come first, because only they need individual attention.
        items={[
          ...group.reports.filter(({ voiceKey }) => voiceKey),
          ...group.reports.filter(({ voiceKey }) => !voiceKey),
        ]}
        renderItem={(report) => <ReportRow key={report.id} report={report} now={now} />}
      />
    </Card>
  );
}
