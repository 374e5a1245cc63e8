import type { Coordinate } from '@staulotse/core/schemas/common';
import type { Webcam, WebcamDetail, WebcamSource } from '@staulotse/core/schemas/webcam';
import sql from 'sql-template-tag';
import { ApiError } from '../errors';
import { runQuery, type QueryFunction } from './client';

export interface CatalogueEntry extends Coordinate {
  /** URL-safe, and the same in every sync. */
  id: string;
  name: string;
  /** Path and query below the provider's image base URL. Never send it to a client or a log. */
  upstreamPath: string;
}

export interface EditorWebcam {
  id: string;
  name: string;
  source: WebcamSource;
  imageTakenAt: string | null;
  isSourceAvailable: boolean;
  isInCatalogue: boolean;
  isHidden: boolean;
}

const WEBCAMS_WITH_FRAMES = sql`webcams LEFT JOIN webcam_frames ON webcam_id = id`;

const WEBCAM_COLUMNS = sql`
  id, name, source, lat, lng, '/api/webcams/' || id || '/image' AS "imageUrl",
  CASE WHEN active THEN taken_at END AS "imageTakenAt", active`;

function requireWebcam<Row>([webcam]: Row[], webcamId: string): Row {
  if (!webcam) throw new ApiError('not_found', `No webcam has the id ${JSON.stringify(webcamId)}`);
  return webcam;
}

export function listWebcams(): Promise<Webcam[]> {
  return runQuery(sql`SELECT ${WEBCAM_COLUMNS} FROM ${WEBCAMS_WITH_FRAMES} ORDER BY name, id`);
}

/** Throws a 404 error if `webcamId` is unknown. */
export async function getWebcamDetail(webcamId: string): Promise<WebcamDetail> {
  const rows = await runQuery<WebcamDetail>(sql`
    SELECT ${WEBCAM_COLUMNS}, is_source_available AS "isSourceAvailable"
    FROM ${WEBCAMS_WITH_FRAMES} WHERE id = ${webcamId}`);
  return requireWebcam(rows, webcamId);
}

export function listWebcamsForEditors(): Promise<EditorWebcam[]> {
  return runQuery(sql`
    SELECT id, name, source, taken_at AS "imageTakenAt", is_source_available AS "isSourceAvailable",
      is_in_catalogue AS "isInCatalogue", is_hidden AS "isHidden"
    FROM ${WEBCAMS_WITH_FRAMES} ORDER BY name, id`);
}

/** Returns the webcam's name. Throws a 404 error if `webcamId` is unknown. */
export async function setWebcamHidden(
  webcamId: string,
  isHidden: boolean,
  runStatement: QueryFunction = runQuery,
): Promise<string> {
  const rows = await runStatement<{ name: string }>(
    sql`UPDATE webcams SET is_hidden = ${isHidden} WHERE id = ${webcamId} RETURNING name`,
  );
  return requireWebcam(rows, webcamId).name;
}

/** Makes `entries`, whose ids must be unique, the whole catalogue of `source`. */
export async function replaceCatalogue(
  source: WebcamSource,
  entries: readonly CatalogueEntry[],
  runStatement: QueryFunction = runQuery,
): Promise<void> {
  await runStatement(sql`
    INSERT INTO webcams (source, id, name, lat, lng, upstream_path)
    SELECT ${source}, * FROM json_to_recordset(${JSON.stringify(entries)}) AS entry (
      id text, name text, lat double precision, lng double precision, "upstreamPath" text)
    ON CONFLICT (id) DO UPDATE SET
      name = excluded.name, lat = excluded.lat, lng = excluded.lng,
      upstream_path = excluded.upstream_path, is_in_catalogue = true`);
  await runStatement(sql`
    UPDATE webcams SET is_in_catalogue = false
    WHERE source = ${source} AND is_in_catalogue AND id <> ALL(${entries.map(({ id }) => id)})`);
}
