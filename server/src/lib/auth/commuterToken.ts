import type { Credentials, UserProfile } from '@staulotse/core/schemas/profile';
import { jwtVerify, SignJWT } from 'jose';
import { getConfig } from '../config';
import { getProfile, insertUser } from '../db/users';
import { ApiError } from '../errors';

const ALGORITHM = 'HS256';
const AUDIENCE = 'commuter';

function getSigningKey(): Uint8Array {
  return new TextEncoder().encode(getConfig().AUTH_SECRET);
}

/** The token has no expiry: it is an anonymous user's only credential. Deletion revokes it. */
export function signCommuterToken(userId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(userId)
    .setAudience(AUDIENCE)
    .setIssuedAt()
    .sign(getSigningKey());
}

export async function createAnonymousUser(): Promise<Credentials> {
  const userId = await insertUser();
  return { userId, token: await signCommuterToken(userId) };
}

/** Returns the profile of the request's bearer token, or throws a 401 error. */
export async function authenticateCommuter(request: Request): Promise<UserProfile> {
  const token = request.headers.get('Authorization')?.match(/^Bearer +(.+)$/i)?.[1] ?? '';
  const { payload } = await jwtVerify<{ sub: string }>(token, getSigningKey(), {
    algorithms: [ALGORITHM],
    audience: AUDIENCE,
  }).catch(() => {
    throw new ApiError('unauthorized', 'Authorization must hold a valid bearer token');
  });
  return getProfile(payload.sub);
}
