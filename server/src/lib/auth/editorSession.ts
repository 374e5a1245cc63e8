import type { Editor, SignInInput } from '@staulotse/core/schemas/admin/editor';
import { betterAuth, type Auth, type BetterAuthOptions } from 'better-auth';
import { getConfig } from '../config';
import { createPool, rethrowDatabaseError } from '../db/client';
import { ApiError } from '../errors';
import { logger } from '../logger';

const MAX_CONNECTION_COUNT = 3;

// Next.js evaluates this module once for pages and once for route handlers.
const processState = globalThis as { editorAuth?: Auth };

/**
 * better-auth's HTTP router is not mounted, so the functions below are its only entry points.
 * The instance is created on first use, because the build loads modules without configuration.
 */
function getAuth(): Auth {
  processState.editorAuth ??= betterAuth<BetterAuthOptions>({
    // better-auth compares `Date` values, and the shared pool returns timestamps as strings.
    database: createPool({ max: MAX_CONNECTION_COUNT, allowExitOnIdle: true }),
    secret: getConfig().AUTH_SECRET,
    baseURL: getConfig().PUBLIC_URL,
    emailAndPassword: { enabled: true, disableSignUp: true },
    user: { modelName: 'editors' },
    session: { modelName: 'editor_sessions' },
    account: { modelName: 'editor_accounts' },
    verification: { modelName: 'editor_verifications' },
    telemetry: { enabled: false },
    logger: { log: (level, message) => logger[level]({ library: 'better-auth' }, message) },
  });
  return processState.editorAuth;
}

/** Returns the session's editor without extending the session, for callers that set no cookie. */
export async function findSessionEditor(headers: Headers): Promise<Editor | null> {
  const session = await getAuth()
    .api.getSession({ headers, query: { disableRefresh: true } })
    .catch(rethrowDatabaseError);
  return session?.user ?? null;
}

/** Extends the request's session and returns its editor, or throws a 401 error. */
export async function authenticateEditor({
  headers,
}: Request): Promise<{ editor: Editor; renewedCookies: string[] }> {
  const { response: session, headers: responseHeaders } = await getAuth()
    .api.getSession({ headers, returnHeaders: true })
    .catch(rethrowDatabaseError);
  if (!session) throw new ApiError('unauthorized', "Cookie must hold an editor's valid session");
  return { editor: session.user, renewedCookies: responseHeaders.getSetCookie() };
}

/** Returns a response that sets the session cookie, or throws a 401 error. */
export async function signInEditor(body: SignInInput, { headers }: Request): Promise<Response> {
  const response = await getAuth()
    .api.signInEmail({ body, headers, asResponse: true })
    .catch(rethrowDatabaseError);
  if (!response.ok) throw new ApiError('unauthorized', 'email or password is incorrect');
  return response;
}

/** Deletes the request's session and returns a response that removes its cookie. */
export function signOutEditor({ headers }: Request): Promise<Response> {
  return getAuth().api.signOut({ headers, asResponse: true });
}
