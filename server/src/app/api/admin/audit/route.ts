import { auditQuerySchema } from '@staulotse/core/schemas/admin/audit';
import { listAuditEntries } from '@server/lib/db/auditEntries';
import { createEditorHandler } from '@server/lib/http/editorHandler';
import { parseQuery } from '@server/lib/http/request';

export const GET = createEditorHandler(async ({ request }) => {
  const { beforeId } = parseQuery(request, auditQuerySchema);
  return Response.json(await listAuditEntries(beforeId));
});
