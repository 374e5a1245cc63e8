import { DORNACH } from '@staulotse/dev/testing/builders';
import { beforeEach, describe, expect, it } from 'vitest';
import { replaceCatalogue } from '@server/lib/db/webcams';
import { recordHeartbeat } from '@server/lib/db/workerHeartbeat';
import { signInNewEditor } from '../../editorRequests';
import { requestJson } from '../../requests';

let request;

beforeEach(async () => {
  ({ request } = await signInNewEditor());
});

describe('GET /admin/system', () => {
  it("reports the worker's last heartbeat", async () => {
    const now = new Date();
    await recordHeartbeat(now);

    expect((await request('GET', '/system')).body.lastHeartbeatAt).toBe(now.toISOString());
  });

  it('names the upstreams that are not configured', async () => {
    expect((await request('GET', '/system')).body.unconfiguredUpstreams).toEqual([
      'pushRelay',
      'regionalWebcams',
      'motorwayWebcams',
    ]);
  });
});

describe('/admin/webcams', () => {
  beforeEach(() =>
    replaceCatalogue('regional', [
      { id: 'dornach', name: 'Dornach', upstreamPath: '/1', ...DORNACH },
    ]),
  );

  it('makes a hidden webcam inactive for commuters', async () => {
    await request('PATCH', '/webcams/dornach', { isHidden: true });

    expect((await requestJson('GET', '/webcams')).body).toMatchObject([{ active: false }]);
  });

  it('responds 404 to hiding an unknown webcam', async () => {
    expect((await request('PATCH', '/webcams/unknown', { isHidden: true })).status).toBe(404);
  });

  it('responds 404 for the thumbnail of a webcam without a frame', async () => {
    expect((await request('GET', '/webcams/dornach/thumbnail')).status).toBe(404);
  });
});
