import { expect, it } from 'vitest';
import {
  createDepartureGroup,
  expandDepartureGroups,
  groupDepartureSlots,
} from './departureGroups';

const MORNING_GROUP = {
  id: 'morning',
  time: '07:15',
  weekdays: [1, 2, 3, 4, 5],
  active: true,
  trip: 'outbound',
};
const GROUPS = [MORNING_GROUP, { ...MORNING_GROUP, id: 'evening', time: '16:30', trip: 'return' }];

it('expands a group to one slot per weekday', () => {
  expect(expandDepartureGroups([MORNING_GROUP]).map((slot) => slot.weekday)).toEqual([
    1, 2, 3, 4, 5,
  ]);
});

it('restores the groups from their slots', () => {
  expect(groupDepartureSlots(expandDepartureGroups(GROUPS))).toEqual(GROUPS);
});

it('keeps the slot ids when the time is edited', () => {
  const listSlotIds = (group) => expandDepartureGroups([group]).map((slot) => slot.id);

  expect(listSlotIds({ ...MORNING_GROUP, time: '07:30' })).toEqual(listSlotIds(MORNING_GROUP));
});

it('suggests the outbound trip as the first departure', () => {
  expect(createDepartureGroup('morning', [])).toEqual(MORNING_GROUP);
});

it.each(['07:15', '06:50'])('suggests the return trip after a first departure at %s', (time) => {
  expect(createDepartureGroup('evening', [{ ...MORNING_GROUP, time }])).toMatchObject({
    time: '16:30',
    trip: 'return',
  });
});

it('does not suggest a time that is in use', () => {
  expect(createDepartureGroup('evening', [{ ...MORNING_GROUP, time: '16:30' }]).time).toBe('06:30');
});
