import { filterBySearchQuery } from '@staulotse/core/textSearch';
import { Plus } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { CardHeader } from '../ui/Card';
import { NoMatches } from '../ui/EmptyState';
import { ListButton, ScrollList } from '../ui/ScrollList';
import { SearchInput } from '../ui/SearchInput';

interface RecordListProps<Item> {
  /** A hidden list keeps its search query while the form is open. */
  isHidden: boolean;
  records: readonly Item[];
  createLabel: string;
  emptyState: ReactNode;
  getSearchText: (record: Item) => string;
  renderRecord: (record: Item) => ReactNode;
  onCreate: () => void;
  onSelect: (record: Item) => void;
}

export function RecordList<Item extends { id: string }>(props: RecordListProps<Item>): ReactNode {
  const { isHidden, records, createLabel, emptyState, getSearchText, renderRecord } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  if (isHidden) return null;

  const matches = filterBySearchQuery(records, query, getSearchText);
  return (
    <>
      <CardHeader>
        <SearchInput
          label={t('common.search')}
          value={query}
          onQueryChange={setQuery}
          className="basis-28"
        />
        <Button variant="primary" icon={Plus} onClick={props.onCreate}>
          {createLabel}
        </Button>
      </CardHeader>
      {records.length === 0 && emptyState}
      {records.length > 0 && matches.length === 0 && <NoMatches />}
      {matches.length > 0 && (
        <ScrollList
          items={matches}
          renderItem={(record) => (
            <ListButton key={record.id} onClick={() => props.onSelect(record)}>
              {renderRecord(record)}
            </ListButton>
          )}
        />
      )}
    </>
  );
}
