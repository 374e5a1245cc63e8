import type { AttributedStatus } from '@staulotse/core/schemas/admin/status';
import type { Segment } from '@staulotse/core/schemas/segment';
import { useMemo, useRef, useState, type KeyboardEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '@server/lib/browser/serverClock';
import { indexStatuses } from '../traffic/statusIndex';
import { CardHeader } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';
import { NoMatches } from '../ui/EmptyState';
import { SearchInput } from '../ui/SearchInput';
import { BulkActionBar } from './BulkActionBar';
import { ShortcutLegend } from './ShortcutLegend';
import { StatusDialog, type StatusEdit } from './StatusDialog';
import { buildStatusRows, STATUS_FILTERS, type StatusFilterName } from './statusRows';
import { StatusTable } from './StatusTable';
import { useBulkStatusAction } from './useBulkStatusAction';

const FILTER_NAMES = Object.keys(STATUS_FILTERS) as StatusFilterName[];

interface StatusBoardProps {
  segments: Segment[];
  statuses: AttributedStatus[];
}

export function StatusBoard({ segments, statuses }: StatusBoardProps): ReactNode {
  const { t } = useTranslation();
  const now = useServerTime();
  const { applyAction, isPending } = useBulkStatusAction();
  const searchRef = useRef<HTMLInputElement>(null);
  const tableBodyRef = useRef<HTMLTableSectionElement>(null);
  const [query, setQuery] = useState('');
  const [filterName, setFilterName] = useState<StatusFilterName>('all');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [edit, setEdit] = useState<StatusEdit | null>(null);

  const statusIndex = useMemo(() => indexStatuses(statuses), [statuses]);
  const searchedRows = useMemo(
    () => buildStatusRows(segments, statusIndex, query, now),
    [segments, statusIndex, query, now],
  );
  const rows = searchedRows.filter(STATUS_FILTERS[filterName]);
  const selectedRows = rows.filter(({ segment }) => selectedIds.includes(segment.id));
  const filterOptions = FILTER_NAMES.map((value) => ({
    value,
    label: t(`statuses.filters.${value}`),
    count: searchedRows.filter(STATUS_FILTERS[value]).length,
  }));

  function handleSearchKeyDown(event: KeyboardEvent): void {
    if (event.key !== 'ArrowDown' && event.key !== 'Enter') return;
    event.preventDefault();
    tableBodyRef.current?.rows[0].focus();
  }

  return (
    <>
      <CardHeader>
        <SearchInput
          ref={searchRef}
          label={t('common.searchSegments')}
          value={query}
          autoFocus
          onQueryChange={setQuery}
          onFocus={(event) => event.target.select()}
          onKeyDown={handleSearchKeyDown}
          className="basis-56"
        />
        <ChipGroup
          label={t('common.filter')}
          options={filterOptions}
          value={filterName}
          onChange={setFilterName}
        />
      </CardHeader>
      <BulkActionBar
        rows={selectedRows.length > 0 ? selectedRows : rows}
        isSelection={selectedRows.length > 0}
        isPending={isPending}
        onAction={(action, targetRows) => {
          applyAction(action, targetRows);
          setSelectedIds([]);
        }}
      />
      {rows.length === 0 ? (
        <NoMatches />
      ) : (
        <StatusTable
          bodyRef={tableBodyRef}
          rows={rows}
          now={now}
          selectedIds={selectedIds}
          onSelectionChange={setSelectedIds}
          onAction={applyAction}
          onEdit={setEdit}
          onSearch={() => searchRef.current?.focus()}
        />
      )}
      <ShortcutLegend />
      {edit && <StatusDialog edit={edit} statusIndex={statusIndex} onClose={() => setEdit(null)} />}
    </>
  );
}
