import sql from 'sql-template-tag';
import { runQuery } from '@server/lib/db/client';

const DEMO_NOTICES = [
  {
    id: 'demo-night-closure',
    headline: 'A7: Voestbrücke nachts nur einspurig',
    text: 'Wegen Arbeiten an den Fahrbahnübergängen ist auf der Voestbrücke jeweils von 20 bis 5 Uhr in beiden Richtungen nur ein Fahrstreifen frei. Es gilt Tempo 60.\n\nIm Frühverkehr sind alle Fahrstreifen offen.',
    validDayCount: 5,
    // Matching by name also finds the segments of DEV_SEGMENTS_FILE, whose ids are unknown.
    segmentNames: ['Dornach – Hafenstraße', 'Hafenstraße – Dornach', 'Voestbrücke'],
  },
  {
    id: 'demo-rail-replacement',
    headline: 'Ersatzbusse statt Mühlkreisbahn: mehr Verkehr im Westen',
    text: 'Zwischen Rottenegg und Linz-Urfahr fahren wegen Gleisarbeiten Busse statt Züge. Planen Sie am Morgen etwa zehn Minuten mehr ein.',
    validDayCount: 9,
    segmentNames: [],
  },
];

/** Makes each demo notice valid from now on if it is missing or expired. */
export async function seedTrafficNotices(): Promise<void> {
  for (const { id, headline, text, validDayCount, segmentNames } of DEMO_NOTICES) {
    await runQuery(sql`
      INSERT INTO traffic_notices (id, headline, text, valid_from, valid_to, segment_ids)
      VALUES (${id}, ${headline}, ${text}, date_trunc('hour', now()),
        date_trunc('hour', now()) + make_interval(days => ${validDayCount}),
        ARRAY(SELECT id FROM segments WHERE name = ANY(${segmentNames}) ORDER BY name))
      ON CONFLICT (id) DO UPDATE SET valid_from = excluded.valid_from, valid_to = excluded.valid_to
      WHERE traffic_notices.valid_to < now()`);
  }
}
