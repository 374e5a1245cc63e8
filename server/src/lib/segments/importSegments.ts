import { indexById } from '@staulotse/core/collections';
import type { Segment } from '@staulotse/core/schemas/segment';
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
  assertValidOpposites(segments, storedSegments);
  await upsertSegments(completeOppositeLinks(segments, storedSegments), runInTransaction);

  const updatedCount = segments.filter(({ id }) => storedSegmentsById.has(id)).length;
  return { createdCount: segments.length - updatedCount, updatedCount };
}
