import {
  AUDIT_PAGE_SIZE,
  type AuditAction,
  type AuditDetails,
  type AuditEntry,
} from '@staulotse/core/schemas/admin/audit';
import type { Editor } from '@staulotse/core/schemas/admin/editor';
import sql from 'sql-template-tag';
import { runQuery, runTransaction, type QueryFunction } from './client';

/** Who makes a change, and when. */
export interface ChangeContext {
  editor: Editor;
  now: Date;
}

export interface AuditedTransaction extends ChangeContext {
  runInTransaction: QueryFunction;
  recordAuditEntry: (action: AuditAction, details: AuditDetails) => Promise<void>;
}

/** Runs an editor's change in one transaction with the audit entries that it records. */
export function runAuditedTransaction<Result>(
  { editor, now }: ChangeContext,
  work: (transaction: AuditedTransaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction((runInTransaction) =>
    work({
      editor,
      now,
      runInTransaction,
      recordAuditEntry: async (action, details) => {
        await runInTransaction(sql`
          INSERT INTO audit_entries (created_at, editor_name, action, details)
          VALUES (${now}, ${editor.name}, ${action}, ${JSON.stringify(details)})`);
      },
    }),
  );
}

/** Lists one page of the entries with an id below `beforeId`, newest first. */
export function listAuditEntries(beforeId: number): Promise<AuditEntry[]> {
  return runQuery(sql`
    SELECT id, created_at AS "createdAt", editor_name AS "editorName", action, details
    FROM audit_entries WHERE id < ${beforeId} ORDER BY id DESC LIMIT ${AUDIT_PAGE_SIZE}`);
}

export async function deleteAuditEntriesBefore(cutoff: Date): Promise<void> {
  await runQuery(sql`DELETE FROM audit_entries WHERE created_at < ${cutoff}`);
}
