import { storeHazardSpot } from '../../dev/testing/trafficRows';
import { listHazardSpots } from '../../server/src/lib/db/hazardSpots';
import { listUnexpiredSpeedChecks } from '../../server/src/lib/db/speedChecks';
import { listCurrentNotices } from '../../server/src/lib/db/trafficNotices';
import { clickMap, confirmDialog, expect, saveForm, SECTION, test } from '../support/desk';
import { pressButton } from '../support/phone';

test.use({ timezoneId: 'America/New_York' });

async function openStoredHazard(deskPage) {
  await storeHazardSpot({ id: 'ice', description: 'Black ice', bearingDeg: 90 });
  await deskPage.goto('/admin/hazards');
  await deskPage.getByRole('region', { name: 'Map' }).getByTitle('Black ice').click();
}

async function draftSpeedCheck(deskPage, validFrom, validTo) {
  await deskPage.goto('/admin/speed-checks');
  await pressButton(deskPage, 'New speed check');
  await deskPage.getByLabel('Road').fill('A7 Dornach');
  await clickMap(deskPage, 300, 300);
  await deskPage.getByLabel('Valid from').fill(validFrom);
  await deskPage.getByLabel('Valid until').fill(validTo);
}

async function draftNotice(deskPage) {
  await deskPage.goto('/admin/news');
  await pressButton(deskPage, 'New item');
  await deskPage.getByLabel('Headline').fill('Bridge closed');
  await deskPage.getByLabel('Text').fill('Closed until Monday.');
}

test('a hazard is placed on the map', async ({ deskPage }) => {
  await deskPage.goto('/admin/hazards');
  await pressButton(deskPage, 'New hazard');

  await deskPage.getByLabel('Description').fill('Black ice');
  await clickMap(deskPage, 300, 300);
  await saveForm(deskPage);

  expect(await listHazardSpots()).toMatchObject([
    { description: 'Black ice', lat: expect.closeTo(48.3, 1), lng: expect.closeTo(14.3, 1) },
  ]);
});

test("an edit keeps another editor's change to a different field", async ({ deskPage }) => {
  await openStoredHazard(deskPage);
  await deskPage.request.patch('/api/admin/hazards/ice', { data: { radiusM: 400 } });

  await deskPage.getByLabel('Direction of travel').clear();
  await saveForm(deskPage);

  expect(await listHazardSpots()).toMatchObject([{ radiusM: 400, bearingDeg: null }]);
});

test('a hazard is removed after a confirmation', async ({ deskPage }) => {
  await openStoredHazard(deskPage);

  await pressButton(deskPage, 'Remove');
  await confirmDialog(deskPage, 'Remove');

  await expect(deskPage.getByText('No hazards')).toBeVisible();
});

test('a number outside its range is refused with that range', async ({ deskPage }) => {
  await openStoredHazard(deskPage);

  await deskPage.getByLabel('Radius').fill('9000');
  await pressButton(deskPage, 'Save');

  await expect(deskPage.getByLabel('Radius')).toHaveAccessibleDescription(
    'Enter a whole number from 0 to 5000.',
  );
});

test('a position outside the region gets a warning', async ({ deskPage }) => {
  await openStoredHazard(deskPage);

  await deskPage.getByLabel('Latitude').fill('14,3');

  await expect(deskPage.getByText('outside the Linz region')).toBeVisible();
});

test("a speed check's times are Vienna time in a browser in New York", async ({ deskPage }) => {
  await draftSpeedCheck(deskPage, '2035-07-02T07:00', '2035-07-02T09:30');

  await saveForm(deskPage);

  expect(await listUnexpiredSpeedChecks(new Date(0))).toMatchObject([
    { validFrom: '2035-07-02T05:00:00.000Z', validTo: '2035-07-02T07:30:00.000Z' },
  ]);
});

test('a speed check that ends before it begins is refused at its field', async ({ deskPage }) => {
  await draftSpeedCheck(deskPage, '2035-07-02T07:00', '2035-07-02T06:00');

  await pressButton(deskPage, 'Save');

  await expect(deskPage.getByLabel('Valid until')).toHaveAccessibleDescription(/after the start/);
});

test('a speed check with a past year is refused, because no list would show it', async ({
  deskPage,
}) => {
  await draftSpeedCheck(deskPage, '2020-07-02T07:00', '2020-07-02T09:00');

  await pressButton(deskPage, 'Save');

  await expect(deskPage.getByLabel('Valid until')).toHaveAccessibleDescription(/long past/);
});

test('a news item is published with its segment', async ({ deskPage }) => {
  await draftNotice(deskPage);

  await deskPage.getByLabel('Search road or place').fill('voest');
  await deskPage.getByRole('button', { name: SECTION.name }).click();
  await saveForm(deskPage);

  expect(await listCurrentNotices(new Date())).toMatchObject([
    { headline: 'Bridge closed', text: 'Closed until Monday.', segmentIds: [SECTION.id] },
  ]);
});

test('a failed save can be repeated without typing again', async ({ deskPage }) => {
  await draftNotice(deskPage);
  await deskPage.route('**/notices', (route) => route.fulfill({ status: 503 }));
  await pressButton(deskPage, 'Save');
  await expect(deskPage.getByText('Not saved')).toBeVisible();
  await deskPage.unrouteAll();

  await saveForm(deskPage);

  expect(await listCurrentNotices(new Date())).toMatchObject([{ text: 'Closed until Monday.' }]);
});

test('a draft survives a visit to the inbox', async ({ deskPage }) => {
  await draftNotice(deskPage);

  await deskPage.getByRole('link', { name: 'Inbox' }).click();
  await deskPage.getByText('No open reports').waitFor();
  await deskPage.getByRole('link', { name: 'Traffic news' }).click();

  await expect(deskPage.getByLabel('Text')).toHaveValue('Closed until Monday.');
});

test('cancelling asks before it discards typed text', async ({ deskPage }) => {
  await draftNotice(deskPage);

  await pressButton(deskPage, 'Cancel');

  await expect(deskPage.getByRole('alertdialog')).toContainText('Discard your changes?');
});
