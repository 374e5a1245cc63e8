import type { Segment } from '@staulotse/core/schemas/segment';
import { searchSegments } from '@staulotse/core/segmentSearch';
import { X } from 'lucide-react';
import { useState, type KeyboardEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/Button';
import { ListButton } from '../ui/ScrollList';
import { SearchInput } from '../ui/SearchInput';
import { SegmentLabel } from './SegmentLabel';

const MAX_SUGGESTION_COUNT = 30;

interface SegmentPickerProps {
  label: string;
  hint?: string;
  error?: string;
  segments: readonly Segment[];
  selectedIds: readonly string[];
  allowsMultiple?: boolean;
  onChange: (selectedIds: string[]) => void;
}

/** Lists the selected segments, and suggests further active ones for a search query. */
export function SegmentPicker(props: SegmentPickerProps): ReactNode {
  const { label, hint, error, segments, selectedIds, allowsMultiple, onChange } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const hasQuery = query.trim() !== '';
  const selectedSegments = segments.filter(({ id }) => selectedIds.includes(id));
  const candidates = segments.filter(({ id, active }) => active && !selectedIds.includes(id));
  const suggestions = hasQuery
    ? searchSegments(candidates, query).slice(0, MAX_SUGGESTION_COUNT)
    : [];

  function selectSegment({ id }: Segment): void {
    onChange([...selectedIds, id]);
    setQuery('');
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== 'Enter') return;
    // Enter would submit the surrounding form.
    event.preventDefault();
    if (suggestions.length > 0) selectSegment(suggestions[0]);
  }

  return (
    <fieldset className="flex min-w-0 flex-col gap-1.5">
      <legend className="mb-1.5 font-medium">{label}</legend>
      {selectedSegments.map((segment) => (
        <div key={segment.id} className="flex items-center rounded-lg bg-raised py-1.5 pr-1.5 pl-3">
          <SegmentLabel segment={segment} />
          <IconButton
            icon={X}
            label={t('common.deselect', { name: segment.name })}
            onClick={() => onChange(selectedIds.filter((id) => id !== segment.id))}
          />
        </div>
      ))}
      {(allowsMultiple || selectedIds.length === 0) && (
        <SearchInput
          label={t('common.searchSegments')}
          value={query}
          onQueryChange={setQuery}
          onKeyDown={handleKeyDown}
        />
      )}
      {hasQuery && (
        <ul ref={scrollIntoView} className="max-h-52 divide-y overflow-y-auto rounded-lg border">
          {suggestions.map((segment) => (
            <ListButton key={segment.id} onClick={() => selectSegment(segment)}>
              <SegmentLabel segment={segment} />
            </ListButton>
          ))}
          {suggestions.length === 0 && (
            <li className="p-3 text-secondary">{t('common.noMatches')}</li>
          )}
        </ul>
      )}
      {hint && <p className="text-xs text-secondary">{hint}</p>}
      {error && (
        <p role="alert" className="text-xs text-danger">
          {error}
        </p>
      )}
    </fieldset>
  );
}

function scrollIntoView(element: Element | null): void {
  element?.scrollIntoView({ block: 'nearest' });
}
