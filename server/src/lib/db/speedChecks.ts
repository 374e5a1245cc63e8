import type { SpeedCheck } from '@staulotse/core/schemas/speedCheck';
import sql from 'sql-template-tag';
import { runQuery } from './client';
import { defineRecordTable } from './recordTable';

export const speedCheckTable = defineRecordTable<SpeedCheck>('speed_checks', {
  id: 'id',
  lat: 'lat',
  lng: 'lng',
  roadName: 'road_name',
  validFrom: 'valid_from',
  validTo: 'valid_to',
});

export function listUnexpiredSpeedChecks(now: Date): Promise<SpeedCheck[]> {
  return runQuery(sql`
    SELECT ${speedCheckTable.selectList} FROM speed_checks
    WHERE valid_to >= ${now} ORDER BY valid_from, id`);
}

export async function deleteSpeedChecksExpiredBefore(cutoff: Date): Promise<void> {
  await runQuery(sql`DELETE FROM speed_checks WHERE valid_to < ${cutoff}`);
}
