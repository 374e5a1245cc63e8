import { MINUTE_MS } from '@staulotse/core/duration';
import { projectOntoPath } from '@staulotse/core/geometry';
import { beforeEach, expect, it } from 'vitest';
import { listWebcams, listWebcamsForEditors } from '@server/lib/db/webcams';
import {
  runCatalogueSync,
  runWorkerTask,
  startDemoPortals,
} from '../../server/test/webcamProviders';
import { DEMO_ROADS } from '../seed/demoRoads';
import { BROKEN_WEBCAM_NAME, FROZEN_WEBCAM_NAME } from './webcamPortals';

beforeEach(startDemoPortals);

it.each(['motorway', 'regional'])('places every %s camera on its demo road', async (source) => {
  expect.hasAssertions();
  await runCatalogueSync(source);

  for (const webcam of await listWebcams()) {
    const { waypoints } = DEMO_ROADS.find(({ road }) => webcam.name.startsWith(`${road} `));
    const path = waypoints.map(([lat, lng]) => ({ lat, lng }));
    expect(projectOntoPath(webcam, path).distanceM, webcam.name).toBeLessThan(50);
  }
});

it('serves a current picture for all cameras but the frozen and the broken one', async () => {
  await runWorkerTask('syncWebcamCatalogues');
  const isCurrent = ({ imageTakenAt }) => Date.now() - Date.parse(imageTakenAt) < 10 * MINUTE_MS;

  expect((await listWebcamsForEditors()).filter((webcam) => !isCurrent(webcam))).toMatchObject([
    { name: FROZEN_WEBCAM_NAME, isSourceAvailable: true },
    { name: BROKEN_WEBCAM_NAME, isSourceAvailable: false },
  ]);
});
