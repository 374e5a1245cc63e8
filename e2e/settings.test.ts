import { getViennaDateTime } from '@staulotse/core/viennaTime';
import sql, { raw } from 'sql-template-tag';
import { runQuery } from '@server/lib/db/client';
import { deleteUser, getProfile } from '@server/lib/db/users';
import { buildInstant } from '../dev/testing/builders';
import { storeStatus } from '../dev/testing/trafficRows';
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

// The worker evaluates departures once a minute.
const WARNING_TIMEOUT_MS = 150_000;
const [DELAYED_SECTION] = COMMUTE_SECTIONS;

/** Saves a route without delays whose departure lies within the default lead time. */
async function saveImminentDeparture(page) {
  for (const { id } of COMMUTE_SECTIONS) await storeStatus({ segmentId: id, delayMin: 0 });
  await completeOnboarding(page);
  await draftCommuteRoute(page);
  await page.getByLabel('Departure time').fill(getViennaDateTime(buildInstant(25)).time);
  for (const name of ['Saturday', 'Sunday']) await page.getByRole('checkbox', { name }).click();
  await pressButton(page, 'Save');
}

function publishDelay(page) {
  return publishStatus(page, { segmentId: DELAYED_SECTION.id, delayMin: 8 });
}

async function waitForDelayNotification(page) {
  const notification = page.getByTitle('Notification: delay').contentFrame().getByRole('button');
  await notification.waitFor({ timeout: WARNING_TIMEOUT_MS });
  return notification;
}

/** Gives the user a row in every table of user data, and returns the ids that those rows hold. */
async function createUserData(page) {
  await saveImminentDeparture(page);
  const userId = await getUserId(page);
  await openTab(page, 'Report');
  await pressButton(page, 'Report jam');
  const selectIds = () =>
    runQuery(sql`
      SELECT routes.id AS "routeId", jam_reports.id AS "reportId"
      FROM routes JOIN jam_reports USING (user_id) WHERE user_id = ${userId}`);
  await expect.poll(selectIds).toHaveLength(1);
  const [{ routeId, reportId }] = await selectIds();
  await runQuery(sql`
    INSERT INTO voice_messages (report_id, key, media_type, duration_s, content, uploaded_at)
    VALUES (${reportId}, gen_random_uuid(), 'audio/mp4', 1, '', now())`);
  await runQuery(sql`
    INSERT INTO warnings
      (user_id, slot_id, kind, departure_date, departs_at, route_version, payload, state, created_at)
    VALUES (${userId}, 'slot', 'delay', now(), now(), now(), '{}', 'sent', now())`);
  // The worker imports the webcams after its start.
  await expect.poll(() => runQuery(sql`SELECT 1 FROM webcams LIMIT 1`)).toHaveLength(1);
  await runQuery(sql`
    INSERT INTO favourites (user_id, webcam_id, added_at, sort_order)
    SELECT ${userId}, id, now(), 0 FROM webcams LIMIT 1`);
  return [userId, routeId, reportId];
}

async function deleteAllData(page) {
  await openTab(page, 'Settings');
  page.once('dialog', (dialog) => dialog.accept());
  await pressButton(page, 'Delete all data');
  await page.getByText('Get started').waitFor();
}

/** Searches every column of every table, so that a new table cannot be overlooked. */
async function listTablesContaining(ids) {
  const tables = await runQuery(sql`
    SELECT relid::regclass::text AS name FROM pg_stat_user_tables ORDER BY name`);
  const matchingNames = [];
  for (const { name } of tables) {
    const rows = await runQuery(
      sql`SELECT 1 FROM ${raw(name)} AS table_row WHERE table_row::text ~ ${ids.join('|')}`,
    );
    if (rows.length > 0) matchingNames.push(name);
  }
  return matchingNames;
}

test('settings reach the database', async ({ page }) => {
  await completeOnboarding(page);
  const userId = await getUserId(page);
  await openTab(page, 'Settings');

  await pressButton(page, 'Increase lead time');
  for (const name of [
    'Delays',
    'Speed checks',
    'Pause warnings',
    'Skip public holidays',
    'Sound',
  ]) {
    await page.getByRole('switch', { name }).click();
  }
  await page.getByLabel('Pause warnings until').fill('2099-12-24');
  await page.getByRole('radio', { name: '1000 m' }).click();

  await expect
    .poll(() => getProfile(userId))
    .toMatchObject({
      leadMinutes: 35,
      notifyDelays: false,
      notifySpeedChecks: false,
      warningsPausedUntil: '2099-12-24',
      skipPublicHolidays: true,
      driveSound: false,
      hazardDistanceM: 1000,
      pushEndpoint: expect.stringMatching(/^android:/),
    });
});

test('a tap on a warning from the worker opens Home with its delay', async ({ page }) => {
  test.slow();
  await saveImminentDeparture(page);
  await openTab(page, 'Settings');
  await publishDelay(page);

  await (await waitForDelayNotification(page)).click();

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(page.getByTestId('total-delay')).toContainText('8 min');
});

test('a user still gets warnings after a 401 and a new sign-in', async ({ page }) => {
  test.slow();
  await saveImminentDeparture(page);
  await deleteUser(await getUserId(page));

  await page.reload();
  await publishDelay(page);

  await expect(await waitForDelayNotification(page)).toContainText(DELAYED_SECTION.name);
});

test('"Delete all data" leaves no row of the user in any table', async ({ page }) => {
  const ids = await createUserData(page);
  expect(await listTablesContaining(ids)).toEqual(
    expect.arrayContaining(['departure_slots', 'favourites', 'voice_messages', 'warnings']),
  );

  await deleteAllData(page);

  expect(await listTablesContaining(ids)).toEqual([]);
});

test('"Delete all data" leaves a fresh install with a new user', async ({ page }) => {
  await saveImminentDeparture(page);
  const deletedUserId = await getUserId(page);

  await deleteAllData(page);
  await completeOnboarding(page);

  await expect(page.getByText('Set up your route')).toBeVisible();
  expect(await getUserId(page)).not.toBe(deletedUserId);
});
