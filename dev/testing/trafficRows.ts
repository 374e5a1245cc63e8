import type { HazardSpot } from '@staulotse/core/schemas/hazard';
import type { SpeedCheck } from '@staulotse/core/schemas/speedCheck';
import type { SegmentStatus } from '@staulotse/core/schemas/status';
import sql from 'sql-template-tag';
import { runQuery } from '@server/lib/db/client';
import { buildHazardSpot, buildSpeedCheck, buildStatus } from './builders';

export async function storeStatus(overrides: Partial<SegmentStatus> = {}): Promise<void> {
  const { segmentId, delayMin, delayType, updatedAt } = buildStatus(overrides);
  await runQuery(sql`
    INSERT INTO segment_statuses (segment_id, delay_min, delay_type, updated_at)
    VALUES (${segmentId}, ${delayMin}, ${delayType}, ${updatedAt})
    ON CONFLICT (segment_id) DO UPDATE
    SET delay_min = ${delayMin}, delay_type = ${delayType}, updated_at = ${updatedAt}`);
}

export async function storeSpeedCheck(overrides: Partial<SpeedCheck> = {}): Promise<void> {
  const { id, lat, lng, roadName, validFrom, validTo } = buildSpeedCheck(overrides);
  await runQuery(sql`
    INSERT INTO speed_checks (id, lat, lng, road_name, valid_from, valid_to)
    VALUES (${id}, ${lat}, ${lng}, ${roadName}, ${validFrom}, ${validTo})`);
}

export async function storeHazardSpot(overrides: Partial<HazardSpot> = {}): Promise<void> {
  const { id, lat, lng, description, radiusM, bearingDeg } = buildHazardSpot(overrides);
  await runQuery(sql`
    INSERT INTO hazard_spots (id, lat, lng, description, radius_m, bearing_deg)
    VALUES (${id}, ${lat}, ${lng}, ${description}, ${radiusM}, ${bearingDeg})`);
}
