import type { ReportGroup } from '@staulotse/core/reportGroups';
import { useState, type ReactNode } from 'react';
import type { StatusIndex } from '../traffic/statusIndex';
import { ListButton, ScrollList } from '../ui/ScrollList';
import { GroupSummary } from './GroupSummary';

interface GroupListProps {
  groups: ReportGroup[];
  selectedGroup: ReportGroup | undefined;
  statusIndex: StatusIndex;
  now: Date;
  onSelect: (groupKey: string) => void;
}

/** Returns the groups of `keys` in that order, followed by the other groups. */
function orderByKeys(groups: readonly ReportGroup[], keys: readonly string[]): ReportGroup[] {
  return [
    ...keys.flatMap((key) => groups.find((group) => group.key === key) ?? []),
    ...groups.filter(({ key }) => !keys.includes(key)),
  ];
}

export function GroupList(props: GroupListProps): ReactNode {
  const { groups, selectedGroup, statusIndex, now, onSelect } = props;
  // Each new report moves its group to the top, which must not swap the row under the pointer.
  const [frozenKeys, setFrozenKeys] = useState<string[]>([]);

  return (
    <div
      className="flex min-h-0 grow flex-col"
      onPointerEnter={() => setFrozenKeys(groups.map(({ key }) => key))}
      onPointerLeave={() => setFrozenKeys([])}
    >
      <ScrollList
        items={orderByKeys(groups, frozenKeys)}
        renderItem={(group) => (
          <ListButton
            key={group.key}
            isSelected={group === selectedGroup}
            onClick={() => onSelect(group.key)}
          >
            <GroupSummary group={group} statusIndex={statusIndex} now={now} />
          </ListButton>
        )}
      />
    </div>
  );
}
