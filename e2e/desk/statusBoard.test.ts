import { DEV_EDITOR } from '../../dev/seed/editor';
import { simulateTraffic } from '../../dev/seed/trafficSimulator';
import { buildInstant } from '../../dev/testing/builders';
import { storeStatus } from '../../dev/testing/trafficRows';
import { listAttributedStatuses, listStatuses } from '../../server/src/lib/db/segmentStatuses';
import { confirmDialog, expect, SECTION, test } from '../support/desk';
import { COMMUTE_SECTIONS, pressButton } from '../support/phone';

const [FIRST_SECTION, SECOND_SECTION] = COMMUTE_SECTIONS;

function storeDelay({ id }, delayMin, ageMinutes) {
  return storeStatus({ segmentId: id, delayMin, updatedAt: buildInstant(-ageMinutes) });
}

async function getDelayMin({ id }) {
  return (await listStatuses()).find(({ segmentId }) => segmentId === id)?.delayMin;
}

function getRows(deskPage) {
  return deskPage.locator('tbody tr');
}

async function focusFirstRow(deskPage, query = '') {
  await deskPage.goto('/admin/statuses');
  await expect(deskPage.getByLabel('Search road or place')).toBeFocused();
  await deskPage.keyboard.type(`${query}\n`);
}

test('all statuses are confirmed with one click', async ({ deskPage }) => {
  await simulateTraffic(new Date(buildInstant(-12)));
  const expectedStatuses = (await listStatuses()).map(({ updatedAt, ...delay }) => ({
    ...delay,
    updatedBy: DEV_EDITOR.name,
  }));
  await deskPage.goto('/admin/statuses');

  await pressButton(deskPage, `Still valid (${expectedStatuses.length})`);

  await expect(deskPage.getByRole('radio', { name: 'Expiring 0' })).toBeVisible();
  expect(await listAttributedStatuses()).toMatchObject(expectedStatuses);
});

test("the bulk confirmation excludes yesterday's status and segments without one", async ({
  deskPage,
}) => {
  await storeDelay(FIRST_SECTION, 20, 24 * 60);
  await storeDelay(SECOND_SECTION, 5, 20);

  await deskPage.goto('/admin/statuses');

  await expect(deskPage.getByRole('button', { name: 'Still valid (1)' })).toBeVisible();
});

test('the status that expires next is listed first', async ({ deskPage }) => {
  await storeDelay(FIRST_SECTION, 3, 1);
  await storeDelay(SECOND_SECTION, 3, 30);
  await storeDelay(SECTION, 3, 12);

  await deskPage.goto('/admin/statuses');

  await expect(getRows(deskPage).first()).toContainText(SECTION.name);
});

test('a segment is found and given a delay with the keyboard alone', async ({ deskPage }) => {
  await focusFirstRow(deskPage, 'a 7 hafenstrasse voest knoten');

  for (const key of ['1', '2', 'Tab', 'ArrowRight', 'Enter']) await deskPage.keyboard.press(key);

  await expect(getRows(deskPage).first()).toBeFocused();
  expect(await listStatuses()).toMatchObject([
    { segmentId: SECTION.id, delayMin: 12, delayType: 'congestion' },
  ]);
});

test('a late timer does not move the focus back to the delay field', async ({ deskPage }) => {
  await deskPage.clock.install();
  await focusFirstRow(deskPage);
  await deskPage.clock.pauseAt(Date.now() + 60_000);
  for (const key of ['1', 'Tab']) await deskPage.keyboard.press(key);

  await deskPage.clock.runFor(100);

  await expect(deskPage.getByRole('dialog').getByRole('radio', { checked: true })).toBeFocused();
});

test('V confirms a row and C clears the next one', async ({ deskPage }) => {
  await storeDelay(FIRST_SECTION, 7, 12);
  await storeDelay(SECOND_SECTION, 9, 11);
  await focusFirstRow(deskPage);

  await deskPage.keyboard.type('vc');

  await expect.poll(listAttributedStatuses).toMatchObject([
    { segmentId: SECOND_SECTION.id, delayMin: 0, updatedBy: DEV_EDITOR.name },
    { segmentId: FIRST_SECTION.id, delayMin: 7, updatedBy: DEV_EDITOR.name },
  ]);
});

test('a held C clears one row only', async ({ deskPage }) => {
  await storeDelay(FIRST_SECTION, 7, 12);
  await storeDelay(SECOND_SECTION, 9, 11);
  await focusFirstRow(deskPage);

  await deskPage.keyboard.down('c');
  await deskPage.keyboard.down('c');

  await expect(getRows(deskPage).filter({ hasText: '9 min' })).toBeFocused();
});

test('the second click of a double-click on "Clear" is ignored', async ({ deskPage }) => {
  await storeDelay(FIRST_SECTION, 7, 12);
  await storeDelay(SECOND_SECTION, 9, 11);
  await deskPage.goto('/admin/statuses');
  const clearButtons = getRows(deskPage).getByRole('button', { name: 'Clear' });

  await clearButtons.nth(1).dispatchEvent('click', { detail: 2 });
  await clearButtons.first().click();

  await expect.poll(() => getDelayMin(FIRST_SECTION)).toBe(0);
  expect(await getDelayMin(SECOND_SECTION)).toBe(9);
});

test('clearing a row names its segment and the delay that it had', async ({ deskPage }) => {
  await storeDelay(FIRST_SECTION, 7, 12);
  await focusFirstRow(deskPage);

  await deskPage.keyboard.press('c');

  await expect(deskPage.getByText('was 7 min')).toContainText(FIRST_SECTION.name);
});

test('clearing a selection leaves the other segments alone', async ({ deskPage }) => {
  await storeDelay(FIRST_SECTION, 7, 12);
  await storeDelay(SECOND_SECTION, 9, 11);
  await focusFirstRow(deskPage);

  await deskPage.keyboard.press('x');
  await pressButton(deskPage, 'Clear (1)');
  await confirmDialog(deskPage, 'Clear');

  await expect.poll(() => getDelayMin(FIRST_SECTION)).toBe(0);
  expect(await getDelayMin(SECOND_SECTION)).toBe(9);
});

test.describe('when another editor changes the status that is being edited', () => {
  test.beforeEach(async ({ deskPage }) => {
    await storeDelay(SECTION, 4, 5);
    await focusFirstRow(deskPage);
    await deskPage.keyboard.type('6');
    await storeDelay(SECTION, 25, 0);
    await deskPage.keyboard.press('Enter');
  });

  test('that change is shown and not overwritten', async ({ deskPage }) => {
    await expect(deskPage.getByText('has just set 25 min here')).toBeVisible();
    expect(await getDelayMin(SECTION)).toBe(25);
  });

  test('the typed delay replaces it on request', async ({ deskPage }) => {
    await pressButton(deskPage, 'Replace with my entry');

    await expect.poll(() => getDelayMin(SECTION)).toBe(6);
  });
});
