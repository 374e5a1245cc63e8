/** Returns null as soon as `body` exceeds `maxByteCount`, without reading the rest. */
export async function readLimitedBody(
  body: AsyncIterable<Uint8Array> | null,
  maxByteCount: number,
): Promise<Buffer<ArrayBuffer> | null> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body ?? []) {
    byteCount += chunk.byteLength;
    if (byteCount > maxByteCount) return null;
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
