import { groupStateInputSchema, reportQuerySchema } from '@staulotse/core/schemas/admin/report';
import { setGroupState } from '@server/lib/admin/reportReview';
import { runAuditedTransaction } from '@server/lib/db/auditEntries';
import { listNewestReports } from '@server/lib/db/reportInbox';
import { createEditorHandler } from '@server/lib/http/editorHandler';
import { parseJsonBody, parseQuery } from '@server/lib/http/request';

export const GET = createEditorHandler(async ({ request }) => {
  const { state } = parseQuery(request, reportQuerySchema);
  return Response.json(await listNewestReports(state));
});

export const PATCH = createEditorHandler(async (context) => {
  const input = await parseJsonBody(context.request, groupStateInputSchema);
  const result = await runAuditedTransaction(context, (transaction) =>
    setGroupState(input, transaction),
  );
  return Response.json(result);
});
