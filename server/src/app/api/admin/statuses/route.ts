import { bulkStatusInputSchema } from '@staulotse/core/schemas/admin/status';
import { applyBulkStatusAction } from '@server/lib/admin/statusChanges';
import { runAuditedTransaction } from '@server/lib/db/auditEntries';
import { listAttributedStatuses } from '@server/lib/db/segmentStatuses';
import { createEditorHandler } from '@server/lib/http/editorHandler';
import { parseJsonBody } from '@server/lib/http/request';

export const GET = createEditorHandler(async () => Response.json(await listAttributedStatuses()));

export const PATCH = createEditorHandler(async (context) => {
  const input = await parseJsonBody(context.request, bulkStatusInputSchema);
  const result = await runAuditedTransaction(context, (transaction) =>
    applyBulkStatusAction(input, transaction),
  );
  return Response.json(result);
});
