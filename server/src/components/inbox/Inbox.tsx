import { indexById } from '@staulotse/core/collections';
import { indexFreshStatuses } from '@staulotse/core/delay';
import { createSegmentLocator } from '@staulotse/core/nearestSegment';
import { groupReports, preferDelayedDirection } from '@staulotse/core/reportGroups';
import type { StoredReportState } from '@staulotse/core/schemas/admin/report';
import type { AttributedStatus } from '@staulotse/core/schemas/admin/status';
import type { JamReport } from '@staulotse/core/schemas/report';
import type { Segment } from '@staulotse/core/schemas/segment';
import { Inbox as InboxIcon } from 'lucide-react';
import dynamic from 'next/dynamic';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '@server/lib/browser/serverClock';
import { NoSegments } from '../traffic/NoSegments';
import { indexStatuses } from '../traffic/statusIndex';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { GroupDetail } from './GroupDetail';
import { GroupList } from './GroupList';

const InboxMap = dynamic(() => import('./InboxMap'), { ssr: false });

interface InboxProps {
  state: StoredReportState;
  reports: JamReport[];
  segments: Segment[];
  statuses: AttributedStatus[];
}

export function Inbox({ state, reports, segments, statuses }: InboxProps): ReactNode {
  const { t } = useTranslation();
  const now = useServerTime();
  const locateSegment = useMemo(() => createSegmentLocator(segments), [segments]);
  const segmentsById = useMemo(() => indexById(segments), [segments]);
  const locatedGroups = useMemo(
    () => groupReports(reports, locateSegment),
    [reports, locateSegment],
  );
  const freshStatuses = indexFreshStatuses(statuses, now);
  const groups = locatedGroups.map((group) =>
    preferDelayedDirection(group, segmentsById, freshStatuses),
  );
  const statusIndex = useMemo(() => indexStatuses(statuses), [statuses]);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const selectedGroup = groups.find(({ key }) => key === selectedKey);
  // Otherwise the next report on that segment would open the form and take the focus.
  if (selectedKey !== null && !selectedGroup) setSelectedKey(null);

  function closeGroup(key: string): void {
    // The editor may have selected the next group while this one was being saved.
    setSelectedKey((currentKey) => (currentKey === key ? null : currentKey));
  }

  const emptyState =
    segments.length === 0 ? (
      <NoSegments />
    ) : (
      <EmptyState
        icon={InboxIcon}
        title={t(`inbox.empty.${state}`)}
        hint={state === 'received' ? t('inbox.emptyHint') : undefined}
      />
    );

  return (
    <div className="flex min-h-0 grow gap-3">
      <Card aria-label={t('inbox.groups')} className="w-2/5 max-w-88 shrink-0">
        {groups.length === 0 ? (
          emptyState
        ) : (
          <GroupList
            groups={groups}
            selectedGroup={selectedGroup}
            statusIndex={statusIndex}
            now={now}
            onSelect={setSelectedKey}
          />
        )}
      </Card>
      <div className="flex min-w-0 grow flex-col gap-3 xl:flex-row">
        {selectedGroup && (
          <GroupDetail
            key={selectedGroup.key}
            group={selectedGroup}
            isEditable={state === 'received'}
            segments={segments}
            statusIndex={statusIndex}
            now={now}
            onClose={() => closeGroup(selectedGroup.key)}
          />
        )}
        <Card aria-label={t('common.map')} className="min-h-1/5 flex-1">
          <InboxMap
            groups={groups}
            selectedGroup={selectedGroup}
            segments={segments}
            freshStatuses={freshStatuses}
            onSelect={setSelectedKey}
          />
        </Card>
      </div>
    </div>
  );
}
