import { CheckCheck, Eraser } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/Dialog';
import type { StatusRowData } from './statusRows';
import type { BulkActionHandler } from './useBulkStatusAction';

interface BulkActionBarProps {
  /** The selected rows if `isSelection` is true, and otherwise all rows that pass the filter. */
  rows: StatusRowData[];
  isSelection: boolean;
  isPending: boolean;
  onAction: BulkActionHandler;
}

export function BulkActionBar({
  rows,
  isSelection,
  isPending,
  onAction,
}: BulkActionBarProps): ReactNode {
  const { t } = useTranslation();
  const confirmableRows = rows.filter((row) => row.isConfirmable);
  // Captured when the confirmation opens, so that a change behind it counts as a conflict.
  const [rowsToClear, setRowsToClear] = useState(rows);
  return (
    <div className="flex flex-wrap items-center gap-2 border-b py-2 pr-3 pl-4">
      <p className="grow text-secondary">
        {t(isSelection ? 'statuses.selectedCount' : 'statuses.listedCount', { count: rows.length })}
      </p>
      <ConfirmDialog
        title={t('statuses.clearTitle', { count: rowsToClear.length })}
        description={t('statuses.clearHint')}
        confirmLabel={t('statuses.clear')}
        onConfirm={() => onAction('clear', rowsToClear)}
      >
        <Button
          icon={Eraser}
          disabled={isPending || rows.length === 0}
          onClick={() => setRowsToClear(rows)}
        >
          {t('statuses.clear')} ({rows.length})
        </Button>
      </ConfirmDialog>
      <Button
        variant="primary"
        icon={CheckCheck}
        disabled={confirmableRows.length === 0}
        isPending={isPending}
        onClick={() => onAction('confirm', confirmableRows)}
      >
        {t('statuses.confirm')} ({confirmableRows.length})
      </Button>
    </div>
  );
}
