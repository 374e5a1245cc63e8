import { SECOND_MS } from '@staulotse/core/duration';
import type { BulkStatusAction } from '@staulotse/core/schemas/admin/status';
import { formatSegmentTitle } from '@staulotse/core/segmentName';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { saveStatusesInBulk } from '@server/lib/browser/changes';
import { useAction } from '@server/lib/browser/useAction';
import { formatDelay } from '@server/lib/i18n/formatting';
import type { StatusRowData } from './statusRows';

const MAX_NAMED_SEGMENT_COUNT = 3;
const WARNING_DURATION_MS = 12 * SECOND_MS;

export type BulkActionHandler = (action: BulkStatusAction, rows: readonly StatusRowData[]) => void;

/** One key changes a row without a question, so the editor must see what it replaced. */
function describeRow({ segment, status }: StatusRowData, t: TFunction): string {
  const lastDelay = status && t('statuses.lastDelay', { delay: formatDelay(status, t) });
  return [formatSegmentTitle(segment), lastDelay].filter(Boolean).join(', ');
}

function warnAboutSegments(
  title: string,
  segmentIds: string[],
  rows: readonly StatusRowData[],
): void {
  if (segmentIds.length === 0) return;
  const names = rows
    .filter(({ segment }) => segmentIds.includes(segment.id))
    .slice(0, MAX_NAMED_SEGMENT_COUNT)
    .map(({ segment }) => formatSegmentTitle(segment));
  if (segmentIds.length > names.length) names.push('…');
  toast.warning(title, { description: names.join(', '), duration: WARNING_DURATION_MS });
}

/** Confirms or clears rows, and names the segments that were left unchanged. */
export function useBulkStatusAction(): { applyAction: BulkActionHandler; isPending: boolean } {
  const { t } = useTranslation();
  const { runAction, isPending } = useAction();
  return {
    isPending,
    applyAction: (action, rows) =>
      runAction(async () => {
        const targets = rows.map(({ segment, status }) => ({
          segmentId: segment.id,
          expectedUpdatedAt: status?.updatedAt ?? null,
        }));
        const { updatedCount, conflictSegmentIds, skippedSegmentIds } = await saveStatusesInBulk({
          action,
          targets,
        });
        if (updatedCount > 0) {
          toast.success(t(`statuses.results.${action}`, { count: updatedCount }), {
            description: rows.length === 1 && describeRow(rows[0], t),
          });
        }
        const skippedTitle = t('statuses.results.skipped', { count: skippedSegmentIds.length });
        warnAboutSegments(skippedTitle, skippedSegmentIds, rows);
        const conflictTitle = t('statuses.results.conflict', { count: conflictSegmentIds.length });
        warnAboutSegments(conflictTitle, conflictSegmentIds, rows);
      }),
  };
}
