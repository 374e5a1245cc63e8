import { reviewOutdatedReports } from '@server/lib/admin/reportReview';
import { runAuditedTransaction } from '@server/lib/db/auditEntries';
import { createEditorHandler } from '@server/lib/http/editorHandler';

export const POST = createEditorHandler(async (context) =>
  Response.json(await runAuditedTransaction(context, reviewOutdatedReports)),
);
