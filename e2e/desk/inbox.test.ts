import { createDemoSegments } from '../../dev/seed/demoSegments';
import { buildInstant } from '../../dev/testing/builders';
import { storeReports } from '../../dev/testing/reportRows';
import { storeStatus } from '../../dev/testing/trafficRows';
import { listNewestReports } from '../../server/src/lib/db/reportInbox';
import { listStatuses } from '../../server/src/lib/db/segmentStatuses';
import { confirmDialog, expect, locateOnSegment, SECTION, test } from '../support/desk';
import { completeOnboarding, draftCommuteRoute, pressButton } from '../support/phone';
import { sendReportWithVoice } from '../support/reports';

const JAM = locateOnSegment(SECTION, 0.5);

function getGroups(deskPage) {
  return deskPage.getByRole('region', { name: 'Reports by segment' }).getByRole('button');
}

async function openOnlyGroup(deskPage, reports) {
  await storeReports(reports);
  await deskPage.goto('/admin');
  await getGroups(deskPage).click();
}

async function typeAndPublish(deskPage, minutes) {
  await deskPage.keyboard.type(`${minutes}\n`);
  await expect(deskPage.getByText(`Published ${minutes} min`)).toBeVisible();
}

test("a phone's voice report is heard and published at the desk, and becomes a delay on Home", async ({
  page,
  deskPage,
}) => {
  await deskPage.goto('/admin');
  await completeOnboarding(page);
  await draftCommuteRoute(page);
  await pressButton(page, 'Save');
  await sendReportWithVoice(page, { categoryLabel: 'Accident', durationS: 2 });

  await getGroups(deskPage).filter({ hasText: 'Voice 1' }).click();
  await pressButton(deskPage, 'Play voice message');
  await expect(deskPage.locator('audio')).toHaveJSProperty('ended', true);
  await deskPage.getByLabel('Delay in minutes').focus();
  await typeAndPublish(deskPage, 14);

  await expect.poll(async () => (await page.request.get('/api/statuses')).json()).toHaveLength(1);
  await page.goto('/');
  await expect(page.getByTestId('total-delay')).toContainText('14 min');
  await expect(page.getByText('Accident').first()).toBeVisible();
});

test('40 reports on one section are handled with one click, the minutes and Enter', async ({
  deskPage,
}) => {
  const reports = Array.from({ length: 40 }, (_, index) => ({
    ...locateOnSegment(SECTION, 0.3 + index / 100),
    ...(index % 2 === 0 ? { category: 'congestion' } : { headingDeg: null }),
  }));

  await openOnlyGroup(deskPage, reports);
  await typeAndPublish(deskPage, 12);

  await expect(deskPage.getByText('No open reports')).toBeVisible();
  expect(await listNewestReports('reviewed')).toHaveLength(40);
  expect(await listStatuses()).toMatchObject([
    { segmentId: SECTION.id, delayMin: 12, delayType: 'congestion' },
  ]);
});

test('a new report appears in the list and on the map without a reload', async ({ deskPage }) => {
  await deskPage.goto('/admin');
  await deskPage.getByText('No open reports').waitFor();

  await storeReports([JAM]);

  await expect(getGroups(deskPage)).toContainText(SECTION.name);
  await expect(deskPage.getByRole('region', { name: 'Map' }).getByTitle(SECTION.name)).toHaveText(
    '1',
  );
});

test('a new report does not move the row under the pointer', async ({ deskPage }) => {
  await openOnlyGroup(deskPage, [JAM]);

  await storeReports([{ receivedAt: buildInstant(0) }]);

  await expect(getGroups(deskPage)).toContainText([SECTION.name, 'No location']);
});

test('publishing leaves a report with an open details window in the inbox', async ({
  deskPage,
}) => {
  await openOnlyGroup(deskPage, [JAM, JAM, { ...JAM, receivedAt: buildInstant(0) }]);

  await typeAndPublish(deskPage, 8);

  await expect(getGroups(deskPage)).toContainText(/1 report.*In the app: 8 min/);
});

test('reviewing a group says why a report stays open', async ({ deskPage }) => {
  await openOnlyGroup(deskPage, [JAM, { ...JAM, receivedAt: buildInstant(0) }]);

  await pressButton(deskPage, 'Mark all reviewed');

  await expect(deskPage.getByText('1 report stays open')).toBeVisible();
});

test('a delay can be published for the opposite direction', async ({ deskPage }) => {
  await openOnlyGroup(deskPage, [JAM]);
  await deskPage.keyboard.type('6');

  await pressButton(deskPage, 'Switch to the opposite direction');
  await pressButton(deskPage, 'Publish');

  await expect
    .poll(listStatuses)
    .toMatchObject([{ segmentId: SECTION.oppositeSegmentId, delayMin: 6 }]);
});

test('the minutes can be typed right after switching the direction', async ({ deskPage }) => {
  await openOnlyGroup(deskPage, [JAM]);

  await pressButton(deskPage, 'Switch to the opposite direction');

  await expect(deskPage.getByLabel('Delay in minutes')).toBeFocused();
});

test("switching the direction drops the first direction's published delay", async ({
  deskPage,
}) => {
  await storeStatus({ segmentId: SECTION.id, delayMin: 25, delayType: 'accident' });
  await openOnlyGroup(deskPage, [JAM]);

  await pressButton(deskPage, 'Switch to the opposite direction');

  await expect(deskPage.getByLabel('Delay in minutes')).toBeEmpty();
  await expect(deskPage.getByRole('radio', { name: 'No cause' })).toBeChecked();
});

test('a report without a heading that stays open follows the published direction', async ({
  deskPage,
}) => {
  await openOnlyGroup(deskPage, [{ ...JAM, headingDeg: null, receivedAt: buildInstant(0) }]);
  await pressButton(deskPage, 'Switch to the opposite direction');
  await deskPage.getByLabel('Delay in minutes').focus();

  await typeAndPublish(deskPage, 8);

  await expect(getGroups(deskPage)).toContainText('In the app: 8 min');
});

test('the map shows the reports of the whole network again after a publication', async ({
  deskPage,
}) => {
  const distantSection = createDemoSegments().find(({ road }) => road === 'A1');
  await openOnlyGroup(deskPage, [JAM]);
  await storeReports([locateOnSegment(distantSection, 0.2)]);

  await typeAndPublish(deskPage, 8);

  await expect(
    deskPage.getByRole('region', { name: 'Map' }).getByTitle(distantSection.name),
  ).toBeInViewport();
});

test('a late report without a location is labelled as both', async ({ deskPage }) => {
  await openOnlyGroup(deskPage, [{ createdAt: buildInstant(-30) }]);

  await expect(getGroups(deskPage)).toContainText(/No location.*Late 1/);
});

test('a report without a location can be published for a chosen segment', async ({ deskPage }) => {
  await openOnlyGroup(deskPage, [{}]);

  await deskPage
    .getByLabel('Search road or place')
    .pressSequentially('hafenstrasse voest knoten\n');
  await typeAndPublish(deskPage, 5);

  expect(await listStatuses()).toMatchObject([{ segmentId: SECTION.id, delayMin: 5 }]);
});

test('one report of a group can be rejected', async ({ deskPage }) => {
  await openOnlyGroup(deskPage, [JAM, JAM]);

  await deskPage.getByRole('button', { name: 'Reject', exact: true }).first().click();

  await expect(getGroups(deskPage)).toContainText('1 report');
});

test('a rejected group moves to the rejected reports', async ({ deskPage }) => {
  await openOnlyGroup(deskPage, [JAM, JAM]);

  await pressButton(deskPage, 'Reject all');
  await confirmDialog(deskPage, 'Reject');

  await expect(deskPage.getByText('No open reports')).toBeVisible();
  await deskPage.getByRole('radio', { name: 'Rejected' }).check();
  await expect(getGroups(deskPage)).toContainText('2 reports');
});

test('a failed publication keeps the typed minutes', async ({ deskPage }) => {
  await openOnlyGroup(deskPage, [JAM]);
  await deskPage.route('**/reports/publish', (route) => route.abort());

  await deskPage.keyboard.type('17\n');

  await expect(deskPage.getByText('The server cannot be reached')).toBeVisible();
  await expect(deskPage.getByLabel('Delay in minutes')).toHaveValue('17');
});

test('the inbox resumes polling after an outage', async ({ deskPage }) => {
  await deskPage.goto('/admin');
  await deskPage.route('**/api/**', (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));
  await deskPage.getByText('No connection to the server').waitFor();
  await storeReports([JAM]);

  await deskPage.unrouteAll();

  await expect(getGroups(deskPage)).toHaveCount(1);
});
