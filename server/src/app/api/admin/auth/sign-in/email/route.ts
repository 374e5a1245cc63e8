import { signInInputSchema } from '@staulotse/core/schemas/admin/editor';
import { signInEditor } from '@server/lib/auth/editorSession';
import { throttleSignIn } from '@server/lib/auth/signInThrottle';
import { assertSameOrigin } from '@server/lib/http/editorHandler';
import { createHandler } from '@server/lib/http/handler';
import { getClientAddress } from '@server/lib/http/rateLimit';
import { parseJsonBody } from '@server/lib/http/request';

export const POST = createHandler(async ({ request }) => {
  assertSameOrigin(request);
  const input = await parseJsonBody(request, signInInputSchema);
  const attempt = { clientAddress: getClientAddress(request), email: input.email };
  return throttleSignIn(attempt, () => signInEditor(input, request));
});
