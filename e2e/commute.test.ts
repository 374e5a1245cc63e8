import sql from 'sql-template-tag';
import { runQuery } from '@server/lib/db/client';
import { expect, test } from './support/fixtures';
import {
  COMMUTE_SECTIONS,
  completeOnboarding,
  draftCommuteRoute,
  getUserId,
  openTab,
  pressButton,
  publishStatus,
} from './support/phone';

test('a new commuter sets up a route and sees its delays', async ({ page }) => {
  for (const [index, delayMin] of [0, 4, 7].entries()) {
    await publishStatus(page, { segmentId: COMMUTE_SECTIONS[index].id, delayMin });
  }
  await completeOnboarding(page);

  await draftCommuteRoute(page);
  await pressButton(page, 'Save');

  await expect(page.getByTestId('total-delay')).toContainText('11 min');
});

test('a saved route reaches the database with its five slots', async ({ page }) => {
  await completeOnboarding(page);
  const userId = await getUserId(page);

  await draftCommuteRoute(page);
  await pressButton(page, 'Save');

  await expect
    .poll(() =>
      runQuery(
        sql`SELECT 1 FROM departure_slots JOIN routes ON routes.id = route_id WHERE user_id = ${userId}`,
      ),
    )
    .toHaveLength(5);
});

test('"Report jam" stores a report with its location', async ({ page }) => {
  await completeOnboarding(page);
  const userId = await getUserId(page);

  await openTab(page, 'Report');
  await pressButton(page, 'Report jam');

  await expect
    .poll(() => runQuery(sql`SELECT state, lat FROM jam_reports WHERE user_id = ${userId}`))
    .toEqual([{ state: 'received', lat: 48.304 }]);
});
