import { reportInputSchema } from '@staulotse/core/schemas/report';
import { listRecentReports } from '@server/lib/db/jamReports';
import { createCommuterHandler } from '@server/lib/http/handler';
import { parseJsonBody } from '@server/lib/http/request';
import { receiveReport } from '@server/lib/reports/receiveReport';

export const GET = createCommuterHandler(async ({ user }) =>
  Response.json(await listRecentReports(user.id)),
);

export const POST = createCommuterHandler(async ({ request, user, now }) => {
  const input = await parseJsonBody(request, reportInputSchema);
  const { report, isNew } = await receiveReport(user.id, input, now);
  return Response.json(report, { status: isNew ? 201 : 200 });
});
