import { createHash } from 'node:crypto';
import { STATUS_MAX_AGE_MS } from '@staulotse/core/delay';
import { MINUTE_MS } from '@staulotse/core/duration';
import type { DelayType, SegmentStatus } from '@staulotse/core/schemas/status';
import sql from 'sql-template-tag';
import { runQuery } from '@server/lib/db/client';
import { listSegments } from '@server/lib/db/segments';
import { getErrorMessage } from '@server/lib/errors';

const SIMULATOR_NAME = 'Simulator';
const UPDATE_INTERVAL_MS = 2 * MINUTE_MS;
const JAM_PERIOD_MS = 90 * MINUTE_MS;
const DELAY_TYPES: (DelayType | null)[] = [
  'congestion',
  'congestion',
  'roadworks',
  'accident',
  'weather',
  null,
  null,
];

/** Each segment's delay follows a sine wave whose phase and amplitude derive from its id. */
function simulateStatus(segmentId: string, now: Date): Omit<SegmentStatus, 'updatedAt'> {
  const [phaseByte, amplitudeByte, typeByte] = createHash('sha1').update(segmentId).digest();
  const wave = Math.sin(2 * Math.PI * (now.getTime() / JAM_PERIOD_MS + phaseByte / 256));
  const delayMin = Math.max(0, Math.round((wave + 0.4) * (2 + (amplitudeByte % 8))));
  const delayType = delayMin >= 7 ? DELAY_TYPES[typeByte % DELAY_TYPES.length] : null;
  return { segmentId, delayMin, delayType };
}

/** Writes a status for every active segment. An editor's status stays until it is stale. */
export async function simulateTraffic(now: Date): Promise<void> {
  const activeSegments = (await listSegments()).filter((segment) => segment.active);
  const statuses = activeSegments.map((segment) => simulateStatus(segment.id, now));
  await runQuery(sql`
    INSERT INTO segment_statuses (segment_id, delay_min, delay_type, updated_at, updated_by)
    SELECT *, ${now}::timestamptz, ${SIMULATOR_NAME} FROM json_to_recordset(${JSON.stringify(statuses)})
      AS status ("segmentId" text, "delayMin" integer, "delayType" text)
    ON CONFLICT (segment_id) DO UPDATE SET
      delay_min = excluded.delay_min, delay_type = excluded.delay_type,
      updated_at = excluded.updated_at, updated_by = excluded.updated_by
    WHERE segment_statuses.updated_by = excluded.updated_by
      OR segment_statuses.updated_at < ${new Date(now.getTime() - STATUS_MAX_AGE_MS)}`);
}

/** Returns a function that stops the simulator. */
export async function startTrafficSimulator(): Promise<() => void> {
  await simulateTraffic(new Date());
  const timer = setInterval(() => {
    simulateTraffic(new Date()).catch((error) =>
      console.error(`[simulator] ${getErrorMessage(error)}`),
    );
  }, UPDATE_INTERVAL_MS);
  return () => clearInterval(timer);
}
