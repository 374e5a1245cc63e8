import { runQuery } from '@server/lib/db/client';
import sql from 'sql-template-tag';
import { BROKEN_WEBCAM_NAME, FROZEN_WEBCAM_NAME } from '../dev/upstreams/webcamPortals';
import { DEMO_CAMERAS } from '../dev/upstreams/webcams/portalDocuments';
import { expect, test } from './support/fixtures';
import { completeOnboarding, getUserId, openTab, pressButton } from './support/phone';

const WEBCAM_NAME = 'B1 Wegscheid';
const DRAG_STEP_COUNT = 20;

const getImage = (page) => page.getByRole('img', { name: 'Webcam image' });

async function launchWithFavourites(page, favouriteCount) {
  const webcams = await (await page.request.get('/api/webcams')).json();
  const favourites = webcams.filter(({ source }) => source === 'motorway').slice(0, favouriteCount);
  const state = {
    hasCompletedOnboarding: true,
    favouriteWebcamIds: favourites.map(({ id }) => id),
  };
  await page.addInitScript(
    (json) => localStorage.setItem('staulotse.user-data', json),
    JSON.stringify({ version: 1, state }),
  );
  await page.goto('/');
  return favourites;
}

async function openFromGrid(page, webcamName) {
  await openTab(page, 'Map');
  await pressButton(page, 'All webcams');
  await page.getByLabel('Search webcams').fill(webcamName);
  await pressButton(page, webcamName);
}

async function countServerFavourites(page) {
  const rows = await runQuery(
    sql`SELECT 1 FROM favourites WHERE user_id = ${await getUserId(page)}`,
  );
  return rows.length;
}

/** Sends touch events, because a browser ends a mouse drag with a click. */
async function dragElement(page, locator, { deltaX = 0, deltaY = 0 }) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= DRAG_STEP_COUNT; step++) {
    const fraction = step / DRAG_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width / 2 + fraction * deltaX, y: y + height / 2 + fraction * deltaY },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await expect
    .poll(async () => (await page.request.get('/api/webcams')).json())
    .toHaveLength(DEMO_CAMERAS.length);
});

test('acceptance check 4: a webcam starred from the map appears in the Home carousel', async ({
  page,
}) => {
  await completeOnboarding(page);
  await openTab(page, 'Map');

  await pressButton(page, `Webcam: ${WEBCAM_NAME}`);
  await pressButton(page, 'Add to favourites');
  await pressButton(page, 'Done');
  await openTab(page, 'Home');

  await expect(
    getImage(page.getByRole('button', { name: WEBCAM_NAME, exact: true })).first(),
  ).toBeVisible();
  await expect.poll(() => countServerFavourites(page)).toBe(1);
});

test('acceptance check 5: a 13th favourite shows "Limit reached" and the count stays at 12', async ({
  page,
}) => {
  await launchWithFavourites(page, 12);
  await openFromGrid(page, WEBCAM_NAME);

  await pressButton(page, 'Add to favourites');

  await expect(page.getByText('Limit reached')).toBeVisible();
  await expect(page.getByText('12 of 12 favourites')).toBeVisible();
  await expect.poll(() => countServerFavourites(page)).toBe(12);
});

test('acceptance check 6: the timestamp advances while Webcam Detail is open', async ({ page }) => {
  await completeOnboarding(page);
  await openFromGrid(page, WEBCAM_NAME);
  const timestamp = page.getByText(/^Image from \d\d:\d\d:\d\d/);

  // The first change can be the step from the grid's thumbnail to the full image.
  for (let changeCount = 0; changeCount < 2; changeCount++) {
    await expect(timestamp).not.toHaveText(await timestamp.textContent());
  }
});

test("the provider's image decodes on the phone", async ({ page }) => {
  await launchWithFavourites(page, 1);

  await expect
    .poll(() =>
      getImage(page)
        .first()
        .evaluate((image) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
});

for (const [webcamName, expectedBadge] of [
  [FROZEN_WEBCAM_NAME, 'Stale image'],
  [BROKEN_WEBCAM_NAME, 'Camera unavailable'],
]) {
  test(`${webcamName} shows "${expectedBadge}"`, async ({ page }) => {
    await completeOnboarding(page);

    await openFromGrid(page, webcamName);

    await expect(page.getByRole('heading', { name: webcamName })).toBeVisible();
    await expect(page.getByText(expectedBadge).filter({ visible: true })).toBeVisible();
  });
}

test('a swipe turns the carousel page and opens no card', async ({ page }) => {
  const favourites = await launchWithFavourites(page, 4);
  const getCard = (index) => page.getByRole('button', { name: favourites[index].name });
  await expect(getImage(getCard(1)).first()).toBeVisible();

  await dragElement(page, getCard(1), { deltaX: -270 });

  await expect(getCard(3)).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByRole('button', { name: 'Next webcams' })).toBeDisabled();
});

test('a downward drag closes the section sheet', async ({ page }) => {
  await completeOnboarding(page);
  await openTab(page, 'Map');
  await page.getByRole('button', { name: /^A7 Treffling – Dornach/ }).press('Enter');
  const sheet = page.getByTestId('map-sheet');
  await expect(sheet).toBeInViewport({ ratio: 0.99 });

  await dragElement(page, page.getByLabel('Bottom sheet handle'), { deltaY: 280 });

  await expect(sheet).toHaveCount(0);
});
