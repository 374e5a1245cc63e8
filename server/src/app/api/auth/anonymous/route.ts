import { createAnonymousUser } from '@server/lib/auth/commuterToken';
import { createHandler } from '@server/lib/http/handler';
import { createRateLimiter, getClientAddress } from '@server/lib/http/rateLimit';

const signInLimiter = createRateLimiter({
  name: 'anonymous-sign-in',
  maxRequestCount: 300,
  windowS: 60,
});

export const POST = createHandler(async ({ request }) => {
  await signInLimiter.countRequest(getClientAddress(request));
  return Response.json(await createAnonymousUser(), { status: 201 });
});
