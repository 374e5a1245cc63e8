import { moveCoordinate } from '@staulotse/core/geometry';
import sql from 'sql-template-tag';
import { runQuery } from '@server/lib/db/client';
import { expect, test } from './support/fixtures';
import { completeOnboarding, getUserId, openTab, pressButton } from './support/phone';

/** A hazard spot of the demo data with no other hazard nearby. */
const HAZARD = { lat: 48.3235, lng: 14.213, description: 'Wildwechsel bei Dürnberg' };

/** Moves the car to `distanceM` east of `HAZARD`, westbound at 72 km/h. */
function driveTo(page, distanceM) {
  const fix = {
    ...moveCoordinate(HAZARD, distanceM, 90),
    accuracyM: 5,
    speedMps: 20,
    headingDeg: 270,
  };
  return page.evaluate((state) => window.fakeServices.locationService.receiver.setState(state), {
    fix,
  });
}

function listAnnouncements(page) {
  return page.evaluate(
    () => window.fakeServices.hazardAudioPlayer.playback.getState().announcements,
  );
}

async function startDrive(page) {
  await completeOnboarding(page);
  await driveTo(page, 900);
  await openTab(page, 'Drive');
  await expect(page.getByText(HAZARD.description)).toBeVisible();
}

test('acceptance check 11: an approach to a hazard plays one tone at under 500 m', async ({
  page,
}) => {
  await startDrive(page);

  for (const distanceM of [510, 490, 300, 100]) {
    await driveTo(page, distanceM);
    await expect(page.getByText(`${distanceM} m`, { exact: true })).toBeVisible();
    expect(await listAnnouncements(page)).toHaveLength(distanceM < 500 ? 1 : 0);
  }

  expect(await listAnnouncements(page)).toMatchObject([
    { hasTone: true, text: `Caution, in 500 metres: ${HAZARD.description}.` },
  ]);
});

test('a jam reported while driving reaches the server and is confirmed by voice', async ({
  page,
}) => {
  await startDrive(page);

  await pressButton(page, 'Report jam');

  const userId = await getUserId(page);
  await expect
    .poll(() => runQuery(sql`SELECT lat FROM jam_reports WHERE user_id = ${userId}`))
    .toEqual([{ lat: HAZARD.lat }]);
  await expect.poll(() => listAnnouncements(page)).toMatchObject([{ hasTone: false }]);
  await expect(page.getByRole('button', { name: 'Jam reported' })).toBeDisabled();
  await expect(page.getByLabel('72 km/h')).toBeVisible();
});

test('the tab bar is hidden until the user confirms the exit', async ({ page }) => {
  await startDrive(page);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeHidden();

  page.once('dialog', (dialog) => dialog.accept());
  await pressButton(page, 'Exit');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('acceptance check 12: with location denied, Drive explains why and shows no speed', async ({
  page,
}) => {
  await completeOnboarding(page);
  await page.evaluate(() =>
    window.fakeServices.locationService.permission.setState({ state: 'blocked' }),
  );

  await openTab(page, 'Drive');

  await expect(page.getByText('Drive mode needs your location')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await expect(page.getByText('km/h')).toBeHidden();
});
