import { publicationInputSchema } from '@staulotse/core/schemas/admin/report';
import { publishReportedDelay } from '@server/lib/admin/reportReview';
import { runAuditedTransaction } from '@server/lib/db/auditEntries';
import { createEditorHandler } from '@server/lib/http/editorHandler';
import { parseJsonBody } from '@server/lib/http/request';

export const POST = createEditorHandler(async (context) => {
  const input = await parseJsonBody(context.request, publicationInputSchema);
  const result = await runAuditedTransaction(context, (transaction) =>
    publishReportedDelay(input, transaction),
  );
  return Response.json(result);
});
