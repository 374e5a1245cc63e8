const SINGLE_RANGE_PATTERN = /^bytes=(\d+)-(\d*)$/;

/**
 * Serves `content`, or the part of it that the `Range` header names. Safari plays no audio from a
 * server without range support. A suffix range or several ranges get the whole content.
 */
export function createByteRangeResponse(
  request: Request,
  { content, mediaType }: { content: Buffer<ArrayBuffer>; mediaType: string },
): Response {
  const headers = new Headers({ 'Content-Type': mediaType, 'Accept-Ranges': 'bytes' });
  const range = request.headers.get('Range')?.match(SINGLE_RANGE_PATTERN);
  if (!range) return new Response(content, { headers });

  const firstIndex = Number(range[1]);
  const lastIndex = Math.min(range[2] ? Number(range[2]) : Infinity, content.length - 1);
  if (firstIndex > lastIndex) {
    headers.set('Content-Range', `bytes */${content.length}`);
    return new Response(null, { status: 416, headers });
  }
  headers.set('Content-Range', `bytes ${firstIndex}-${lastIndex}/${content.length}`);
  return new Response(content.subarray(firstIndex, lastIndex + 1), { status: 206, headers });
}
