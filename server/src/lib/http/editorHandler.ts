import type { Editor } from '@staulotse/core/schemas/admin/editor';
import { authenticateEditor } from '../auth/editorSession';
import { getConfig } from '../config';
import { ApiError } from '../errors';
import { createHandler, type HandlerContext, type RouteHandler } from './handler';

const SAFE_METHODS = ['GET', 'HEAD'];

/**
 * Throws a 403 error for a request that a browser sends on behalf of another origin. A request
 * with neither header does not come from a browser, so it carries no ambient cookie.
 */
export function assertSameOrigin({ headers }: Request): void {
  const fetchSite = headers.get('Sec-Fetch-Site');
  if (fetchSite !== null && fetchSite !== 'same-origin') {
    throw new ApiError('forbidden', `Sec-Fetch-Site must be same-origin, got ${fetchSite}`);
  }
  const publicUrl = new URL(getConfig().PUBLIC_URL);
  // The second entry covers other names of this server, such as 127.0.0.1 for localhost.
  const ownOrigins = [publicUrl.origin, `${publicUrl.protocol}//${headers.get('Host') ?? ''}`];
  const origin = headers.get('Origin');
  if (origin !== null && !ownOrigins.includes(origin)) {
    throw new ApiError('forbidden', `Origin must be ${publicUrl.origin}, got ${origin}`);
  }
}

/** Like `createHandler`, for a route that requires an editor's session cookie. */
export function createEditorHandler(
  handleRequest: (context: HandlerContext & { editor: Editor }) => Promise<Response>,
): RouteHandler {
  return createHandler(async (context) => {
    if (!SAFE_METHODS.includes(context.request.method)) assertSameOrigin(context.request);
    const { editor, renewedCookies } = await authenticateEditor(context.request);
    const response = await handleRequest({ ...context, editor });
    response.headers.set('X-Content-Type-Options', 'nosniff');
    for (const cookie of renewedCookies) response.headers.append('Set-Cookie', cookie);
    return response;
  });
}
