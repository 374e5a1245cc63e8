import getPort from 'get-port';
import { startWebProcess } from '../../dev/stack/backend';
import { startLoopbackServer } from '../../dev/stack/loopbackServer';
import { waitUntilServing } from '../../dev/stack/processes';
import { test as deskTest, expect } from '../support/desk';

const ATTRIBUTION = '© <b>OpenStreetMap</b> contributors';

const test = deskTest.extend({
  /** A second web process of the same build, with a tile server that records its requests. */
  tiledDesk: async ({ deskPage }, provideFixture) => {
    const tilePaths = [];
    const tileServer = await startLoopbackServer((request, response) => {
      tilePaths.push(request.url);
      response.writeHead(204).end();
    });
    const port = await getPort();
    const origin = `http://localhost:${port}`;
    const environment = {
      PORT: String(port),
      MAP_TILE_URL: `${tileServer.origin}/{z}/{x}/{y}.png`,
      MAP_TILE_ATTRIBUTION: ATTRIBUTION,
    };
    const webProcess = startWebProcess('production', { environment, onOutputLine: () => {} });
    try {
      await waitUntilServing(webProcess, `${origin}/api/health`);
      await provideFixture({ origin, tilePaths });
    } finally {
      await deskPage.close();
      await webProcess.stop();
      tileServer.stop();
    }
  },
});

test('the map loads tiles from a MAP_TILE_URL that is set after the build', async ({
  deskPage,
  tiledDesk,
}) => {
  await deskPage.goto(`${tiledDesk.origin}/admin`);

  await expect
    .poll(() => tiledDesk.tilePaths)
    .toContainEqual(expect.stringMatching(/^(\/\d+){3}\.png$/));
});

test('the map shows MAP_TILE_ATTRIBUTION as plain text', async ({ deskPage, tiledDesk }) => {
  await deskPage.goto(`${tiledDesk.origin}/admin`);

  await expect(deskPage.getByRole('region', { name: 'Map' }).getByText(ATTRIBUTION)).toBeVisible();
});
