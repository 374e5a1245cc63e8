import { encodePath } from '@staulotse/core/geometry';
import { createDemoSegments } from '@staulotse/dev/seed/demoSegments';
import {
  buildMotorwaySegments,
  buildSegment,
  DORNACH,
  VOEST,
} from '@staulotse/dev/testing/builders';
import sql from 'sql-template-tag';
import { beforeEach, describe, expect, it } from 'vitest';
import { runQuery } from '@server/lib/db/client';
import { findSegmentsByIds, listSegments, upsertSegments } from '@server/lib/db/segments';
import { signInNewEditor } from '../../editorRequests';

const INPUT = { name: 'Dornach – Voest', road: 'B3', geometry: encodePath([DORNACH, VOEST]) };
let request;

beforeEach(async () => {
  await upsertSegments(buildMotorwaySegments());
  ({ request } = await signInNewEditor());
});

async function getOppositeId(segmentId) {
  return (await findSegmentsByIds([segmentId]))[0].oppositeSegmentId;
}

describe('POST /admin/segments', () => {
  it('creates an active section with a derived id', async () => {
    expect(await request('POST', '/segments', INPUT)).toMatchObject({
      status: 201,
      body: { ...INPUT, id: 'section-b3-dornach-voest', kind: 'section', active: true },
    });
  });

  it('creates a hotspot from one point', async () => {
    const input = { ...INPUT, geometry: encodePath([VOEST]) };

    expect((await request('POST', '/segments', input)).body.kind).toBe('hotspot');
  });

  it('responds 409 to a duplicate', async () => {
    await request('POST', '/segments', INPUT);

    expect((await request('POST', '/segments', INPUT)).status).toBe(409);
  });

  it('does not overwrite a renamed segment that has the derived id', async () => {
    const { id } = (await request('POST', '/segments', INPUT)).body;
    await request('PATCH', `/segments/${id}`, { name: 'Renamed' });

    expect((await request('POST', '/segments', INPUT)).status).toBe(201);
    expect(await findSegmentsByIds([id])).toMatchObject([{ name: 'Renamed' }]);
  });

  it.each([
    [{ geometry: '' }, 'geometry must be an encoded polyline'],
    [{ geometry: 'not a polyline\0' }, 'geometry must be an encoded polyline'],
    [{ geometry: '~'.repeat(500) }, 'geometry must be an encoded polyline'],
    [{ geometry: encodePath([{ lat: 52.5, lng: 13.4 }]) }, 'outside Austria'],
    [{ geometry: encodePath([VOEST, VOEST]) }, '2 distinct positions'],
    [{ oppositeSegmentId: 'unknown' }, 'oppositeSegmentId must name another segment'],
  ])('names the cause of invalid input %#', async (overrides, expectedMessage) => {
    const { body } = await request('POST', '/segments', { ...INPUT, ...overrides });

    expect(body.error.message).toMatch(expectedMessage);
  });
});

describe('PATCH /admin/segments/:id', () => {
  it('deactivates a segment and keeps its other fields', async () => {
    const [segment] = buildMotorwaySegments();
    await request('PATCH', `/segments/${segment.id}`, { active: false });

    expect(await findSegmentsByIds([segment.id])).toEqual([{ ...segment, active: false }]);
  });

  it('links the new opposite back and unlinks both former opposites', async () => {
    await request('PATCH', '/segments/south-1', { oppositeSegmentId: 'north-2' });

    const oppositeIds = await Promise.all(['north-2', 'north-1', 'south-2'].map(getOppositeId));
    expect(oppositeIds).toEqual(['south-1', null, null]);
  });

  it('refuses a segment as its own opposite', async () => {
    const { status } = await request('PATCH', '/segments/south-1', {
      oppositeSegmentId: 'south-1',
    });

    expect(status).toBe(400);
  });

  it('responds 404 to an unknown id', async () => {
    expect((await request('PATCH', '/segments/unknown', {})).status).toBe(404);
  });
});

describe('/admin/segments.geojson', () => {
  it('imports its own export into an empty database unchanged', async () => {
    const closedSegment = buildSegment({ name: '"Alte" Brücke', road: null, active: false });
    await upsertSegments([...createDemoSegments(), closedSegment]);
    const segments = await listSegments();
    const { body: geoJson } = await request('GET', '/segments.geojson');
    await runQuery(sql`DELETE FROM segments`);

    await request('POST', '/segments.geojson', geoJson);

    expect(await listSegments()).toEqual(segments);
  });

  it('accepts a file above the size limit of a JSON body', async () => {
    const { body: geoJson } = await request('GET', '/segments.geojson');
    const largeFile = { ...geoJson, attribution: 'x'.repeat(200_000) };

    expect((await request('POST', '/segments.geojson', largeFile)).body).toEqual({
      createdCount: 0,
      updatedCount: 6,
    });
  });

  it('names the invalid feature', async () => {
    const feature = { type: 'Feature', properties: { name: 'Broken' }, geometry: null };

    expect((await request('POST', '/segments.geojson', feature)).body.error.message).toMatch(
      'Feature 1 "Broken"',
    );
  });
});
