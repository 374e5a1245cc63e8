import { decodePath } from '@staulotse/core/geometry';
import sql from 'sql-template-tag';
import { runQuery } from '../../server/src/lib/db/client';
import { listSegments } from '../../server/src/lib/db/segments';
import { clickMap, expect, saveForm, test } from '../support/desk';
import { pressButton } from '../support/phone';

const NAME = 'Altstadt – Bahnhof';

async function findSegment(name = NAME) {
  return (await listSegments()).find((segment) => segment.name === name);
}

async function getPath(name) {
  return decodePath((await findSegment(name)).geometry);
}

/** Draws three points from west to east at one latitude. */
async function drawSection(deskPage) {
  await deskPage.goto('/admin/segments');
  await pressButton(deskPage, 'New segment');
  await deskPage.getByLabel('Name').fill(NAME);
  for (const x of [200, 350, 500]) await clickMap(deskPage, x, 300);
}

async function reopenSection(deskPage) {
  await saveForm(deskPage);
  await deskPage.getByLabel('Search').fill(NAME);
  await deskPage.getByRole('button', { name: NAME }).click();
}

async function importHotspot(deskPage, coordinates) {
  const geometry = { type: 'Point', coordinates };
  const buffer = Buffer.from(
    JSON.stringify({ type: 'Feature', properties: { name: 'Bindermichl' }, geometry }),
  );
  await deskPage.goto('/admin/segments');
  await deskPage.getByRole('link', { name: 'Export' }).waitFor();
  await deskPage
    .locator('input[type=file]')
    .setInputFiles({ name: 'roads.geojson', mimeType: 'text/plain', buffer });
}

test('an empty installation says how to begin', async ({ deskPage }) => {
  await runQuery(sql`DELETE FROM segments`);

  await deskPage.goto('/admin');

  await expect(deskPage.getByText('To begin, import a GeoJSON file')).toBeVisible();
});

test('a section is drawn on the map', async ({ deskPage }) => {
  await drawSection(deskPage);

  await saveForm(deskPage);

  expect(await getPath()).toHaveLength(3);
});

test('a dragged point moves', async ({ deskPage }) => {
  await drawSection(deskPage);

  await deskPage.getByTitle('Move or remove this point').hover();
  await deskPage.mouse.down();
  await deskPage.mouse.move(1000, 200, { steps: 5 });
  await deskPage.mouse.up();
  await saveForm(deskPage);

  const [start, middle] = await getPath();
  expect(middle.lat).toBeGreaterThan(start.lat + 0.01);
});

for (const [handleTitle, expectedCount] of [
  ['Move or remove this point', 2],
  ['Insert a point', 4],
]) {
  test(`a click on "${handleTitle}" leaves ${expectedCount} points`, async ({ deskPage }) => {
    await drawSection(deskPage);

    await deskPage.getByTitle(handleTitle).first().click();
    await saveForm(deskPage);

    expect(await getPath()).toHaveLength(expectedCount);
  });
}

test('the opposite direction is created reversed and paired', async ({ deskPage }) => {
  await drawSection(deskPage);
  await reopenSection(deskPage);

  await pressButton(deskPage, 'Create the opposite direction');
  await saveForm(deskPage);

  const opposite = await findSegment('Bahnhof – Altstadt');
  expect((await findSegment()).oppositeSegmentId).toBe(opposite.id);
  expect(await getPath(opposite.name)).toEqual((await getPath()).reverse());
});

test('a deactivated segment is listed as inactive', async ({ deskPage }) => {
  await drawSection(deskPage);
  await reopenSection(deskPage);

  await deskPage.getByRole('switch', { name: 'Active' }).click();
  await saveForm(deskPage);

  await expect(deskPage.getByRole('button', { name: NAME })).toContainText('Inactive');
});

test('a new segment starts empty after another one was edited', async ({ deskPage }) => {
  await drawSection(deskPage);
  await reopenSection(deskPage);
  await pressButton(deskPage, 'Cancel');

  await pressButton(deskPage, 'New segment');

  await expect(deskPage.getByLabel('Name')).toBeEmpty();
  await expect(deskPage.getByText('Nothing drawn yet')).toBeVisible();
});

test('an exported file restores the network', async ({ deskPage }) => {
  const segments = await listSegments();
  await deskPage.goto('/admin/segments');
  const download = deskPage.waitForEvent('download');
  await deskPage.getByRole('link', { name: 'Export' }).click();
  const filePath = await (await download).path();
  await runQuery(sql`DELETE FROM segments`);

  await deskPage.locator('input[type=file]').setInputFiles(filePath);

  await expect(deskPage.getByText(`${segments.length} new, 0 updated`)).toBeVisible();
  expect(await listSegments()).toEqual(segments);
});

test('a refused import names the cause', async ({ deskPage }) => {
  await importHotspot(deskPage, [48.3, 14.3]);

  await expect(deskPage.getByText('Latitude and longitude are swapped')).toBeVisible();
});

test.describe('in German', () => {
  test.use({ locale: 'de-AT' });

  test('a refused import names the feature and the cause', async ({ deskPage }) => {
    await importHotspot(deskPage, [71_000, 352_000]);

    await expect(
      deskPage.getByText('Objekt 1 "Bindermichl": Die Koordinaten sind projiziert'),
    ).toBeVisible();
  });
});
