import { buildSlot } from '@staulotse/dev/testing/builders';
import { expect, it } from 'vitest';
import { findNextDeparture } from './departures';

const MONDAY_NOON = new Date('2027-03-01T11:00Z');

it('finds the earliest remaining departure of today', () => {
  const slots = ['18:00', '07:15', '16:30'].map((time) => buildSlot({ time }));

  expect(findNextDeparture(slots, MONDAY_NOON).departsAt).toEqual(new Date('2027-03-01T15:30Z'));
});

it("finds next week's departure once today's has passed", () => {
  expect(findNextDeparture([buildSlot()], MONDAY_NOON).departsAt).toEqual(
    new Date('2027-03-08T06:15Z'),
  );
});

it('ignores an inactive slot', () => {
  expect(findNextDeparture([buildSlot({ active: false })], MONDAY_NOON)).toBeNull();
});
