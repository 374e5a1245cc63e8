import { typicalDelayInputSchema } from '@staulotse/core/schemas/typicalDelay';
import { loadTypicalDelay } from '@server/lib/delayHistory/loadTypicalDelay';
import { createHandler } from '@server/lib/http/handler';
import { parseJsonBody } from '@server/lib/http/request';

// A read, sent as POST: `segmentIds` can exceed the length of a URL, and access logs record URLs.
export const POST = createHandler(async ({ request, now }) => {
  const input = await parseJsonBody(request, typicalDelayInputSchema);
  return Response.json(await loadTypicalDelay(input, now));
});
