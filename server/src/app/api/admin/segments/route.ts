import { segmentInputSchema } from '@staulotse/core/schemas/admin/segment';
import { createSegment } from '@server/lib/admin/segmentChanges';
import { runAuditedTransaction } from '@server/lib/db/auditEntries';
import { listSegments } from '@server/lib/db/segments';
import { createEditorHandler } from '@server/lib/http/editorHandler';
import { parseJsonBody } from '@server/lib/http/request';

// The public feed may be cached, and an editor must see a change immediately after saving it.
export const GET = createEditorHandler(async () => Response.json(await listSegments()));

export const POST = createEditorHandler(async (context) => {
  const input = await parseJsonBody(context.request, segmentInputSchema);
  const segment = await runAuditedTransaction(context, (transaction) =>
    createSegment(input, transaction),
  );
  return Response.json(segment, { status: 201 });
});
