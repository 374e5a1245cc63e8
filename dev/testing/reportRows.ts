import { randomUUID } from 'node:crypto';
import type { JamReport } from '@staulotse/core/schemas/report';
import sql from 'sql-template-tag';
import { runQuery } from '@server/lib/db/client';
import { insertUser } from '@server/lib/db/users';
import { buildInstant } from './builders';

/**
 * Stores reports of one new user and returns their ids. By default a report is unreviewed, has no
 * location and was received 5 minutes ago, so its details window is closed.
 */
export async function storeReports(overrides: Partial<JamReport>[]): Promise<string[]> {
  const userId = await insertUser();
  const reports = overrides.map(({ receivedAt = buildInstant(-5), ...fields }) => ({
    id: randomUUID(),
    createdAt: receivedAt,
    receivedAt,
    state: 'received',
    ...fields,
  }));
  await runQuery(sql`
    INSERT INTO jam_reports (user_id, id, created_at, received_at, lat, lng, accuracy_m,
      heading_deg, category, voice_key, voice_duration_s, state)
    SELECT ${userId}, * FROM json_to_recordset(${JSON.stringify(reports)}) AS report (
      id uuid, "createdAt" timestamptz, "receivedAt" timestamptz, lat float, lng float,
      "accuracyM" float, "headingDeg" float, category text, "voiceKey" text,
      "voiceDurationS" integer, state text)`);
  return reports.map(({ id }) => id);
}
