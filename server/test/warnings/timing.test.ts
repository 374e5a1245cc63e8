import { MINUTE_MS } from '@staulotse/core/duration';
import { buildRoute, buildSlot } from '@staulotse/dev/testing/builders';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { requestJson } from '../requests';
import {
  countOutcomes,
  getMondayInstant,
  registerCommuter,
  relay,
  runWarningsAt,
  startScenario,
  storeDelay,
  storeMondaySpeedCheck,
} from './scenario';

beforeEach(startScenario);

/** Runs the warnings repeatedly during a constant jam, and returns the instant of each push. */
async function collectPushInstants(from, to, stepMinutes = 1) {
  const pushInstants = [];
  for (let nowMs = Date.parse(from); nowMs <= Date.parse(to); nowMs += stepMinutes * MINUTE_MS) {
    const now = new Date(nowMs);
    await storeDelay({ updatedAt: now });
    await runWarningsAt(now);
    pushInstants.push(...relay.takePushes('phone').map(() => now));
  }
  return pushInstants;
}

describe.each(['UTC', 'Europe/Vienna', 'America/New_York'])('host time zone %s', (timeZone) => {
  beforeEach(() => {
    vi.stubEnv('TZ', timeZone);
  });

  it('is in effect', () => {
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
  });

  it.each([
    ['2027-03-26', 5, '05:45'],
    ['2027-03-29', 1, '04:45'],
  ])('warns about 07:15 on %s (weekday %i) at %sZ', async (date, weekday, expectedTime) => {
    await registerCommuter({ route: { slots: [buildSlot({ weekday })] } });

    const pushInstants = [
      ...(await collectPushInstants(`${date}T04:44Z`, `${date}T04:46Z`)),
      ...(await collectPushInstants(`${date}T05:44Z`, `${date}T05:46Z`)),
    ];

    expect(pushInstants).toEqual([new Date(`${date}T${expectedTime}Z`)]);
  });

  it.each([
    ['2027-03-28', '01:00'],
    ['2027-10-31', '00:00'],
  ])('warns about Sunday 02:30 on %s once, at %sZ', async (date, expectedTime) => {
    await registerCommuter({ route: { slots: [buildSlot({ weekday: 7, time: '02:30' })] } });

    const pushInstants = await collectPushInstants(`${date}T00:45+01:00`, `${date}T02:30Z`, 15);

    expect(pushInstants).toEqual([new Date(`${date}T${expectedTime}Z`)]);
  });

  it('warns about Monday 00:15 on Sunday at 23:45, once', async () => {
    await registerCommuter({ route: { slots: [buildSlot({ time: '00:15' })] } });

    const pushInstants = await collectPushInstants(
      '2027-02-28T23:40+01:00',
      '2027-03-01T00:20+01:00',
      5,
    );

    expect(pushInstants).toEqual([new Date('2027-02-28T23:45+01:00')]);
  });
});

it('sends a warning late when no worker ran at the due minute', async () => {
  await registerCommuter();
  await storeDelay({ updatedAt: getMondayInstant('07:10') });

  await runWarningsAt('07:14');

  expect(relay.notifications).toHaveLength(1);
});

it('sends nothing when the first run is at departure', async () => {
  await registerCommuter();
  await storeDelay({ updatedAt: getMondayInstant('07:10') });

  await runWarningsAt('07:15');

  expect(relay.notifications).toEqual([]);
});

it('logs a warning as expired when the departure passes during the run', async () => {
  await registerCommuter();
  await storeDelay({ updatedAt: getMondayInstant('07:10') });
  const getCurrentTime = vi
    .fn()
    .mockReturnValueOnce(getMondayInstant('07:14'))
    .mockReturnValue(getMondayInstant('07:15'));

  await runWarningsAt('07:14', { getCurrentTime });
  await runWarningsAt('07:15');

  expect(await countOutcomes()).toEqual({ 'failed expired': 1 });
});

it('warns about an accident that follows a speed check warning', async () => {
  await registerCommuter();
  await storeMondaySpeedCheck();
  await runWarningsAt('06:45');
  await storeDelay({ delayType: 'accident', updatedAt: getMondayInstant('07:00') });

  await runWarningsAt('07:01');

  expect(relay.takePushes('phone')).toMatchObject([{ kind: 'speedcheck' }, { kind: 'delay' }]);
});

it('applies a changed lead time to the next evaluation', async () => {
  const token = await registerCommuter({ leadMinutes: 5 });
  await storeDelay();
  await runWarningsAt('06:45');
  expect(relay.notifications).toEqual([]);

  await requestJson('PATCH', '/me', { token, json: { leadMinutes: 60 } });
  await runWarningsAt('06:46');

  expect(relay.notifications).toHaveLength(1);
});

it.each([
  ["the slot's time was edited", { time: '07:10' }],
  ['the slot was recreated with a new id', { id: 'recreated' }],
])('sends no second warning after %s', async (_change, slot) => {
  const token = await registerCommuter();
  await storeDelay();
  await runWarningsAt('06:45');

  await requestJson('PUT', '/route', { token, json: buildRoute({ slots: [buildSlot(slot)] }) });
  await runWarningsAt('06:46');

  expect(relay.notifications).toHaveLength(1);
});

it('warns about each of two slots on one day', async () => {
  const slots = [buildSlot(), buildSlot({ id: 'earlier', time: '07:00' })];
  await registerCommuter({ route: { slots } });
  await storeDelay();

  await runWarningsAt('06:45');

  expect(relay.notifications.map(({ title }) => title)).toEqual([
    'Departure 07:00 – 8 min delay',
    'Departure 07:15 – 8 min delay',
  ]);
});
