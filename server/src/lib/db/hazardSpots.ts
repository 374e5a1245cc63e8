import type { HazardSpot } from '@staulotse/core/schemas/hazard';
import sql from 'sql-template-tag';
import { runQuery } from './client';
import { defineRecordTable } from './recordTable';

export const hazardSpotTable = defineRecordTable<HazardSpot>('hazard_spots', {
  id: 'id',
  lat: 'lat',
  lng: 'lng',
  description: 'description',
  radiusM: 'radius_m',
  bearingDeg: 'bearing_deg',
});

export function listHazardSpots(): Promise<HazardSpot[]> {
  return runQuery(
    sql`SELECT ${hazardSpotTable.selectList} FROM hazard_spots ORDER BY description, id`,
  );
}
