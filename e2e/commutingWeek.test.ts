import { indexFreshStatuses } from '@staulotse/core/delay';
import { MINUTE_MS } from '@staulotse/core/duration';
import {
  addCalendarDays,
  getViennaDateTime,
  resolveViennaInstant,
} from '@staulotse/core/viennaTime';
import { createWarningEvaluator } from '@staulotse/core/warnings';
import { listUpcomingDepartureTimes } from '@staulotse/core/warningSchedule';
import sql from 'sql-template-tag';
import { runQuery } from '@server/lib/db/client';
import { findDueDepartures } from '@server/lib/db/dueDepartures';
import { loadTrafficSnapshot } from '@server/lib/warnings/evaluateDepartures';
import { buildStatus } from '../dev/testing/builders';
import { storeWeeklySamples } from '../dev/testing/delayHistoryRows';
import { saveForm, test as deskTest } from './support/desk';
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

const TODAY = getViennaDateTime(new Date());
// With the phone's clock on this past date, no status that a test publishes is stale.
const LAST_WEEK_MONDAY = addCalendarDays(TODAY.date, -6 - TODAY.weekday);
const OUTBOUND_JAM = { segmentId: COMMUTE_SECTIONS[0].id, delayMin: 25 };
const RETURN_SECTION_IDS = [
  'section-a7-voest-hafenstrasse-freistadt',
  'section-a7-hafenstrasse-dornach-freistadt',
  'section-a7-dornach-treffling-freistadt',
];
const NOTICE = { headline: 'Weekend closure at Treffling', text: 'Use the B125 <both ways>.' };

/** Launches the app at noon on `LAST_WEEK_MONDAY` and drafts the route with its 07:15 departure. */
async function draftRouteOnMonday(page) {
  await page.clock.setSystemTime(resolveViennaInstant(LAST_WEEK_MONDAY, '12:00'));
  await completeOnboarding(page);
  await draftCommuteRoute(page);
}

async function setUpRoute(page) {
  await completeOnboarding(page);
  await draftCommuteRoute(page);
  await pressButton(page, 'Save');
}

/**
 * Evaluates the uploaded Monday slot at `time` against `OUTBOUND_JAM` as the worker does, without
 * storing a warning. Returns undefined until the server has the slot and the push endpoint.
 */
async function listWarningKinds(page, time) {
  const userId = await getUserId(page);
  const departsAt = resolveViennaInstant(LAST_WEEK_MONDAY, time);
  const [departureTime] = listUpcomingDepartureTimes(new Date(departsAt.getTime() - MINUTE_MS));
  const routes = await runQuery(sql`SELECT id FROM routes WHERE user_id = ${userId}`);
  const routeIds = routes.map((route) => route.id);
  const [departure] = await findDueDepartures(routeIds, departureTime);
  const traffic = {
    ...(await loadTrafficSnapshot(departsAt)),
    freshStatuses: indexFreshStatuses([buildStatus(OUTBOUND_JAM)], departsAt),
    speedChecks: [],
  };
  return departure && createWarningEvaluator(traffic, departsAt)(departure).map(({ kind }) => kind);
}

async function publishNotice(deskPage) {
  await deskPage.goto('/admin/news');
  await pressButton(deskPage, 'New item');
  await deskPage.getByRole('textbox', { name: 'Headline' }).fill(NOTICE.headline);
  await deskPage.getByRole('textbox', { name: 'Text' }).fill(NOTICE.text);
  const segmentPicker = deskPage.getByRole('group', { name: 'Affected segments' });
  await segmentPicker.locator('input').fill('treffling');
  await segmentPicker.getByRole('button', { name: COMMUTE_SECTIONS[0].name }).click();
  await saveForm(deskPage);
}

test('the return trip ignores a jam in the outbound direction', async ({ page }) => {
  await publishStatus(page, OUTBOUND_JAM);
  for (const segmentId of RETURN_SECTION_IDS) await publishStatus(page, { segmentId, delayMin: 1 });
  await draftRouteOnMonday(page);

  await pressButton(page, 'Add departure');
  await pressButton(page, 'Save');

  await expect(page.getByLabel('Next departure: Mon 16:30')).toBeVisible();
  await expect(page.getByTestId('total-delay')).toHaveText('Total delay3 min');
  await expect.poll(() => listWarningKinds(page, '07:15')).toEqual(['delay']);
  expect(await listWarningKinds(page, '16:30')).toEqual([]);
});

test('the typical delay advises a better time across midnight', async ({ page }) => {
  const departsAt = resolveViennaInstant(LAST_WEEK_MONDAY, '23:45');
  for (const { id } of COMMUTE_SECTIONS) {
    await storeWeeklySamples(id, departsAt, [4, 4, 4]);
    await storeWeeklySamples(id, new Date(departsAt.getTime() + 30 * MINUTE_MS), [1, 1, 1]);
  }
  await draftRouteOnMonday(page);

  await page.getByLabel('Departure time').fill('23:45');
  await pressButton(page, 'Save');

  await expect(page.getByLabel('23:45: 12 min, 00:00: no data, 00:15: 3 min')).toBeVisible();
  await expect(page.getByText('Leaving later, at 00:15, usually saves 9 min.')).toBeVisible();
});

test('the webcams on the route follow the driving order of each trip', async ({ page }) => {
  await expect
    .poll(async () => (await page.request.get('/api/webcams')).text())
    .toContain('A7 Treffling');
  const firstWebcam = page.getByRole('button', { name: /^A7 .*, Richtung/ }).first();
  await setUpRoute(page);
  await expect(firstWebcam).toContainText('A7 Treffling,');

  await page.getByRole('radio', { name: 'Return' }).click();

  await expect(firstWebcam).toContainText('A7 Voest,');
});

test('a pause from Settings stops the warnings until Home resumes them', async ({ page }) => {
  await setUpRoute(page);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Pause warnings' }).click();
  await expect.poll(() => listWarningKinds(page, '07:15')).toEqual([]);
  await openTab(page, 'Home');

  await pressButton(page, 'Resume warnings');

  await expect(page.getByText('Warnings paused')).toBeHidden();
  await expect.poll(() => listWarningKinds(page, '07:15')).toEqual(['delay']);
});

deskTest("an editor's traffic news opens from Home", async ({ page, deskPage }) => {
  await publishNotice(deskPage);
  await expect
    .poll(async () => (await page.request.get('/api/notices')).text())
    .toContain(NOTICE.headline);
  await setUpRoute(page);

  await page.getByRole('button', { name: `Affects your route ${NOTICE.headline}` }).click();

  await expect(page.getByText(NOTICE.text)).toBeVisible();
});
