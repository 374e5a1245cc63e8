import { indexById } from '@staulotse/core/collections';
import type {
  AttributedStatus,
  BulkStatusAction,
  BulkStatusInput,
  BulkStatusResult,
  DelayInput,
  StatusInput,
} from '@staulotse/core/schemas/admin/status';
import type { SegmentStatus } from '@staulotse/core/schemas/status';
import { formatSegmentTitle } from '@staulotse/core/segmentName';
import { isStatusConfirmable } from '@staulotse/core/statusExpiry';
import type { AuditedTransaction, ChangeContext } from '../db/auditEntries';
import { findSegmentsByIds } from '../db/segments';
import { lockStatuses, upsertStatuses } from '../db/segmentStatuses';
import { ApiError } from '../errors';

function createStatus(
  segmentId: string,
  { delayMin, delayType }: DelayInput,
  { editor, now }: ChangeContext,
): AttributedStatus {
  return { segmentId, delayMin, delayType, updatedAt: now.toISOString(), updatedBy: editor.name };
}

/** Throws a 409 error if `expectedUpdatedAt` is given and differs from the stored status. */
export async function setStatus(
  segmentId: string,
  { expectedUpdatedAt, ...delay }: StatusInput,
  transaction: AuditedTransaction,
): Promise<AttributedStatus> {
  const { runInTransaction, recordAuditEntry } = transaction;
  const [segment] = await findSegmentsByIds([segmentId], runInTransaction);
  if (!segment) throw new ApiError('not_found', `No segment has the id "${segmentId}"`);
  if (!segment.active) throw new ApiError('conflict', `Segment "${segmentId}" is inactive`);

  const storedStatuses = await lockStatuses([segmentId], runInTransaction);
  const updatedAt = storedStatuses.get(segmentId)?.updatedAt ?? null;
  if (expectedUpdatedAt !== undefined && expectedUpdatedAt !== updatedAt) {
    const message = `expectedUpdatedAt must equal updatedAt (${updatedAt}), got ${expectedUpdatedAt}`;
    throw new ApiError('conflict', message);
  }

  const newStatus = createStatus(segmentId, delay, transaction);
  const [status] = await upsertStatuses([newStatus], runInTransaction);
  await recordAuditEntry('status.set', { subject: formatSegmentTitle(segment), delay });
  return status;
}

/** Returns the delay that `action` writes, or null if there is nothing to confirm. */
function getBulkDelay(
  action: BulkStatusAction,
  storedStatus: SegmentStatus | undefined,
  now: Date,
): DelayInput | null {
  if (action === 'clear') return { delayMin: 0, delayType: null };
  return storedStatus && isStatusConfirmable(storedStatus, now) ? storedStatus : null;
}

/** Applies `action` to each target that is eligible and unchanged, and reports the others. */
export async function applyBulkStatusAction(
  { action, targets }: BulkStatusInput,
  transaction: AuditedTransaction,
): Promise<BulkStatusResult> {
  const { now, runInTransaction, recordAuditEntry } = transaction;
  const segmentIds = targets.map(({ segmentId }) => segmentId);
  const segmentsById = indexById(await findSegmentsByIds(segmentIds, runInTransaction));
  const storedStatuses = await lockStatuses(segmentIds, runInTransaction);

  const newStatuses: AttributedStatus[] = [];
  const updatedTitles: string[] = [];
  const conflictSegmentIds: string[] = [];
  const skippedSegmentIds: string[] = [];
  for (const { segmentId, expectedUpdatedAt } of targets) {
    const segment = segmentsById.get(segmentId);
    const storedStatus = storedStatuses.get(segmentId);
    const delay = getBulkDelay(action, storedStatus, now);
    if (!segment?.active || !delay) {
      skippedSegmentIds.push(segmentId);
    } else if (expectedUpdatedAt !== (storedStatus?.updatedAt ?? null)) {
      conflictSegmentIds.push(segmentId);
    } else {
      newStatuses.push(createStatus(segmentId, delay, transaction));
      updatedTitles.push(formatSegmentTitle(segment));
    }
  }

  const count = newStatuses.length;
  if (count > 0) {
    await upsertStatuses(newStatuses, runInTransaction);
    const subject = count === 1 ? updatedTitles[0] : undefined;
    await recordAuditEntry(`status.${action}`, { count, subject });
  }
  return { updatedCount: count, conflictSegmentIds, skippedSegmentIds };
}
