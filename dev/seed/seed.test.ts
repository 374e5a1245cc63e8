import { indexFreshStatuses } from '@staulotse/core/delay';
import { beforeEach, expect, it } from 'vitest';
import { listSegments } from '@server/lib/db/segments';
import { listStatuses } from '@server/lib/db/segmentStatuses';
import { listCurrentNotices } from '@server/lib/db/trafficNotices';
import { loadTypicalDelay } from '@server/lib/delayHistory/loadTypicalDelay';
import { countRows } from '../../server/test/database';
import { storeStatus } from '../testing/trafficRows';
import { seedDatabase } from './seedDatabase';
import { simulateTraffic } from './trafficSimulator';

beforeEach(() => seedDatabase());

it('seeds no commuter', async () => {
  expect(await countRows('users')).toBe(0);
});

it('simulates a fresh status for every segment', async () => {
  await simulateTraffic(new Date());

  const freshStatuses = indexFreshStatuses(await listStatuses(), new Date());
  expect(freshStatuses.size).toBe((await listSegments()).length);
});

it("does not overwrite an editor's status", async () => {
  const [{ id: segmentId }] = await listSegments();
  await storeStatus({ segmentId, delayMin: 77 });

  await simulateTraffic(new Date());

  expect(await listStatuses()).toContainEqual(expect.objectContaining({ segmentId, delayMin: 77 }));
});

it('seeds enough history for every step around a morning departure', async () => {
  const segmentIds = (await listSegments()).map((segment) => segment.id);

  const { steps } = await loadTypicalDelay(
    { segmentIds, departsAt: '2027-03-01T06:15:00Z' },
    new Date(),
  );

  expect(steps).toHaveLength(9);
});

it('has two current traffic notices after seeding twice', async () => {
  await seedDatabase();

  expect(await listCurrentNotices(new Date())).toHaveLength(2);
});
