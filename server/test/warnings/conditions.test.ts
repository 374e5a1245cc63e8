import { moveCoordinate } from '@staulotse/core/geometry';
import {
  buildMotorwaySegments,
  buildSegment,
  buildSlot,
  DORNACH,
  TREFFLING,
  VOEST,
} from '@staulotse/dev/testing/builders';
import { beforeEach, expect, it } from 'vitest';
import { upsertSegments } from '@server/lib/db/segments';
import {
  getMondayInstant,
  registerCommuter,
  relay,
  runWarningsAt,
  startScenario,
  storeDelay,
  storeMondaySpeedCheck,
} from './scenario';

beforeEach(startScenario);

async function collectPushKinds(time = '06:45') {
  await runWarningsAt(time);
  return relay
    .takePushes('phone')
    .map(({ kind }) => kind)
    .sort();
}

it.each([
  [4, []],
  [5, ['delay']],
])(
  'answers a total delay of %i min on two sections with %j',
  async (totalDelayMin, expectedKinds) => {
    await registerCommuter();
    await storeDelay({ segmentId: 'south-1', delayMin: 2 });
    await storeDelay({ segmentId: 'south-2', delayMin: totalDelayMin - 2 });

    expect(await collectPushKinds()).toEqual(expectedKinds);
  },
);

it('warns about an accident at 0 min', async () => {
  await registerCommuter();
  await storeDelay({ delayMin: 0, delayType: 'accident' });

  expect(await collectPushKinds()).toEqual(['delay']);
});

it('ignores a stale status', async () => {
  await registerCommuter();
  await storeDelay({ delayType: 'accident', updatedAt: getMondayInstant('06:29') });

  expect(await collectPushKinds()).toEqual([]);
});

it('ignores the status of an inactive segment', async () => {
  await registerCommuter();
  await storeDelay({ delayType: 'accident' });
  await upsertSegments([{ ...buildMotorwaySegments()[0], active: false }]);

  expect(await collectPushKinds()).toEqual([]);
});

it.each([
  [199, ['speedcheck']],
  [201, []],
])('answers a speed check %i m from the route with %j', async (distanceM, expectedKinds) => {
  const [start, end] = [moveCoordinate(VOEST, 1000, 0), moveCoordinate(VOEST, 1000, 180)];
  await upsertSegments([buildSegment({ id: 'meridian', path: [start, end] })]);
  await registerCommuter({ route: { start, end, segmentIds: ['meridian'] } });
  await storeMondaySpeedCheck(moveCoordinate(VOEST, distanceM, 90));

  expect(await collectPushKinds()).toEqual(expectedKinds);
});

it.each([
  ['06:00', '07:14', []],
  ['06:00', '07:15', ['speedcheck']],
  ['09:15', '10:00', ['speedcheck']],
  ['09:16', '10:00', []],
])(
  'answers a speed check from %s to %s with %j for 07:15',
  async (fromTime, toTime, expectedKinds) => {
    await registerCommuter();
    await storeMondaySpeedCheck({
      validFrom: getMondayInstant(fromTime),
      validTo: getMondayInstant(toTime),
    });

    expect(await collectPushKinds()).toEqual(expectedKinds);
  },
);

it('follows a segment geometry that changed after the route was saved', async () => {
  const detourPoint = moveCoordinate(DORNACH, 3000, 30);
  await registerCommuter();
  await storeMondaySpeedCheck(detourPoint);
  await upsertSegments([buildSegment({ id: 'south-1', path: [TREFFLING, detourPoint, DORNACH] })]);

  expect(await collectPushKinds()).toEqual(['speedcheck']);
});

it.each([
  [{}, ['delay', 'speedcheck']],
  [{ notifyDelays: false }, ['speedcheck']],
  [{ notifySpeedChecks: false }, ['delay']],
  [{ pushEndpoint: null }, []],
  [{ warningsPausedUntil: '2026-03-02' }, []],
  [{ warningsPausedUntil: '2026-03-01' }, ['delay', 'speedcheck']],
  [{ skipPublicHolidays: true }, ['delay', 'speedcheck']],
])('answers the profile %j with %j on 2026-03-02', async (profile, expectedKinds) => {
  await registerCommuter(profile);
  await storeDelay();
  await storeMondaySpeedCheck();

  expect(await collectPushKinds()).toEqual(expectedKinds);
});

it.each([
  [true, []],
  [false, ['delay']],
])(
  'answers skipPublicHolidays %s with %j for 00:15 on Easter Monday',
  async (skipPublicHolidays, expectedKinds) => {
    const sundayEvening = new Date('2027-03-28T23:45+02:00');
    await registerCommuter({
      skipPublicHolidays,
      route: { slots: [buildSlot({ time: '00:15' })] },
    });
    await storeDelay({ updatedAt: sundayEvening });

    expect(await collectPushKinds(sundayEvening)).toEqual(expectedKinds);
  },
);

it.each([
  ['south-1', []],
  ['north-1', ['delay']],
])(
  'answers a jam on %s with %j for the northbound return trip',
  async (segmentId, expectedKinds) => {
    await registerCommuter({ route: { slots: [buildSlot({ time: '16:30', trip: 'return' })] } });
    await storeDelay({ segmentId, updatedAt: getMondayInstant('16:00') });

    expect(await collectPushKinds('16:00')).toEqual(expectedKinds);
  },
);

it.each([{ active: false }, { weekday: 2 }])('ignores a slot with %j on Monday', async (slot) => {
  await registerCommuter({ route: { slots: [buildSlot(slot)] } });
  await storeDelay();

  expect(await collectPushKinds()).toEqual([]);
});

it("writes each push in its user's language", async () => {
  await registerCommuter({ locale: 'de', pushEndpoint: 'ios:german' });
  await registerCommuter({ locale: 'en', pushEndpoint: 'android:english' });
  await storeDelay();

  await runWarningsAt('06:45');

  expect(relay.takePushes('german')).toMatchObject([
    { title: 'Abfahrt 07:15 – 8 min Zeitverlust' },
  ]);
  expect(relay.takePushes('english')).toMatchObject([{ title: 'Departure 07:15 – 8 min delay' }]);
});
