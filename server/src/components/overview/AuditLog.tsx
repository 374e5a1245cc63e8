import { AUDIT_PAGE_SIZE, type AuditEntry } from '@staulotse/core/schemas/admin/audit';
import { ChevronLeft, ChevronRight, ScrollText } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuditEntries } from '@server/lib/browser/queries';
import { formatDateTime, formatDelay } from '@server/lib/i18n/formatting';
import { IconButton } from '../ui/Button';
import { Card, CardHeader } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { QueryBoundary } from '../ui/QueryBoundary';

function AuditTable({ entries }: { entries: AuditEntry[] }): ReactNode {
  const { t } = useTranslation();
  if (entries.length === 0) {
    return (
      <EmptyState
        icon={ScrollText}
        title={t('overview.audit.empty')}
        hint={t('overview.audit.emptyHint')}
      />
    );
  }
  return (
    <table className="w-full table-fixed text-left [&_:is(td,th)]:px-4 [&_:is(td,th)]:py-2.5">
      <thead className="bg-sidebar text-xs text-secondary">
        <tr className="*:font-medium">
          <th className="w-44">{t('common.viennaTime')}</th>
          <th className="w-1/5">{t('overview.audit.editor')}</th>
          <th>{t('overview.audit.change')}</th>
        </tr>
      </thead>
      <tbody className="align-top wrap-anywhere">
        {entries.map(
          ({ id, createdAt, editorName, action, details: { subject, count, delay } }) => (
            <tr key={id} className="border-t">
              <td className="text-secondary tabular-nums">{formatDateTime(createdAt, t)}</td>
              <td>{editorName}</td>
              <td>
                {t(`overview.audit.actions.${action}`, {
                  count: count ?? 1,
                  delay: delay && formatDelay(delay, t),
                })}
                {subject && <span className="text-secondary"> · {subject}</span>}
              </td>
            </tr>
          ),
        )}
      </tbody>
    </table>
  );
}

export function AuditLog(): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'overview.audit' });
  // The `beforeId` of each page after the first, up to the current page.
  const [cursors, setCursors] = useState<number[]>([]);
  return (
    <QueryBoundary queries={{ entries: useAuditEntries(cursors.at(-1)) }}>
      {({ entries }) => (
        <Card aria-label={t('title')} className="shrink-0 grow">
          <CardHeader title={t('title')}>
            <IconButton
              icon={ChevronLeft}
              label={t('newer')}
              disabled={cursors.length === 0}
              onClick={() => setCursors(cursors.slice(0, -1))}
            />
            <IconButton
              icon={ChevronRight}
              label={t('older')}
              disabled={entries.length < AUDIT_PAGE_SIZE}
              onClick={() => setCursors([...cursors, entries[entries.length - 1].id])}
            />
          </CardHeader>
          <AuditTable entries={entries} />
        </Card>
      )}
    </QueryBoundary>
  );
}
