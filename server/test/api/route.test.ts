import { decodePath } from '@staulotse/core/geometry';
import {
  buildMotorwaySegments,
  buildRoute,
  buildSlot,
  DORNACH,
  HAFENSTRASSE,
  TREFFLING,
} from '@staulotse/dev/testing/builders';
import { beforeEach, expect, it } from 'vitest';
import { upsertSegments } from '@server/lib/db/segments';
import { countRows } from '../database';
import { requestJson, signInCommuter } from '../requests';

let token;
const putRoute = (overrides) =>
  requestJson('PUT', '/route', { token, json: buildRoute(overrides) });

beforeEach(async () => {
  await upsertSegments(buildMotorwaySegments());
  ({ token } = await signInCommuter());
});

it('returns the stored route', async () => {
  await putRoute();

  expect((await requestJson('GET', '/route', { token })).body).toMatchObject(buildRoute());
});

it("does not return another user's route", async () => {
  await putRoute();

  expect((await requestJson('GET', '/route', await signInCommuter())).status).toBe(404);
});

it('builds the polyline through the segments in order', async () => {
  const { body } = await putRoute();

  expect(decodePath(body.polyline)).toEqual([TREFFLING, DORNACH, HAFENSTRASSE]);
});

it('keeps the id of an edited slot', async () => {
  const [slot] = (await putRoute({ slots: [buildSlot({ id: undefined })] })).body.slots;

  const { body } = await putRoute({ slots: [{ ...slot, time: '07:30' }] });

  expect(body.slots).toMatchObject([{ id: slot.id, time: '07:30' }]);
});

it('accepts a slot id that another user has', async () => {
  await putRoute();
  ({ token } = await signInCommuter());

  await putRoute();

  expect(await countRows('departure_slots')).toBe(2);
});

it('keeps one route after concurrent saves', async () => {
  const responses = await Promise.all(Array.from({ length: 5 }, () => putRoute()));

  expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
});

it('stores SQL and markup in the name as text', async () => {
  const name = `<b>'); DROP TABLE routes;--`;

  expect((await putRoute({ name })).body.name).toBe(name);
});

const eightSlots = [1, 2, 3, 4, 5, 6, 7, 8].map((hour) =>
  buildSlot({ id: `${hour}`, time: `0${hour}:00` }),
);

it.each([
  ['name must have 1 to 40 characters', { name: '  ' }],
  ['name must not contain NUL', { name: 'a\0' }],
  ['segmentIds must be an array of 1 to 100', { segmentIds: [] }],
  ['segmentIds must name existing segments, got "nowhere"', { segmentIds: ['nowhere'] }],
  ['segmentIds must not contain a segment id twice', { segmentIds: ['south-1', 'south-1'] }],
  ['slots must have at most 7 distinct times', { slots: eightSlots }],
  ['slots.0.time must be a time in the format HH:MM', { slots: [buildSlot({ time: '24:00' })] }],
])('rejects a route with "%s"', async (expectedMessage, overrides) => {
  const { status, body } = await putRoute(overrides);

  expect(status).toBe(400);
  expect(body.error.message).toContain(expectedMessage);
});

it('deletes the route with its slots', async () => {
  await putRoute();

  await requestJson('DELETE', '/route', { token });

  expect((await requestJson('GET', '/route', { token })).status).toBe(404);
  expect(await countRows('departure_slots')).toBe(0);
});
