import { toggleItem } from '@staulotse/core/collections';
import type { BulkStatusAction } from '@staulotse/core/schemas/admin/status';
import type { KeyboardEvent, ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { useIncrementalList } from '@server/lib/browser/useIncrementalList';
import type { StatusEdit } from './StatusDialog';
import { SelectionCheckbox, StatusRow } from './StatusRow';
import type { StatusRowData } from './statusRows';
import type { BulkActionHandler } from './useBulkStatusAction';

interface StatusTableProps {
  bodyRef: RefObject<HTMLTableSectionElement | null>;
  rows: StatusRowData[];
  now: Date;
  selectedIds: string[];
  onSelectionChange: (selectedIds: string[]) => void;
  onAction: BulkActionHandler;
  onEdit: (edit: StatusEdit) => void;
  onSearch: () => void;
}

export function StatusTable(props: StatusTableProps): ReactNode {
  const { bodyRef, rows, now, selectedIds, onSelectionChange, onAction, onEdit, onSearch } = props;
  const { t } = useTranslation();
  const { renderedItems, sentinelRef } = useIncrementalList(rows);
  const isEveryRowSelected = rows.every(({ segment }) => selectedIds.includes(segment.id));

  function focusRow(index: number): void {
    const elements = [...(bodyRef.current?.rows ?? [])];
    elements[Math.min(index, elements.length - 1)]?.focus();
  }

  function editRow(index: number, typedDigit?: number): void {
    // A saved row moves down the list, so its index then holds the next row to work on.
    onEdit({ row: rows[index], typedDigit, restoreFocus: () => focusRow(index) });
  }

  function toggleRow(index: number): void {
    onSelectionChange(toggleItem(selectedIds, rows[index].segment.id));
  }

  function applyAndAdvance(action: BulkStatusAction, index: number): void {
    onAction(action, [rows[index]]);
    focusRow(index + 1);
  }

  function handleKeyDown(event: KeyboardEvent, index: number): void {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    const commandsByKey: Record<string, (() => void) | undefined> = {
      arrowdown: () => focusRow(index + 1),
      arrowup: () => focusRow(index - 1),
      enter: () => editRow(index),
      // A key that is held down would otherwise run through the whole board.
      v: event.repeat ? undefined : () => applyAndAdvance('confirm', index),
      c: event.repeat ? undefined : () => applyAndAdvance('clear', index),
      x: () => toggleRow(index),
      ' ': () => toggleRow(index),
      '/': onSearch,
    };
    const runCommand = /^\d$/.test(event.key)
      ? () => editRow(index, Number(event.key))
      : commandsByKey[event.key.toLowerCase()];
    if (!runCommand) return;
    event.preventDefault();
    runCommand();
  }

  return (
    <div className="relative grow scroll-pt-10 overflow-y-auto [overflow-anchor:none]">
      <table className="w-full table-fixed">
        <thead className="sticky top-0 z-10 bg-sidebar text-left text-xs text-secondary">
          <tr className="*:font-medium">
            <th className="w-12">
              <SelectionCheckbox
                label={t('statuses.selectAll')}
                checked={isEveryRowSelected}
                onChange={() =>
                  onSelectionChange(isEveryRowSelected ? [] : rows.map(({ segment }) => segment.id))
                }
              />
            </th>
            <th>{t('statuses.segment')}</th>
            <th className="w-40 lg:w-1/4">{t('statuses.delay')}</th>
            <th className="w-28 lg:w-1/5">{t('statuses.age')}</th>
            <th className="w-13 lg:w-36">
              <span className="sr-only">{t('statuses.actions')}</span>
            </th>
          </tr>
        </thead>
        <tbody ref={bodyRef}>
          {renderedItems.map((row, index) => (
            <StatusRow
              key={row.segment.id}
              row={row}
              now={now}
              isSelected={selectedIds.includes(row.segment.id)}
              isTabStop={index === 0}
              onKeyDown={(event) => handleKeyDown(event, index)}
              onToggle={() => toggleRow(index)}
              onEdit={() => editRow(index)}
              onAction={(action) => applyAndAdvance(action, index)}
            />
          ))}
        </tbody>
      </table>
      <div ref={sentinelRef} />
    </div>
  );
}
