import { webcamSchema } from '@staulotse/core/schemas/webcam';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { listWebcamProviderStates } from '@server/lib/db/webcamProviders';
import { listWebcams, listWebcamsForEditors, setWebcamHidden } from '@server/lib/db/webcams';
import { requestJson } from '../requests';
import {
  WEBCAM_ID,
  buildFeature,
  buildStation,
  runCatalogueSync,
  startScriptedProviders,
  stubEnvironment,
} from '../webcamProviders';

let providers;

beforeEach(async () => {
  providers = await startScriptedProviders();
});

async function syncStations(stations) {
  providers.responses['/regional/json'] = stations;
  await runCatalogueSync('regional');
  return listWebcams();
}

async function spyOnWarnings() {
  return vi.spyOn((await import('@server/lib/logger')).logger, 'warn');
}

describe('regional provider', () => {
  it('lists a camera with the coordinate of its station', async () => {
    await runCatalogueSync('regional');

    expect((await requestJson('GET', '/webcams')).body).toEqual([
      webcamSchema.parse({
        id: WEBCAM_ID,
        name: 'B127 Puchenau',
        source: 'regional',
        lat: 48.31,
        lng: 14.24,
        imageUrl: `/api/webcams/${WEBCAM_ID}/image`,
        imageTakenAt: null,
        active: true,
      }),
    ]);
  });

  it('numbers the published cameras of one station', async () => {
    expect(await syncStations([buildStation({ KAM4_Freigabe: 1 })])).toMatchObject([
      { id: 'regional-7-1', name: 'B127 Puchenau (1)' },
      { id: 'regional-7-4', name: 'B127 Puchenau (4)' },
    ]);
  });

  it('reads every page of the layer', async () => {
    providers.responses['/layer/query'] = ({ url }, response) => {
      const page = url.endsWith('&resultOffset=1')
        ? { features: [buildFeature(8)] }
        : { features: [buildFeature(7)], exceededTransferLimit: true };
      response.end(JSON.stringify(page));
    };

    expect(await syncStations([buildStation(), buildStation({ STATIONSADRESSE: 8 })])).toHaveLength(
      2,
    );
  });

  it.each([
    ['outside the region', { x: 14.74, y: 47.9 }],
    ['without a coordinate', null],
  ])('skips a station %s', async (_description, geometry) => {
    providers.responses['/layer/query'].features[1] = buildFeature(8, geometry);

    expect(await syncStations([buildStation(), buildStation({ STATIONSADRESSE: 8 })])).toHaveLength(
      1,
    );
  });

  it.each([
    ['null', null],
    ['an id that is a path', buildStation({ STATIONSADRESSE: '../8' })],
    ['a NUL in its name', buildStation({ STATIONSADRESSE: 8, STATIONSNAME: 'a\0' })],
  ])('drops and logs a row with %s', async (_description, row) => {
    const logWarning = await spyOnWarnings();

    expect(await syncStations([row, buildStation()])).toMatchObject([{ id: WEBCAM_ID }]);
    expect(logWarning.mock.calls).toMatchObject([[{ rowIndex: 0 }, expect.any(String)]]);
  });

  it('stores a repeated row once', async () => {
    expect(await syncStations([buildStation(), buildStation()])).toHaveLength(1);
  });

  it('accepts a byte order mark', async () => {
    const body = Buffer.from(`\uFEFF${JSON.stringify([buildStation()])}`);

    expect(await syncStations(body)).toHaveLength(1);
  });
});

describe('motorway provider', () => {
  async function syncCameras(...overridesPerCamera) {
    providers.responses['/motorway/list'] = overridesPerCamera.map((overrides) => ({
      wcs_id: 'A007_12,450_1_0042',
      wgs84_lat: 48.32,
      wgs84_lon: 14.3,
      position_txt: 'A07  Voestbrücke ',
      direction_txt: 'Richtung Freistadt',
      url_campic: `${providers.origin}/picture?user=secret&camera=42`,
      ...overrides,
    }));
    await runCatalogueSync('motorway');
    return listWebcams();
  }

  it('sends Basic authentication', async () => {
    await syncCameras({});

    expect(providers.listRequests('/motorway/list')[0].headers.authorization).toBe(
      `Basic ${btoa('partner:secret')}`,
    );
  });

  it('derives a URL-safe id', async () => {
    expect(await syncCameras({})).toMatchObject([{ id: 'motorway-A007_12-450_1_0042' }]);
  });

  it.each([
    [{}, 'A7 Voestbrücke, Richtung Freistadt'],
    [{ direction_txt: null }, 'A7 Voestbrücke'],
    [{ position_txt: 'S10 Richtung Freistadt' }, 'S10 Richtung Freistadt'],
    [{ position_txt: 'A01 Knoten Linz', direction_txt: 'Wien' }, 'A1 Knoten Linz, Wien'],
  ])('names the camera %j "%s"', async (overrides, expectedName) => {
    expect(await syncCameras(overrides)).toMatchObject([{ name: expectedName }]);
  });

  it.each([
    ['of the regional provider', { wcs_id: 'LOOE_7' }],
    ['outside the region', { wgs84_lon: 16.37 }],
    ['with an image on another origin', { url_campic: 'https://other.invalid/picture' }],
    ['without an image URL', { url_campic: 'none' }],
  ])('skips a camera %s', async (_description, overrides) => {
    expect(await syncCameras({}, { wcs_id: 'other', ...overrides })).toHaveLength(1);
  });

  it("leaves the other provider's webcams active", async () => {
    await runCatalogueSync('regional');

    expect(await syncCameras({})).toMatchObject([{ active: true }, { active: true }]);
  });

  it('requests the image with its user parameter', async () => {
    const [{ id }] = await syncCameras({});
    await requestJson('GET', `/webcams/${id}`);

    await expect
      .poll(() => providers.listRequests('/picture?user=secret&camera=42'), { timeout: 20_000 })
      .toHaveLength(1);
  });

  it('keeps the user parameter out of responses and logs', async () => {
    const logWarning = await spyOnWarnings();
    const [{ id }] = await syncCameras(
      {},
      { url_campic: 'https://other.invalid/?user=secret' },
      { url_campic: '?user=secret' },
    );
    const outputs = [
      await requestJson('GET', `/webcams/${id}`),
      await requestJson('GET', '/webcams'),
      await listWebcamsForEditors(),
      logWarning.mock.calls,
    ];

    expect(JSON.stringify(outputs)).not.toContain('secret');
  });
});

describe('after a successful sync', () => {
  beforeEach(() => runCatalogueSync('regional'));

  it.each([
    ['Station list request failed: HTTP status 404', '/regional/json', undefined],
    ['Station list is not JSON of the expected format', '/regional/json', Buffer.from('<html>')],
    ['Catalogue has no valid webcam in the region', '/regional/json', []],
    ['Catalogue has no valid webcam in the region', '/regional/json', [{ renamedField: 7 }]],
    ['Station layer is not JSON of the expected format', '/layer/query', { error: { code: 500 } }],
    [
      'Station layer has more than 50 pages',
      '/layer/query',
      { features: [], exceededTransferLimit: true },
    ],
  ])('records "%s" and deactivates nothing', async (expectedError, path, response) => {
    const [{ lastSuccessAt }] = await listWebcamProviderStates();
    providers.responses[path] = response;
    await runCatalogueSync('regional');

    expect(await listWebcamProviderStates()).toMatchObject([
      { lastSuccessAt, lastError: expectedError },
    ]);
    expect(await listWebcams()).toMatchObject([{ active: true }]);
  });

  it('records the code of a network error', async () => {
    await syncStations((request) => request.socket.destroy());

    expect((await listWebcamProviderStates())[0].lastError).toMatch(/network error \([A-Z_]+\)$/);
  });

  it('clears the error at the next successful sync', async () => {
    await syncStations([]);
    await syncStations([buildStation()]);

    expect(await listWebcamProviderStates()).toMatchObject([{ lastError: null }]);
  });

  it('records no error when the worker shuts down during a sync', async () => {
    const controller = new AbortController();
    providers.responses['/regional/json'] = () => controller.abort();
    await runCatalogueSync('regional', controller.signal);

    expect(await listWebcamProviderStates()).toMatchObject([{ lastError: null }]);
  });

  it('deactivates a webcam that leaves the catalogue', async () => {
    expect(await syncStations([buildStation({ STATIONSADRESSE: 8 })])).toMatchObject([
      { id: WEBCAM_ID, active: false },
      { id: 'regional-8-1', active: true },
    ]);
  });

  it('reactivates a returning webcam under the same id', async () => {
    await syncStations([buildStation({ STATIONSADRESSE: 8 })]);

    expect((await syncStations([buildStation()]))[0]).toMatchObject({
      id: WEBCAM_ID,
      active: true,
    });
  });

  it('keeps a hidden webcam inactive', async () => {
    await setWebcamHidden(WEBCAM_ID, true);

    expect(await syncStations([buildStation()])).toMatchObject([{ active: false }]);
  });

  it('deactivates the webcams of a provider that is no longer configured', async () => {
    stubEnvironment({ REGIONAL_WEBCAM_BASE_URL: '', REGIONAL_WEBCAM_LAYER_URL: '' });
    await runCatalogueSync('regional');

    expect(await listWebcams()).toMatchObject([{ active: false }]);
  });
});
