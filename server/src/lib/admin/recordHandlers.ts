import { randomUUID } from 'node:crypto';
import type { RecordName } from '@staulotse/core/schemas/admin/audit';
import * as z from 'zod';
import { runAuditedTransaction, type AuditedTransaction } from '../db/auditEntries';
import type { QueryFunction } from '../db/client';
import type { RecordTable } from '../db/recordTable';
import { ApiError } from '../errors';
import { createEditorHandler } from '../http/editorHandler';
import { createNoContentResponse, type RouteHandler } from '../http/handler';
import { parseJsonBody, parsePathId } from '../http/request';
import { parseInput } from '../validation';

/** A patch is validated after it is merged into the stored record, as a complete input. */
export const patchSchema = z.looseObject({}, 'must be an object');

type StoredRecord<Input> = Input & { id: string };

interface RecordDefinition<Input> {
  name: RecordName;
  inputSchema: z.ZodType<Input>;
  table: RecordTable<StoredRecord<Input>>;
  listRecords: (now: Date) => Promise<StoredRecord<Input>[]>;
  /** Returns the text that identifies a record in the audit log. */
  getSubject: (input: Input) => string;
  assertReferences?: (input: Input, runInTransaction: QueryFunction) => Promise<void>;
}

/** Creates the route handlers that list, create, update and delete one type of record. */
export function createRecordHandlers<Input>(
  definition: RecordDefinition<Input>,
): Record<'GET' | 'POST' | 'PATCH' | 'DELETE', RouteHandler> {
  const { name, inputSchema, table, listRecords, getSubject, assertReferences } = definition;

  async function lockRecord(id: string, transaction: AuditedTransaction): Promise<Input> {
    const record = await table.lockRow(id, transaction.runInTransaction);
    if (!record) throw new ApiError('not_found', `No ${name} has the id "${id}"`);
    return record;
  }

  async function saveRecord(
    record: StoredRecord<Input>,
    operation: 'create' | 'update',
    { runInTransaction, recordAuditEntry }: AuditedTransaction,
  ): Promise<StoredRecord<Input>> {
    await assertReferences?.(record, runInTransaction);
    await table.upsertRow(record, runInTransaction);
    await recordAuditEntry(`${name}.${operation}`, { subject: getSubject(record) });
    return record;
  }

  return {
    GET: createEditorHandler(async ({ now }) => Response.json(await listRecords(now))),

    POST: createEditorHandler(async (context) => {
      const input = await parseJsonBody(context.request, inputSchema);
      const record = await runAuditedTransaction(context, (transaction) =>
        saveRecord({ id: randomUUID(), ...input }, 'create', transaction),
      );
      return Response.json(record, { status: 201 });
    }),

    PATCH: createEditorHandler(async (context) => {
      const id = parsePathId(context.params.id);
      const patch = await parseJsonBody(context.request, patchSchema);
      const record = await runAuditedTransaction(context, async (transaction) => {
        const input = parseInput(inputSchema, { ...(await lockRecord(id, transaction)), ...patch });
        return saveRecord({ id, ...input }, 'update', transaction);
      });
      return Response.json(record);
    }),

    DELETE: createEditorHandler(async (context) => {
      const id = parsePathId(context.params.id);
      await runAuditedTransaction(context, async (transaction) => {
        const record = await lockRecord(id, transaction);
        await table.deleteRow(id, transaction.runInTransaction);
        await transaction.recordAuditEntry(`${name}.delete`, { subject: getSubject(record) });
      });
      return createNoContentResponse();
    }),
  };
}
