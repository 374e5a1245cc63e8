import { findStoredThumbnail } from '@server/lib/db/webcamFrames';
import { ApiError } from '@server/lib/errors';
import { createEditorHandler } from '@server/lib/http/editorHandler';
import { parsePathId } from '@server/lib/http/request';

export const GET = createEditorHandler(async ({ params }) => {
  const webcamId = parsePathId(params.id);
  const thumbnail = await findStoredThumbnail(webcamId);
  if (!thumbnail) throw new ApiError('not_found', `Webcam "${webcamId}" has no stored frame`);
  return new Response(thumbnail, { headers: { 'Content-Type': 'image/jpeg' } });
});
