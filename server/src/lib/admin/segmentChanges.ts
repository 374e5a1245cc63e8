import { randomUUID } from 'node:crypto';
import { decodePath } from '@staulotse/core/geometry';
import type { AuditAction } from '@staulotse/core/schemas/admin/audit';
import { segmentInputSchema, type SegmentInput } from '@staulotse/core/schemas/admin/segment';
import type { Segment } from '@staulotse/core/schemas/segment';
import { formatSegmentTitle } from '@staulotse/core/segmentName';
import type { AuditedTransaction } from '../db/auditEntries';
import { listSegments, lockSegments, upsertSegments } from '../db/segments';
import { ApiError } from '../errors';
import { assertPlausiblePath, getSegmentKind } from '../segments/geoJsonGeometry';
import { importSegments, type ImportResult } from '../segments/importSegments';
import { completeOppositeLinks } from '../segments/oppositeLinks';
import { deriveSegmentId } from '../segments/segmentId';
import { parseInput } from '../validation';

async function lockAndListSegments({ runInTransaction }: AuditedTransaction): Promise<Segment[]> {
  await lockSegments(runInTransaction);
  return listSegments(runInTransaction);
}

function getAuditAction(segment: Segment, storedSegment: Segment | undefined): AuditAction {
  if (!storedSegment) return 'segment.create';
  if (segment.active === storedSegment.active) return 'segment.update';
  return segment.active ? 'segment.activate' : 'segment.deactivate';
}

async function saveSegment(
  segment: Segment,
  storedSegments: readonly Segment[],
  { runInTransaction, recordAuditEntry }: AuditedTransaction,
): Promise<Segment> {
  const { oppositeSegmentId } = segment;
  assertPlausiblePath(decodePath(segment.geometry));
  const isOppositeValid =
    oppositeSegmentId === null ||
    storedSegments.some(({ id }) => id === oppositeSegmentId && id !== segment.id);
  if (!isOppositeValid) {
    const message = `oppositeSegmentId must name another segment, got "${oppositeSegmentId}"`;
    throw new ApiError('invalid_input', message);
  }
  await upsertSegments(completeOppositeLinks([segment], storedSegments), runInTransaction);

  const storedSegment = storedSegments.find(({ id }) => id === segment.id);
  await recordAuditEntry(getAuditAction(segment, storedSegment), {
    subject: formatSegmentTitle(segment),
  });
  return segment;
}

/** Throws a 409 error if a segment has the same kind, road, name and direction. */
export async function createSegment(
  input: SegmentInput,
  transaction: AuditedTransaction,
): Promise<Segment> {
  const storedSegments = await lockAndListSegments(transaction);
  const fields = { ...input, kind: getSegmentKind(decodePath(input.geometry)) };
  const derivedId = deriveSegmentId(fields);
  const duplicate = storedSegments.find((segment) => deriveSegmentId(segment) === derivedId);
  if (duplicate) {
    const message = `Segment "${duplicate.id}" has the same kind, road, name and direction`;
    throw new ApiError('conflict', message);
  }
  // A renamed segment keeps the id that was derived from its former name.
  const id = storedSegments.some((segment) => segment.id === derivedId) ? randomUUID() : derivedId;
  return saveSegment({ id, ...fields }, storedSegments, transaction);
}

export async function updateSegment(
  id: string,
  patch: object,
  transaction: AuditedTransaction,
): Promise<Segment> {
  const storedSegments = await lockAndListSegments(transaction);
  const storedSegment = storedSegments.find((segment) => segment.id === id);
  if (!storedSegment) throw new ApiError('not_found', `No segment has the id "${id}"`);
  const input = parseInput(segmentInputSchema, { ...storedSegment, ...patch });
  const kind = getSegmentKind(decodePath(input.geometry));
  return saveSegment({ id, ...input, kind }, storedSegments, transaction);
}

export async function importUploadedSegments(
  fileContent: Uint8Array,
  { runInTransaction, recordAuditEntry }: AuditedTransaction,
): Promise<ImportResult> {
  const result = await importSegments(fileContent, runInTransaction);
  await recordAuditEntry('segment.import', { count: result.createdCount + result.updatedCount });
  return result;
}
