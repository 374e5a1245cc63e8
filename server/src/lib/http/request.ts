import { idSchema } from '@staulotse/core/schemas/common';
import type * as z from 'zod';
import { ApiError } from '../errors';
import { parseInput, parseJson } from '../validation';
import { readLimitedBody } from './limitedBody';

const MAX_JSON_BODY_BYTES = 64 * 1024;

function createTooLargeError(maxByteCount: number): ApiError {
  return new ApiError('payload_too_large', `body must be at most ${maxByteCount} bytes`);
}

export function assertMediaType(request: Request, ...expectedMediaTypes: string[]): void {
  const mediaType = request.headers.get('Content-Type')?.split(';')[0].trim().toLowerCase();
  if (!mediaType || !expectedMediaTypes.includes(mediaType)) {
    throw new ApiError(
      'unsupported_media_type',
      `Content-Type must be ${expectedMediaTypes.join(' or ')}, got ${mediaType ?? 'none'}`,
    );
  }
}

/** Throws a 413 error as soon as the body exceeds `maxByteCount`, without buffering the rest. */
export async function readBody(
  { headers, body }: Request,
  maxByteCount: number,
): Promise<Buffer<ArrayBuffer>> {
  if (Number(headers.get('Content-Length')) > maxByteCount) throw createTooLargeError(maxByteCount);
  if (!body) return Buffer.alloc(0);

  // Cancelling the stream would close the socket before the 413 response is written.
  const chunks = body.values({ preventCancel: true });
  const content = await readLimitedBody(chunks, maxByteCount).catch(() => {
    throw new ApiError('invalid_input', 'The connection closed before the end of the body');
  });
  if (content) return content;

  // Discards the rest, which would otherwise block the next request on this connection.
  body.pipeTo(new WritableStream()).catch(() => undefined);
  throw createTooLargeError(maxByteCount);
}

export async function parseJsonBody<Output>(
  request: Request,
  schema: z.ZodType<Output>,
): Promise<Output> {
  assertMediaType(request, 'application/json');
  return parseInput(schema, parseJson(await readBody(request, MAX_JSON_BODY_BYTES)));
}

export function parseQuery<Output>(request: Request, schema: z.ZodType<Output>): Output {
  return parseInput(schema, Object.fromEntries(new URL(request.url).searchParams), 'query');
}

/** Parses an id from the path. A malformed id names no resource, so it throws a 404 error. */
export function parsePathId(id: string, schema: z.ZodType<string> = idSchema): string {
  const result = schema.safeParse(id);
  if (result.success) return result.data;
  throw new ApiError('not_found', `No resource has the id ${JSON.stringify(id.slice(0, 200))}`);
}
