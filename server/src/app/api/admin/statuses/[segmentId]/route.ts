import { statusInputSchema } from '@staulotse/core/schemas/admin/status';
import { setStatus } from '@server/lib/admin/statusChanges';
import { runAuditedTransaction } from '@server/lib/db/auditEntries';
import { createEditorHandler } from '@server/lib/http/editorHandler';
import { parseJsonBody, parsePathId } from '@server/lib/http/request';

export const PUT = createEditorHandler(async (context) => {
  const segmentId = parsePathId(context.params.segmentId);
  const input = await parseJsonBody(context.request, statusInputSchema);
  const status = await runAuditedTransaction(context, (transaction) =>
    setStatus(segmentId, input, transaction),
  );
  return Response.json(status);
});
