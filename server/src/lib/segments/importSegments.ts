import { indexById } from '@staulotse/core/collections';
import type { Segment } from '@staulotse/core/schemas/segment';
import { formatSegmentTitle } from '@staulotse/core/segmentName';
import type { QueryFunction } from '../db/client';
import { listSegments, lockSegments, upsertSegments } from '../db/segments';
import { parseSegmentFeatures, type ImportedSegment } from './geoJsonFeatures';
import { createFeatureError } from './importError';
import { completeOppositeLinks } from './oppositeLinks';

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;

export interface ImportResult {
  createdCount: number;
  updatedCount: number;
}

function assertUniqueIds(segments: readonly ImportedSegment[]): void {
  const indexesById = new Map<string, number>();
  segments.forEach(({ id, name }, index) => {
    const firstIndex = indexesById.get(id);
    if (firstIndex !== undefined) {
      const cause = `id "${id}" is also used by feature ${firstIndex + 1}`;
      throw createFeatureError({ index, name }, cause, 'duplicate_id');
    }
    indexesById.set(id, index);
  });
}

/**
 * geojson.io and QGIS number the features of each file from 0 or 1, so a second file would
 * replace unrelated segments, and with them parts of commuters' routes.
 */
function assertNoReusedRowNumbers(
  segments: readonly Segment[],
  storedSegmentsById: ReadonlyMap<string, Segment>,
): void {
  segments.forEach((segment, index) => {
    const { id, name, geometry } = segment;
    const stored = storedSegmentsById.get(id);
    if (!stored || !/^\d+$/.test(id)) return;
    const storedTitle = formatSegmentTitle(stored);
    if (storedTitle !== formatSegmentTitle(segment) && stored.geometry !== geometry) {
      const cause = `id "${id}" belongs to the stored segment "${storedTitle}"; give the feature an id of its own`;
      throw createFeatureError({ index, name }, cause, 'reused_id');
    }
  });
}

function assertValidOpposites(
  segments: readonly Segment[],
  storedSegments: readonly Segment[],
): void {
  const storedIds = new Set(storedSegments.map(({ id }) => id));
  const segmentsById = indexById(segments);
  const referencedIds = new Set<string>();
  segments.forEach(({ id, name, oppositeSegmentId }, index) => {
    if (oppositeSegmentId === null) return;
    const opposite = segmentsById.get(oppositeSegmentId);
    if (oppositeSegmentId === id || (!opposite && !storedIds.has(oppositeSegmentId))) {
      const cause = `oppositeSegmentId must name another segment, got "${oppositeSegmentId}"`;
      throw createFeatureError({ index, name }, cause, 'invalid_opposite');
    }
    if (referencedIds.has(oppositeSegmentId) || (opposite?.oppositeSegmentId ?? id) !== id) {
      const cause = `oppositeSegmentId "${oppositeSegmentId}" is paired with a different segment`;
      throw createFeatureError({ index, name }, cause, 'invalid_opposite');
    }
    referencedIds.add(oppositeSegmentId);
  });
}

/** A property that the feature omits keeps its stored value, so an import keeps editors' work. */
function mergeSegment(imported: ImportedSegment, stored: Segment | undefined): Segment {
  const {
    road = stored?.road ?? null,
    direction = stored?.direction ?? null,
    oppositeSegmentId = stored?.oppositeSegmentId ?? null,
    hazard = stored?.hazard ?? false,
    active = stored?.active ?? true,
  } = imported;
  return { ...imported, road, direction, oppositeSegmentId, hazard, active };
}

/** Upserts the segments of a GeoJSON file by id. An invalid file writes nothing. */
export async function importSegments(
  fileContent: Uint8Array,
  runInTransaction: QueryFunction,
): Promise<ImportResult> {
  const importedSegments = parseSegmentFeatures(fileContent);
  assertUniqueIds(importedSegments);

  await lockSegments(runInTransaction);
  const storedSegments = await listSegments(runInTransaction);
  const storedSegmentsById = indexById(storedSegments);
  const segments = importedSegments.map((segment) =>
    mergeSegment(segment, storedSegmentsById.get(segment.id)),
  );
  assertNoReusedRowNumbers(segments, storedSegmentsById);
  assertValidOpposites(segments, storedSegments);
  await upsertSegments(completeOppositeLinks(segments, storedSegments), runInTransaction);

  const updatedCount = segments.filter(({ id }) => storedSegmentsById.has(id)).length;
  return { createdCount: segments.length - updatedCount, updatedCount };
}
