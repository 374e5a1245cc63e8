import sql from 'sql-template-tag';
import { runQuery } from './client';

export async function recordHeartbeat(now: Date): Promise<void> {
  await runQuery(sql`
    INSERT INTO worker_heartbeat (recorded_at) VALUES (${now})
    ON CONFLICT (is_singleton) DO UPDATE SET recorded_at = excluded.recorded_at`);
}

export async function findLastHeartbeat(): Promise<string | null> {
  const [heartbeat] = await runQuery<{ recordedAt: string }>(
    sql`SELECT recorded_at AS "recordedAt" FROM worker_heartbeat`,
  );
  return heartbeat?.recordedAt ?? null;
}
