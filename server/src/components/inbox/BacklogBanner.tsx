import { MAX_LISTED_REPORT_COUNT } from '@staulotse/core/schemas/admin/report';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { reviewOutdatedReports } from '@server/lib/browser/changes';
import { useWorkload } from '@server/lib/browser/queries';
import { useAction } from '@server/lib/browser/useAction';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/Dialog';

/** Says that the inbox is truncated or holds outdated reports, and offers to review those. */
export function BacklogBanner(): ReactNode {
  const { t } = useTranslation();
  const { runAction, isPending } = useAction();
  const { unreviewedReportCount = 0, outdatedReportCount = 0 } = useWorkload().data ?? {};
  const isTruncated = unreviewedReportCount > MAX_LISTED_REPORT_COUNT;
  const hasOutdatedReports = outdatedReportCount > 0;
  if (!isTruncated && !hasOutdatedReports) return null;

  async function reviewBacklog(): Promise<void> {
    const { updatedCount } = await reviewOutdatedReports();
    toast.success(t('inbox.results.reviewed', { count: updatedCount }));
  }

  const reviewButton = (
    <ConfirmDialog
      title={t('inbox.reviewOutdatedTitle')}
      description={t('inbox.reviewOutdatedHint')}
      confirmLabel={t('inbox.review')}
      onConfirm={() => runAction(reviewBacklog)}
    >
      <Button isPending={isPending}>{t('inbox.reviewOutdated')}</Button>
    </ConfirmDialog>
  );
  return (
    <Banner tone="accent" action={hasOutdatedReports && reviewButton}>
      {isTruncated &&
        t('inbox.truncated', {
          listedCount: MAX_LISTED_REPORT_COUNT,
          totalCount: unreviewedReportCount,
        })}{' '}
      {hasOutdatedReports && t('inbox.outdated', { count: outdatedReportCount })}
    </Banner>
  );
}
