import { reportIdSchema } from '@staulotse/core/schemas/report';
import { findVoiceMessage } from '@server/lib/db/voiceMessages';
import { ApiError } from '@server/lib/errors';
import { createByteRangeResponse } from '@server/lib/http/byteRange';
import { createEditorHandler } from '@server/lib/http/editorHandler';
import { parsePathId } from '@server/lib/http/request';

export const GET = createEditorHandler(async ({ request, params }) => {
  const reportId = parsePathId(params.id, reportIdSchema);
  const voiceMessage = await findVoiceMessage(reportId);
  if (!voiceMessage) throw new ApiError('not_found', `Report "${reportId}" has no voice message`);
  return createByteRangeResponse(request, voiceMessage);
});
