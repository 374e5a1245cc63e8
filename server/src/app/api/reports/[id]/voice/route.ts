import { reportIdSchema } from '@staulotse/core/schemas/report';
import { createCommuterHandler } from '@server/lib/http/handler';
import { parsePathId } from '@server/lib/http/request';
import { storeVoiceMessage } from '@server/lib/reports/reportDetails';
import { parseVoiceBody } from '@server/lib/reports/voiceBody';

export const POST = createCommuterHandler(async ({ request, params, user, now }) => {
  const reportId = parsePathId(params.id, reportIdSchema);
  const voiceMessage = await parseVoiceBody(request);
  const upload = await storeVoiceMessage({ userId: user.id, reportId, now }, voiceMessage);
  return Response.json(upload, { status: 201 });
});
