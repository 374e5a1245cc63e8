import { reportIdSchema, reportPatchSchema } from '@staulotse/core/schemas/report';
import { createCommuterHandler } from '@server/lib/http/handler';
import { parseJsonBody, parsePathId } from '@server/lib/http/request';
import { patchReport } from '@server/lib/reports/reportDetails';

export const PATCH = createCommuterHandler(async ({ request, params, user, now }) => {
  const reportId = parsePathId(params.id, reportIdSchema);
  const patch = await parseJsonBody(request, reportPatchSchema);
  return Response.json(await patchReport({ userId: user.id, reportId, now }, patch));
});
