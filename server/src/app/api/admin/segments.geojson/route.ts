import { getViennaDateTime } from '@staulotse/core/viennaTime';
import { importUploadedSegments } from '@server/lib/admin/segmentChanges';
import { runAuditedTransaction } from '@server/lib/db/auditEntries';
import { listSegments } from '@server/lib/db/segments';
import { createEditorHandler } from '@server/lib/http/editorHandler';
import { assertMediaType, readBody } from '@server/lib/http/request';
import { exportSegments } from '@server/lib/segments/exportSegments';
import { MAX_IMPORT_BYTES } from '@server/lib/segments/importSegments';

const GEOJSON_MEDIA_TYPE = 'application/geo+json';

export const GET = createEditorHandler(async ({ now }) => {
  const fileName = `staulotse-segments-${getViennaDateTime(now).date}.geojson`;
  return new Response(exportSegments(await listSegments()), {
    headers: {
      'Content-Type': GEOJSON_MEDIA_TYPE,
      'Content-Disposition': `attachment; filename="${fileName}"`,
    },
  });
});

export const POST = createEditorHandler(async (context) => {
  assertMediaType(context.request, GEOJSON_MEDIA_TYPE, 'application/json');
  const fileContent = await readBody(context.request, MAX_IMPORT_BYTES);
  const result = await runAuditedTransaction(context, (transaction) =>
    importUploadedSegments(fileContent, transaction),
  );
  return Response.json(result);
});
