import { webcamVisibilityInputSchema } from '@staulotse/core/schemas/admin/webcam';
import { runAuditedTransaction } from '@server/lib/db/auditEntries';
import { setWebcamHidden } from '@server/lib/db/webcams';
import { createEditorHandler } from '@server/lib/http/editorHandler';
import { createNoContentResponse } from '@server/lib/http/handler';
import { parseJsonBody, parsePathId } from '@server/lib/http/request';

export const PATCH = createEditorHandler(async (context) => {
  const webcamId = parsePathId(context.params.id);
  const { isHidden } = await parseJsonBody(context.request, webcamVisibilityInputSchema);
  await runAuditedTransaction(context, async ({ runInTransaction, recordAuditEntry }) => {
    const name = await setWebcamHidden(webcamId, isHidden, runInTransaction);
    await recordAuditEntry(isHidden ? 'webcam.hide' : 'webcam.show', { subject: name });
  });
  return createNoContentResponse();
});
