import {
  buildMotorwaySegments,
  buildRoute,
  buildSegment,
  DORNACH,
  HAFENSTRASSE,
  TREFFLING,
  VOEST,
} from '@staulotse/dev/testing/builders';
import { expect, it } from 'vitest';
import { indexById } from './collections';
import { createRouteDraft, resolveDraftEndpoints, validateRouteDraft } from './routeDraft';

const twoWaySection = buildSegment({ id: 'two-way', path: [DORNACH, TREFFLING] });
const segmentsById = indexById([...buildMotorwaySegments(), twoWaySection]);
const draft = createRouteDraft(buildRoute(), segmentsById, '');
const [group] = draft.departureGroups;

it('returns the same route for an unedited draft', () => {
  expect(validateRouteDraft(draft, segmentsById)).toEqual({ route: buildRoute(), errors: {} });
});

it.each([
  [{ name: 'invalidName' }, { name: ' ' }],
  [{ segments: 'noSegments' }, { segmentIds: [] }],
  [{ departures: 'noWeekdays' }, { departureGroups: [{ ...group, weekdays: [] }] }],
  [{ departures: 'duplicateDeparture' }, { departureGroups: [group, { ...group, id: 'other' }] }],
])('reports %j', (expectedErrors, patch) => {
  expect(validateRouteDraft({ ...draft, ...patch }, segmentsById)).toEqual({
    route: null,
    errors: expectedErrors,
  });
});

it('infers the start of a two-way first section from the second section', () => {
  const patch = { start: null, end: null, segmentIds: ['two-way', 'south-2'] };

  expect(resolveDraftEndpoints({ ...draft, ...patch }, segmentsById)).toEqual({
    start: TREFFLING,
    end: HAFENSTRASSE,
  });
});

it('moves the inferred endpoints of a stored route with its segments', () => {
  const route = buildRoute({ start: DORNACH, end: HAFENSTRASSE, segmentIds: ['south-2'] });
  const editedDraft = {
    ...createRouteDraft(route, segmentsById, ''),
    segmentIds: ['south-1', 'south-2', 'south-3'],
  };

  expect(resolveDraftEndpoints(editedDraft, segmentsById)).toEqual({
    start: TREFFLING,
    end: VOEST,
  });
});

it('keeps the picked endpoints of a stored route', () => {
  const route = buildRoute({ start: TREFFLING, end: VOEST, segmentIds: ['south-2'] });

  expect(createRouteDraft(route, segmentsById, '')).toMatchObject({ start: TREFFLING, end: VOEST });
});
