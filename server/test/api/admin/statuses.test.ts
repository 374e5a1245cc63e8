import { buildInstant, buildMotorwaySegments, buildSegment } from '@staulotse/dev/testing/builders';
import { storeStatus } from '@staulotse/dev/testing/trafficRows';
import { beforeEach, describe, expect, it } from 'vitest';
import { upsertSegments } from '@server/lib/db/segments';
import { listAttributedStatuses } from '@server/lib/db/segmentStatuses';
import { ANNA, BERND, signInNewEditor } from '../../editorRequests';
import { requestJson } from '../../requests';

const ACCIDENT = { delayMin: 12, delayType: 'accident' };
let request;

beforeEach(async () => {
  await upsertSegments(buildMotorwaySegments());
  ({ request } = await signInNewEditor());
});

async function storeAccident(ageMinutes) {
  const updatedAt = buildInstant(-ageMinutes);
  await storeStatus({ ...ACCIDENT, updatedAt });
  return updatedAt;
}

async function applyAction(action, expectedUpdatedAt, segmentId = 'south-1') {
  const targets = [{ segmentId, expectedUpdatedAt }];
  return (await request('PATCH', '/statuses', { action, targets })).body;
}

describe('PUT /admin/statuses/:segmentId', () => {
  it("publishes the status without the editor's name", async () => {
    await request('PUT', '/statuses/south-1', ACCIDENT);

    expect((await requestJson('GET', '/statuses')).body).toEqual([
      { segmentId: 'south-1', ...ACCIDENT, updatedAt: expect.any(String) },
    ]);
  });

  it('shows other editors who set the status', async () => {
    await request('PUT', '/statuses/south-1', ACCIDENT);

    expect((await request('GET', '/statuses')).body).toMatchObject([{ updatedBy: ANNA.name }]);
  });

  it('accepts the current expectedUpdatedAt', async () => {
    const input = { delayMin: 3, expectedUpdatedAt: await storeAccident(1) };

    expect((await request('PUT', '/statuses/south-1', input)).body.delayMin).toBe(3);
  });

  it.each([buildInstant(-60), null])('responds 409 to expectedUpdatedAt %s', async (expected) => {
    await storeAccident(1);
    const input = { delayMin: 3, expectedUpdatedAt: expected };

    expect((await request('PUT', '/statuses/south-1', input)).status).toBe(409);
  });

  it('accepts only one of several concurrent first statuses', async () => {
    const responses = await Promise.all(
      [1, 2, 3].map((delayMin) =>
        request('PUT', '/statuses/south-1', { delayMin, expectedUpdatedAt: null }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  it.each([{ delayMin: -1 }, { delayMin: 1.5 }, { delayMin: 1e12 }, { delayType: 'fog' }])(
    'responds 400 to %j',
    async (overrides) => {
      const input = { ...ACCIDENT, ...overrides };

      expect((await request('PUT', '/statuses/south-1', input)).status).toBe(400);
    },
  );

  it.each(['unknown', '%00'])('responds 404 to the segment id %s', async (segmentId) => {
    expect((await request('PUT', `/statuses/${segmentId}`, ACCIDENT)).status).toBe(404);
  });

  it('responds 409 for an inactive segment', async () => {
    await upsertSegments([buildSegment({ id: 'closed', active: false })]);

    expect((await request('PUT', '/statuses/closed', ACCIDENT)).status).toBe(409);
  });
});

describe('PATCH /admin/statuses', () => {
  it.each([14, 40])('renews a status that is %i minutes old with its delay', async (ageMinutes) => {
    const startedAt = buildInstant(0);
    await applyAction('confirm', await storeAccident(ageMinutes));

    expect(await listAttributedStatuses()).toMatchObject([
      { ...ACCIDENT, updatedAt: expect.toSatisfy((updatedAt) => updatedAt >= startedAt) },
    ]);
  });

  it('does not confirm a status older than an hour', async () => {
    const updatedAt = await storeAccident(61);
    await applyAction('confirm', updatedAt);

    expect(await listAttributedStatuses()).toMatchObject([{ updatedAt }]);
  });

  it('does not confirm a segment that has no status', async () => {
    expect((await applyAction('confirm', null)).skippedSegmentIds).toEqual(['south-1']);
  });

  it('clears a status to 0 minutes without a type', async () => {
    await applyAction('clear', await storeAccident(600));

    expect(await listAttributedStatuses()).toMatchObject([{ delayMin: 0, delayType: null }]);
  });

  it('clears a segment that has no status', async () => {
    expect((await applyAction('clear', null)).updatedCount).toBe(1);
  });

  it('skips an unknown segment', async () => {
    expect((await applyAction('clear', null, 'unknown')).skippedSegmentIds).toEqual(['unknown']);
  });

  it.each(['confirm', 'clear'])("%s keeps another editor's newer status", async (action) => {
    const expectedUpdatedAt = await storeAccident(5);
    const otherEditor = await signInNewEditor(BERND);
    const { body: status } = await otherEditor.request('PUT', '/statuses/south-1', ACCIDENT);

    expect((await applyAction(action, expectedUpdatedAt)).conflictSegmentIds).toEqual(['south-1']);
    expect(await listAttributedStatuses()).toEqual([status]);
  });

  it('accepts 200 targets with the longest ids', async () => {
    const ids = Array.from({ length: 200 }, (_, index) => String(index).padStart(200, 'x'));
    await upsertSegments(ids.map((id) => buildSegment({ id })));
    const targets = ids.map((segmentId) => ({ segmentId, expectedUpdatedAt: null }));

    const { body } = await request('PATCH', '/statuses', { action: 'clear', targets });

    expect(body.updatedCount).toBe(200);
  });
});

it.each([
  [5, 0],
  [11, 1],
  [16, 0],
])('counts a status that is %i minutes old as %i expiring', async (ageMinutes, expectedCount) => {
  await storeAccident(ageMinutes);

  expect((await request('GET', '/workload')).body.expiringStatusCount).toBe(expectedCount);
});
