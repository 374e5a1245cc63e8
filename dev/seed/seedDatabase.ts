import { listSegments, upsertSegments } from '@server/lib/db/segments';
import { importSegmentFile } from '@server/lib/segments/importSegmentFile';
import { seedDelayHistory } from './delayHistory';
import { createDemoSegments } from './demoSegments';
import { seedEditor } from './editor';
import { seedHazardSpots, seedSpeedChecks } from './hazards';
import { seedTrafficNotices } from './trafficNotices';

/** Seeds the road network only into a database without segments. Creates no commuter data. */
export async function seedDatabase(segmentsFilePath?: string): Promise<void> {
  if ((await listSegments()).length === 0) {
    if (segmentsFilePath) await importSegmentFile(segmentsFilePath);
    else await upsertSegments(createDemoSegments());
    await seedHazardSpots();
  }
  await seedSpeedChecks();
  await seedTrafficNotices();
  await seedDelayHistory(new Date());
  await seedEditor();
}
