import type { WebcamSource } from '@staulotse/core/schemas/webcam';
import sql, { type Sql } from 'sql-template-tag';
import { runQuery } from './client';

export type ImageSize = 'full' | 'thumbnail';

export interface Frame {
  takenAt: Date;
  contentHash: string;
  mediaType: string;
  content: Buffer;
  /** Always a JPEG. */
  thumbnail: Buffer;
}

interface StoredImage {
  imageTakenAt: string;
  mediaType: string;
  content: Buffer<ArrayBuffer>;
}

/** The right to fetch one frame. */
export interface FetchClaim {
  webcamId: string;
  claimedAt: string;
  source: WebcamSource;
  upstreamPath: string;
  isSourceAvailable: boolean;
  /** The last time at which the provider served the stored frame. */
  lastSuccessAt: string | null;
  storedContentHash: string | null;
}

export interface ClaimPolicy {
  /** Minimum time since the previous claim by any process. */
  minIntervalMs: number;
  includesHidden: boolean;
}

/** Lists the webcams of the catalogues, the one with the oldest claim first. */
export async function listWebcamIdsByClaimAge(source: WebcamSource): Promise<string[]> {
  const rows = await runQuery<{ id: string }>(sql`
    SELECT id FROM webcams WHERE source = ${source} AND is_in_catalogue
    ORDER BY fetch_claimed_at NULLS FIRST, id`);
  return rows.map(({ id }) => id);
}

/** Returns a claim to one of any number of concurrent callers, and null to the others. */
export async function claimFetch(
  webcamId: string,
  { minIntervalMs, includesHidden }: ClaimPolicy,
  now: Date,
): Promise<FetchClaim | null> {
  const [claim] = await runQuery<FetchClaim>(sql`
    UPDATE webcams SET fetch_claimed_at = ${now}
    WHERE id = ${webcamId} AND ${includesHidden ? sql`is_in_catalogue` : sql`active`}
      AND (fetch_claimed_at IS NULL OR fetch_claimed_at <= ${new Date(now.getTime() - minIntervalMs)})
    RETURNING id AS "webcamId", fetch_claimed_at AS "claimedAt", source,
      upstream_path AS "upstreamPath", is_source_available AS "isSourceAvailable",
      fetch_succeeded_at AS "lastSuccessAt",
      (SELECT content_hash FROM webcam_frames WHERE webcam_id = id) AS "storedContentHash"`);
  return claim ?? null;
}

/** Matches no row if a fetch that started after `claimedAt` has already succeeded. */
function buildSuccessUpdate({ webcamId, claimedAt }: FetchClaim): Sql {
  return sql`
    UPDATE webcams SET fetch_succeeded_at = ${claimedAt}
    WHERE id = ${webcamId} AND (fetch_succeeded_at IS NULL OR fetch_succeeded_at < ${claimedAt})`;
}

export async function recordUnchangedFrame(claim: FetchClaim): Promise<void> {
  await runQuery(buildSuccessUpdate(claim));
}

/** `taken_at` increases with every change of content, because clients use it as the version. */
export async function storeFrame(claim: FetchClaim, frame: Frame): Promise<void> {
  const { takenAt, contentHash, mediaType, content, thumbnail } = frame;
  await runQuery(sql`
    WITH webcam AS (${buildSuccessUpdate(claim)} RETURNING id)
    INSERT INTO webcam_frames (webcam_id, taken_at, content_hash, media_type, content, thumbnail)
    SELECT id, ${takenAt}, ${contentHash}, ${mediaType}, ${content}, ${thumbnail} FROM webcam
    ON CONFLICT (webcam_id) DO UPDATE SET
      taken_at = greatest(excluded.taken_at, webcam_frames.taken_at + interval '1 millisecond'),
      content_hash = excluded.content_hash, media_type = excluded.media_type,
      content = excluded.content, thumbnail = excluded.thumbnail
    WHERE webcam_frames.content_hash <> excluded.content_hash`);
}

export async function recordFetchFailure({ webcamId, claimedAt }: FetchClaim): Promise<void> {
  await runQuery(sql`
    UPDATE webcams SET fetch_failed_at = greatest(fetch_failed_at, ${claimedAt})
    WHERE id = ${webcamId}`);
}

/** For commuters: returns null unless the webcam is active and has a frame. */
export async function findActiveImage(
  webcamId: string,
  size: ImageSize,
): Promise<StoredImage | null> {
  const imageColumns =
    size === 'thumbnail'
      ? sql`thumbnail AS content, 'image/jpeg' AS "mediaType"`
      : sql`content, media_type AS "mediaType"`;
  const [image] = await runQuery<StoredImage>(sql`
    SELECT taken_at AS "imageTakenAt", ${imageColumns}
    FROM webcam_frames JOIN webcams ON id = webcam_id WHERE id = ${webcamId} AND active`);
  return image ?? null;
}

/** For editors: returns the JPEG thumbnail, that of a hidden webcam too. */
export async function findStoredThumbnail(webcamId: string): Promise<Buffer<ArrayBuffer> | null> {
  const [frame] = await runQuery<{ thumbnail: Buffer<ArrayBuffer> }>(
    sql`SELECT thumbnail FROM webcam_frames WHERE webcam_id = ${webcamId}`,
  );
  return frame?.thumbnail ?? null;
}
