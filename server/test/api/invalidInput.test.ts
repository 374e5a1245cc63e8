import { DEFAULT_SETTINGS } from '@staulotse/core/schemas/profile';
import {
  buildHazardSpot,
  buildInstant,
  buildMotorwaySegments,
  buildRoute,
  buildSegment,
  buildSpeedCheck,
  VOEST,
} from '@staulotse/dev/testing/builders';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { beforeEach, describe, expect, it } from 'vitest';
import { runQuery } from '@server/lib/db/client';
import { upsertSegments } from '@server/lib/db/segments';
import { ANNA, signInNewEditor } from '../editorRequests';
import { createMutatedJsonArbitrary } from '../invalidJson';
import { postReport } from '../reports';
import { API_ROUTES, sendRequest, signInCommuter } from '../requests';

const PROPERTY_OPTIONS = { seed: 20_270_301, numRuns: 400 };
const STORED_REPORT_ID = '00000000-0000-4000-8000-000000000001';
const NEW_REPORT_ID = '00000000-0000-4000-8000-000000000002';

const STATUS = { delayMin: 8, delayType: 'accident', expectedUpdatedAt: null };
const NOTICE = {
  headline: 'Sperre',
  text: 'Text',
  validFrom: buildInstant(0),
  validTo: buildInstant(60),
  segmentIds: ['south-1'],
};
const FEATURE = {
  type: 'Feature',
  id: 'imported',
  properties: { name: 'Imported', road: 'A7', oppositeSegmentId: null, hazard: true },
  geometry: { type: 'Point', coordinates: [VOEST.lng, VOEST.lat] },
};

const VALID_BODIES = {
  'PATCH /me': { ...DEFAULT_SETTINGS, locale: 'de', pushEndpoint: 'ios:token' },
  'PUT /route': buildRoute(),
  'PUT /favourites': { webcamIds: ['webcam-1'] },
  'POST /reports': {
    id: NEW_REPORT_ID,
    createdAt: buildInstant(-60),
    ...VOEST,
    accuracyM: 5,
    headingDeg: 90,
  },
  'PATCH /reports/[id]': { category: 'weather', voiceKey: null },
  'POST /typical-delay': { segmentIds: ['south-1'], departsAt: buildInstant(0) },
  'POST /admin/auth/sign-in/email': { email: ANNA.email, password: ANNA.password },
  'PUT /admin/statuses/[segmentId]': STATUS,
  'PATCH /admin/statuses': {
    action: 'clear',
    targets: [{ segmentId: 'south-1', expectedUpdatedAt: null }],
  },
  'PATCH /admin/reports': { state: 'rejected', reportIds: [STORED_REPORT_ID] },
  'PATCH /admin/reports/[id]': { state: 'rejected' },
  'POST /admin/reports/publish': { ...STATUS, segmentId: 'south-1', reportIds: [STORED_REPORT_ID] },
  'POST /admin/segments': buildSegment(),
  'PATCH /admin/segments/[id]': buildSegment(),
  'POST /admin/segments.geojson': { type: 'FeatureCollection', features: [FEATURE] },
  'POST /admin/hazards': buildHazardSpot(),
  'PATCH /admin/hazards/[id]': buildHazardSpot(),
  'POST /admin/speedchecks': buildSpeedCheck(),
  'PATCH /admin/speedchecks/[id]': buildSpeedCheck(),
  'POST /admin/notices': NOTICE,
  'PATCH /admin/notices/[id]': NOTICE,
  'PATCH /admin/webcams/[id]': { isHidden: true },
};
const ENDPOINTS_WITHOUT_JSON_BODY = [
  'POST /auth/anonymous',
  'POST /reports/[id]/voice',
  'POST /admin/auth/sign-out',
  'POST /admin/reports/review-outdated',
];

const ENDPOINTS = [];
for (const { path, loadModule } of API_ROUTES.filter(({ path }) => !path.includes('...'))) {
  ENDPOINTS.push(...Object.keys(await loadModule()).map((method) => `${method} ${path}`));
}

let editor;
let token;

beforeEach(async () => {
  await upsertSegments(buildMotorwaySegments());
  editor = await signInNewEditor();
  ({ token } = await signInCommuter());
  await postReport({ token }, { id: STORED_REPORT_ID });
});

function sendBody(method, path, body, mediaType = 'application/json') {
  return sendRequest(method, path, {
    token,
    body,
    headers: { Cookie: editor.cookie, 'Content-Type': mediaType },
  });
}

async function findExistingId(collectionPath) {
  if (collectionPath.endsWith('/reports')) return STORED_REPORT_ID;
  const record = VALID_BODIES[`POST ${collectionPath}`];
  if (!record) return 'south-1';
  return (await (await sendBody('POST', collectionPath, JSON.stringify(record))).json()).id;
}

/** Replaces the path parameter by the id of a stored resource, so that the body is processed. */
async function resolvePath(routePath) {
  const [collectionPath, parameter] = routePath.split('/[');
  return parameter ? `${collectionPath}/${await findExistingId(collectionPath)}` : routePath;
}

it('has a case for every endpoint that accepts a body', () => {
  expect(ENDPOINTS.filter((endpoint) => endpoint.startsWith('P')).sort()).toEqual(
    [...Object.keys(VALID_BODIES), ...ENDPOINTS_WITHOUT_JSON_BODY].sort(),
  );
});

describe('no server error', () => {
  it.each(Object.entries(VALID_BODIES))('for a mutated body of %s', async (endpoint, validBody) => {
    const [method, routePath] = endpoint.split(' ');
    const path = await resolvePath(routePath);

    const property = fc.asyncProperty(createMutatedJsonArbitrary(validBody), async (body) => {
      await runQuery(sql`DELETE FROM jam_reports WHERE id = ${NEW_REPORT_ID}`);
      expect((await sendBody(method, path, body)).status).toBeLessThan(500);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('for random bytes as a voice upload', async () => {
    const path = `/reports/${STORED_REPORT_ID}/voice`;
    const partHeader = '--x\r\nContent-Disposition: form-data; name="voice"; filename="a"\r\n\r\n';
    const prefixes = fc.constantFrom('', partHeader, `${partHeader}\0\0\0\x10ftypM4A \0\0\0\0`);

    const property = fc.asyncProperty(
      prefixes,
      fc.uint8Array({ size: 'medium' }),
      async (prefix, bytes) => {
        const body = new Blob([prefix, bytes, '\r\n--x--\r\n']);
        expect(
          (await sendBody('POST', path, body, 'multipart/form-data; boundary=x')).status,
        ).toBeLessThan(500);
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each(ENDPOINTS.filter((endpoint) => endpoint.includes('[')))(
    'for a NUL id in %s',
    async (endpoint) => {
      const [method, routePath] = endpoint.split(' ');

      const response = await sendBody(
        method,
        routePath.replace(/\[\w+\]/, 'a%00'),
        JSON.stringify(VALID_BODIES[endpoint]),
      );

      expect(response.status).toBe(404);
    },
  );
});
