import { patchSchema } from '@server/lib/admin/recordHandlers';
import { updateSegment } from '@server/lib/admin/segmentChanges';
import { runAuditedTransaction } from '@server/lib/db/auditEntries';
import { createEditorHandler } from '@server/lib/http/editorHandler';
import { parseJsonBody, parsePathId } from '@server/lib/http/request';

export const PATCH = createEditorHandler(async (context) => {
  const segmentId = parsePathId(context.params.id);
  const patch = await parseJsonBody(context.request, patchSchema);
  const segment = await runAuditedTransaction(context, (transaction) =>
    updateSegment(segmentId, patch, transaction),
  );
  return Response.json(segment);
});
