import sql from 'sql-template-tag';
import { runQuery } from '@server/lib/db/client';

export async function seedHazardSpots(): Promise<void> {
  await runQuery(sql`
    INSERT INTO hazard_spots (lat, lng, description, radius_m, bearing_deg) VALUES
      (48.3331, 14.341, 'Stauende in der Kurve', 150, 240),
      (48.304, 14.3125, 'Baustelle Industriezeile', 200, NULL),
      (48.3235, 14.213, 'Wildwechsel bei Dürnberg', 250, NULL)`);
}

/** Makes the demo speed checks valid for the next 12 hours if they are missing or expired. */
export async function seedSpeedChecks(): Promise<void> {
  await runQuery(sql`
    INSERT INTO speed_checks (id, lat, lng, road_name, valid_from, valid_to) VALUES
      ('demo-a7', 48.3262, 14.308, 'A7 Urfahr', now(), now() + interval '12 hours'),
      ('demo-b1', 48.2395, 14.246, 'B1 St. Martin', now(), now() + interval '12 hours')
    ON CONFLICT (id) DO UPDATE SET valid_from = excluded.valid_from, valid_to = excluded.valid_to
    WHERE speed_checks.valid_to < now()`);
}
