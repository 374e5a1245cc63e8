import { MAX_VOICE_BYTES, MAX_VOICE_DURATION_S } from '@staulotse/core/reportLimits';
import { parseBuffer } from 'music-metadata';
import type { VoiceMessage } from '../db/voiceMessages';
import { ApiError } from '../errors';
import { assertMediaType, readBody } from '../http/request';

const MAX_MULTIPART_OVERHEAD_BYTES = 4096;

/** The keys are music-metadata's codec names for AAC in an MP4 container and in ADTS frames. */
const MEDIA_TYPES_BY_CODEC = new Map<string | undefined, string>([
  ['MPEG-4/AAC', 'audio/mp4'],
  ['AAC', 'audio/aac'],
]);

async function readVoiceField(request: Request): Promise<Buffer<ArrayBuffer>> {
  assertMediaType(request, 'multipart/form-data');
  // `request.formData()` would buffer a body of any size.
  const body = await readBody(request, MAX_VOICE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES);
  const form = await new Response(body, { headers: request.headers }).formData().catch(() => null);
  const file = form?.get('voice');
  if (!(file instanceof Blob)) {
    throw new ApiError('invalid_input', 'body must be a multipart form with the file field voice');
  }
  if (file.size > MAX_VOICE_BYTES) {
    throw new ApiError(
      'payload_too_large',
      `voice must be at most ${MAX_VOICE_BYTES} bytes, got ${file.size}`,
    );
  }
  return Buffer.from(await file.arrayBuffer());
}

/** Validates the multipart field `voice` by its content. Its name and declared type are ignored. */
export async function parseVoiceBody(request: Request): Promise<VoiceMessage> {
  const content = await readVoiceField(request);
  const metadata = await parseBuffer(content, undefined, { duration: true }).catch(() => null);
  const { codec, duration, hasVideo } = metadata?.format ?? {};
  const mediaType = MEDIA_TYPES_BY_CODEC.get(codec);
  if (!mediaType || !duration || hasVideo) {
    throw new ApiError(
      'unsupported_media_type',
      'voice must be a complete .m4a or ADTS file with AAC audio and no video',
    );
  }
  // The encoder pads a recording of 60 s to about 60.05 s, so the limit applies after rounding.
  const durationS = Math.max(1, Math.round(duration));
  if (durationS > MAX_VOICE_DURATION_S) {
    throw new ApiError(
      'invalid_input',
      `voice must be at most ${MAX_VOICE_DURATION_S} s long, got ${durationS} s`,
    );
  }
  return { mediaType, content, durationS };
}
