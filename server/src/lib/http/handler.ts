import type { ErrorResponse } from '@staulotse/core/schemas/common';
import type { UserProfile } from '@staulotse/core/schemas/profile';
import { authenticateCommuter } from '../auth/commuterToken';
import { ApiError, DatabaseUnavailableError } from '../errors';
import { logger } from '../logger';

type PathParams = Record<string, string>;

export interface HandlerContext {
  request: Request;
  params: PathParams;
  /** The time at which the request arrived. */
  now: Date;
}

export type RouteHandler = (
  request: Request,
  context: { params: Promise<object> },
) => Promise<Response>;

function convertToApiError(error: unknown, request: Request): ApiError {
  if (error instanceof ApiError) return error;
  const path = new URL(request.url).pathname;
  if (error instanceof DatabaseUnavailableError) {
    logger.warn({ method: request.method, path }, error.message);
    return new ApiError('unavailable', 'The database is unavailable', { 'Retry-After': '5' });
  }
  logger.error({ err: error, method: request.method, path }, 'Request failed');
  return new ApiError('internal_error', 'Internal server error');
}

function createErrorResponse({ code, message, details, status, headers }: ApiError): Response {
  const body: ErrorResponse = { error: { code, message, details } };
  return Response.json(body, { status, headers });
}

/**
 * Wraps every route handler. A thrown error becomes the API's error response, and a response
 * without its own `Cache-Control` is never cached.
 */
export function createHandler(
  handleRequest: (context: HandlerContext) => Promise<Response>,
): RouteHandler {
  return async (request, context) => {
    const params = (await context.params) as PathParams;
    const response = await handleRequest({ request, params, now: new Date() }).catch((error) =>
      createErrorResponse(convertToApiError(error, request)),
    );
    if (!response.headers.has('Cache-Control')) {
      response.headers.set('Cache-Control', 'private, no-store');
    }
    return response;
  };
}

/** Like `createHandler`, for a route that requires a commuter's bearer token. */
export function createCommuterHandler(
  handleRequest: (context: HandlerContext & { user: UserProfile }) => Promise<Response>,
): RouteHandler {
  return createHandler(async (context) =>
    handleRequest({ ...context, user: await authenticateCommuter(context.request) }),
  );
}

export function createNoContentResponse(): Response {
  return new Response(null, { status: 204 });
}
