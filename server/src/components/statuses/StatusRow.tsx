import { STATUS_MAX_AGE_MS } from '@staulotse/core/delay';
import { MINUTE_MS } from '@staulotse/core/duration';
import type { BulkStatusAction } from '@staulotse/core/schemas/admin/status';
import { formatSegmentTitle } from '@staulotse/core/segmentName';
import { calculateStatusAgeMs } from '@staulotse/core/statusExpiry';
import { Check, Eraser, Pencil } from 'lucide-react';
import type { ComponentProps, KeyboardEventHandler, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAge, formatDelay } from '@server/lib/i18n/formatting';
import { DelayBadge, DelayTypeBadge } from '../traffic/DelayBadges';
import { SegmentLabel } from '../traffic/SegmentLabel';
import { IconButton } from '../ui/Button';
import type { StatusRowData } from './statusRows';

export function SelectionCheckbox({
  label,
  ...attributes
}: ComponentProps<'input'> & { label: string }): ReactNode {
  return (
    <label className="grid h-9 cursor-pointer place-items-center pointer-coarse:h-11">
      <input type="checkbox" aria-label={label} className="size-4 cursor-pointer" {...attributes} />
    </label>
  );
}

function StatusAge({
  row: { status, expiryState },
  now,
}: {
  row: StatusRowData;
  now: Date;
}): ReactNode {
  const { t } = useTranslation();
  if (!status) return <span className="text-secondary">{t('statuses.neverSet')}</span>;
  const remainingMin = Math.ceil(
    (STATUS_MAX_AGE_MS - calculateStatusAgeMs(status, now)) / MINUTE_MS,
  );
  return (
    <>
      <p className="flex flex-wrap items-baseline gap-x-2 tabular-nums">
        {formatAge(status.updatedAt, now, t)}
        {expiryState === 'expiring' && (
          <strong className="text-xs font-semibold text-warning">
            {t('statuses.remaining', { minutes: remainingMin })}
          </strong>
        )}
      </p>
      <p className="truncate text-xs text-secondary">{status.updatedBy}</p>
    </>
  );
}

interface StatusRowProps {
  row: StatusRowData;
  now: Date;
  isSelected: boolean;
  /** Tab enters the table at one row. Arrow keys and shortcuts replace the other tab stops. */
  isTabStop: boolean;
  onKeyDown: KeyboardEventHandler;
  onToggle: () => void;
  onEdit: () => void;
  onAction: (action: BulkStatusAction) => void;
}

export function StatusRow(props: StatusRowProps): ReactNode {
  const { row, now, isSelected, isTabStop, onKeyDown, onToggle, onEdit, onAction } = props;
  const { segment, status, isCurrent, isConfirmable } = row;
  const { t } = useTranslation();
  return (
    <tr
      tabIndex={isTabStop ? 0 : -1}
      onKeyDown={onKeyDown}
      className="h-13 border-b -outline-offset-2 focus-within:bg-raised hover:bg-raised/60 has-checked:bg-accent/8"
    >
      <td>
        <SelectionCheckbox
          label={formatSegmentTitle(segment)}
          tabIndex={-1}
          checked={isSelected}
          onChange={onToggle}
        />
      </td>
      <td onClick={onEdit} className="cursor-pointer py-1.5 pr-3">
        <SegmentLabel segment={segment} />
      </td>
      <td onClick={onEdit} className="cursor-pointer py-1.5 pr-3">
        <div className="flex flex-wrap items-center gap-x-1.5 gap-y-0.5">
          <DelayBadge status={status} now={now} />
          {isCurrent && status?.delayType && <DelayTypeBadge delayType={status.delayType} />}
          {!isCurrent && status && (
            <span className="text-xs text-secondary">
              {t('statuses.lastDelay', { delay: formatDelay(status, t) })}
            </span>
          )}
        </div>
      </td>
      <td className="py-1.5">
        <StatusAge row={row} now={now} />
      </td>
      <td className="pr-2">
        <div className="flex justify-end">
          <IconButton
            icon={Check}
            label={t('statuses.confirm')}
            tabIndex={-1}
            disabled={!isConfirmable}
            onClick={() => onAction('confirm')}
            className="max-lg:hidden"
          />
          <IconButton
            icon={Eraser}
            label={t('statuses.clear')}
            tabIndex={-1}
            // A cleared row moves away, so the second click of a double-click hits the next row.
            onClick={({ detail: clickCount }) => clickCount <= 1 && onAction('clear')}
            className="max-lg:hidden"
          />
          <IconButton icon={Pencil} label={t('common.edit')} tabIndex={-1} onClick={onEdit} />
        </div>
      </td>
    </tr>
  );
}
