import { reportStateInputSchema } from '@staulotse/core/schemas/admin/report';
import { reportIdSchema } from '@staulotse/core/schemas/report';
import { setReportState } from '@server/lib/admin/reportReview';
import { runAuditedTransaction } from '@server/lib/db/auditEntries';
import { createEditorHandler } from '@server/lib/http/editorHandler';
import { parseJsonBody, parsePathId } from '@server/lib/http/request';

export const PATCH = createEditorHandler(async (context) => {
  const reportId = parsePathId(context.params.id, reportIdSchema);
  const { state } = await parseJsonBody(context.request, reportStateInputSchema);
  const report = await runAuditedTransaction(context, (transaction) =>
    setReportState(reportId, state, transaction),
  );
  return Response.json(report);
});
