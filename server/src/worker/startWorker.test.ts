import { randomUUID } from 'node:crypto';
import { buildInstant, VOEST } from '@staulotse/dev/testing/builders';
import sql from 'sql-template-tag';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { requestJson, sendRequest, signInCommuter } from '../../test/requests';
import { runCatalogueSync, startDemoPortals } from '../../test/webcamProviders';
import { runQuery } from '../lib/db/client';
import { listWebcams } from '../lib/db/webcams';
import { findLastHeartbeat } from '../lib/db/workerHeartbeat';

const POLL_OPTIONS = { timeout: 40_000 };

async function startTestWorker() {
  // Imported after `startDemoPortals`, because the configuration is read only once.
  const { startWorker } = await import('./startWorker');
  onTestFinished((await startWorker()).stop);
}

it('records a heartbeat at startup', async () => {
  await startTestWorker();

  await expect.poll(findLastHeartbeat, POLL_OPTIONS).not.toBeNull();
});

it('loads webcams with frames from both providers at startup', async () => {
  await startDemoPortals();
  await startTestWorker();

  for (const source of ['motorway', 'regional']) {
    const expectedWebcam = expect.objectContaining({ source, imageTakenAt: expect.any(String) });
    await expect.poll(listWebcams, POLL_OPTIONS).toContainEqual(expectedWebcam);
  }
});

describe.each(['hang', 'fail', 'garbage'])(
  'while both webcam providers have the fault %j',
  (fault) => {
    let webcams;
    let viewerResponses;

    // The worker syncs, and more viewers than the database pool has connections request frames.
    beforeEach(async () => {
      const portals = await startDemoPortals();
      await runCatalogueSync('motorway');
      await runCatalogueSync('regional');
      webcams = await listWebcams();
      portals.setFault(fault);
      await startTestWorker();
      viewerResponses = await Promise.all(
        webcams.map(({ id }) => requestJson('GET', `/webcams/${id}`)),
      );
    });

    it('every viewer gets an active webcam', () => {
      expect(viewerResponses).toMatchObject(webcams.map((body) => ({ status: 200, body })));
    });

    it('the feeds and the health check respond', async () => {
      for (const path of [
        '/segments',
        '/statuses',
        '/hazards',
        '/speedchecks',
        '/webcams',
        '/health',
      ]) {
        expect((await sendRequest('GET', path)).status, path).toBe(200);
      }
    });

    it('a new commuter can report a jam', async () => {
      const json = { id: randomUUID(), createdAt: buildInstant(0), ...VOEST, accuracyM: 8 };
      const { token } = await signInCommuter();

      expect((await requestJson('POST', '/reports', { token, json })).status).toBe(201);
    });

    it('the worker runs a job that is queued behind the frame refresh', async () => {
      await expect.poll(findLastHeartbeat, POLL_OPTIONS).not.toBeNull();
      const firstHeartbeat = await findLastHeartbeat();
      await runQuery(sql`SELECT graphile_worker.add_job('refreshWebcamFrames')`);
      await runQuery(sql`SELECT graphile_worker.add_job('recordHeartbeat')`);

      await expect.poll(findLastHeartbeat, POLL_OPTIONS).not.toBe(firstHeartbeat);
    });
  },
);
