import { groupItems } from './collections';
import type { DepartureSlot, Trip } from './schemas/route';

/** One row of the Route Editor: a time with its weekdays. It is stored as one slot per weekday. */
export interface DepartureGroup {
  id: string;
  time: string;
  weekdays: number[];
  active: boolean;
  trip: Trip;
}

// A slot id is "<group id>:<weekday>", so it stays the same when the group's time is edited.
const SLOT_ID_SEPARATOR = ':';

export function expandDepartureGroups(groups: readonly DepartureGroup[]): DepartureSlot[] {
  return groups.flatMap(({ id, weekdays, ...fields }) =>
    weekdays.map((weekday) => ({ id: `${id}${SLOT_ID_SEPARATOR}${weekday}`, weekday, ...fields })),
  );
}

export function groupDepartureSlots(slots: readonly DepartureSlot[]): DepartureGroup[] {
  const slotsByGroupId = groupItems(slots, (slot) => slot.id.split(SLOT_ID_SEPARATOR)[0]);
  return [...slotsByGroupId].map(([id, groupSlots]) => {
    const { time, active, trip } = groupSlots[0];
    return { id, time, weekdays: groupSlots.map((slot) => slot.weekday), active, trip };
  });
}

const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];
const SUGGESTED_DEPARTURES: Pick<DepartureGroup, 'time' | 'trip'>[] = [
  { time: '07:15', trip: 'outbound' },
  { time: '16:30', trip: 'return' },
  { time: '06:30', trip: 'outbound' },
  { time: '17:30', trip: 'return' },
  { time: '08:00', trip: 'outbound' },
  { time: '12:00', trip: 'return' },
  { time: '18:30', trip: 'return' },
];

/** Returns a Monday-to-Friday group at a time that none of `existingGroups` uses. */
export function createDepartureGroup(
  id: string,
  existingGroups: readonly DepartureGroup[],
): DepartureGroup {
  const usedTimes = existingGroups.map((group) => group.time);
  // The second group is the return trip also after the user has edited the time of the first.
  const candidates = [
    ...SUGGESTED_DEPARTURES.slice(existingGroups.length),
    ...SUGGESTED_DEPARTURES,
  ];
  const departure = candidates.find(({ time }) => !usedTimes.includes(time)) ?? candidates[0];
  return { id, ...departure, weekdays: WORKING_WEEKDAYS, active: true };
}
