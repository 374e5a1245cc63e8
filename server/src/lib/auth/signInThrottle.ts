import { createRateLimiter } from '../http/rateLimit';

const addressLimiter = createRateLimiter({
  name: 'editor-sign-in-address',
  maxRequestCount: 120,
  windowS: 60,
});
const pairLimiter = createRateLimiter({
  name: 'editor-sign-in',
  maxRequestCount: 10,
  windowS: 300,
});
// Higher than the limit of `pairLimiter`, so that one address cannot lock an editor out.
const emailLimiter = createRateLimiter({
  name: 'editor-sign-in-email',
  maxRequestCount: 50,
  windowS: 300,
});

/** Runs `signIn`, or throws a 429 error. A successful sign-in resets the counters of `email`. */
export async function throttleSignIn(
  { clientAddress, email }: { clientAddress: string; email: string },
  signIn: () => Promise<Response>,
): Promise<Response> {
  const pairKey = `${clientAddress} ${email}`;
  await addressLimiter.countRequest(clientAddress);
  await pairLimiter.countRequest(pairKey);
  await emailLimiter.countRequest(email);
  const response = await signIn();
  await pairLimiter.resetCounter(pairKey);
  await emailLimiter.resetCounter(email);
  return response;
}
