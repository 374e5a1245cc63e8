import {
  buildInstant,
  buildMotorwaySegments,
  buildRoute,
  buildSpeedCheck,
  buildStatus,
} from '@staulotse/dev/testing/builders';
import { expect, it } from 'vitest';
import { indexById } from './collections';
import { DEFAULT_SETTINGS } from './schemas/profile';
import { createWarningEvaluator } from './warnings';

const DEPARTURE = new Date('2027-03-01T07:15+01:00');

/** `statuses` apply to the route's sections in order. Returns the title and body of each warning. */
function evaluateTexts({
  locale = 'en',
  statuses = [],
  roadNames = [],
  segments = buildMotorwaySegments(),
}) {
  const freshStatuses = statuses.map((status, index) =>
    buildStatus({ segmentId: `south-${index + 1}`, ...status }),
  );
  const validity = { validFrom: buildInstant(0, DEPARTURE), validTo: buildInstant(60, DEPARTURE) };
  const traffic = {
    segmentsById: indexById(segments),
    freshStatuses: new Map(freshStatuses.map((status) => [status.segmentId, status])),
    speedChecks: roadNames.map((roadName) => buildSpeedCheck({ roadName, ...validity })),
    holidayDates: [],
  };
  const evaluateTrip = createWarningEvaluator(traffic, DEPARTURE);
  const warnings = evaluateTrip({ ...DEFAULT_SETTINGS, ...buildRoute(), trip: 'outbound', locale });
  return warnings.map(({ payload }) => payload);
}

it.each([
  ['en', 'Departure 07:15 – 11 min delay', 'Roadworks: Dornach – Hafenstraße (A7), +7 min'],
  ['de', 'Abfahrt 07:15 – 11 min Zeitverlust', 'Baustelle: Dornach – Hafenstraße (A7), +7 min'],
])(
  'names the departure, the total, the worst section and its cause in %s',
  (locale, title, body) => {
    const statuses = [{ delayMin: 4 }, { delayMin: 7, delayType: 'roadworks' }];

    expect(evaluateTexts({ locale, statuses })).toEqual([{ title, body }]);
  },
);

it.each([
  ['en', 'Departure 07:15 – accident on your route', 'Accident: Treffling – Dornach (A7)'],
  ['de', 'Abfahrt 07:15 – Unfall auf Ihrer Route', 'Unfall: Treffling – Dornach (A7)'],
])('mentions no delay for an accident at 0 min in %s', (locale, title, body) => {
  expect(evaluateTexts({ locale, statuses: [{ delayType: 'accident' }] })).toEqual([
    { title, body },
  ]);
});

it('also names an accident that is not on the worst section', () => {
  const [{ body }] = evaluateTexts({
    statuses: [{ delayMin: 1, delayType: 'accident' }, { delayMin: 3 }],
  });

  expect(body.split('\n')).toEqual([
    'Delay: Dornach – Hafenstraße (A7), +3 min',
    'Accident: Treffling – Dornach (A7), +1 min',
  ]);
});

it('excludes an inactive segment from the total', () => {
  const segments = buildMotorwaySegments().map((segment) => ({
    ...segment,
    active: segment.id !== 'south-1',
  }));

  const [{ title }] = evaluateTexts({ segments, statuses: [{ delayMin: 20 }, { delayMin: 5 }] });

  expect(title).toBe('Departure 07:15 – 5 min delay');
});

it.each([
  ['en', 'Departure 07:15 – speed check', 'On your route: A7 Dornach'],
  ['de', 'Abfahrt 07:15 – Radarkontrolle', 'Auf Ihrer Route: A7 Dornach'],
])('names the road of a speed check in %s', (locale, title, body) => {
  expect(evaluateTexts({ locale, roadNames: ['A7 Dornach'] })).toEqual([{ title, body }]);
});

it('combines several speed checks into one warning with three distinct roads', () => {
  expect(evaluateTexts({ roadNames: ['A7', 'A7', 'A1', 'B1', 'B3'] })).toEqual([
    { title: 'Departure 07:15 – 5 speed checks', body: 'On your route: A7, A1, B1 and more' },
  ]);
});
