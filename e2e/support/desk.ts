import {
  calculatePathLengthM,
  decodePath,
  interpolatePath,
  projectOntoPath,
} from '@staulotse/core/geometry';
import sql, { raw } from 'sql-template-tag';
import { createDemoSegments } from '../../dev/seed/demoSegments';
import { DEV_EDITOR } from '../../dev/seed/editor';
import { runQuery } from '../../server/src/lib/db/client';
import { upsertSegments } from '../../server/src/lib/db/segments';
import { test as baseTest, expect } from './fixtures';
import { COMMUTE_SECTIONS } from './phone';

const TRAFFIC_TABLE_NAMES = [
  'audit_entries',
  'jam_reports',
  'hazard_spots',
  'speed_checks',
  'traffic_notices',
  'segment_statuses',
  'segments',
];

/** The southbound section "Hafenstraße – Voest" of the demo network. */
export const SECTION = createDemoSegments().find(({ id }) => id === COMMUTE_SECTIONS[2].id);

/**
 * `deskPage` is a desktop browser page that is signed in as the dev editor, on the demo network
 * without other traffic data. An uncaught error or a violated security policy fails the test.
 */
export const test = baseTest.extend({
  // Playwright starts a new worker for a different set of worker fixtures. The desk's tests thus
  // get their own database, in which a bulk action or an empty network disturbs no other test.
  editorStorageState: [
    async ({ playwright, backend }, provideFixture) => {
      const request = await playwright.request.newContext({ baseURL: backend.origin });
      await request.post('/api/admin/auth/sign-in/email', {
        data: DEV_EDITOR,
        failOnStatusCode: true,
      });
      await provideFixture(await request.storageState());
      await request.dispose();
    },
    { scope: 'worker' },
  ],
  deskPage: async ({ browser, backend, editorStorageState }, provideFixture) => {
    for (const tableName of TRAFFIC_TABLE_NAMES) await runQuery(sql`DELETE FROM ${raw(tableName)}`);
    await upsertSegments(createDemoSegments());
    const context = await browser.newContext({
      baseURL: backend.origin,
      viewport: { width: 1440, height: 900 },
      storageState: editorStorageState,
    });
    const deskPage = await context.newPage();
    const errorMessages = [];
    deskPage.on('pageerror', (error) => errorMessages.push(error.stack));
    deskPage.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) errorMessages.push(message.text());
    });
    await provideFixture(deskPage);
    await context.close();
    expect(errorMessages).toEqual([]);
  },
});

/** Returns the location and heading of a car that has covered `fraction` of `segment`. */
export function locateOnSegment(segment, fraction) {
  const path = decodePath(segment.geometry);
  const coordinate = interpolatePath(path, fraction * calculatePathLengthM(path));
  return { ...coordinate, headingDeg: projectOntoPath(coordinate, path).bearingDeg };
}

export function clickMap(deskPage, x, y) {
  return deskPage.locator('.leaflet-container.cursor-crosshair').click({ position: { x, y } });
}

export function confirmDialog(deskPage, buttonName) {
  return deskPage.getByRole('alertdialog').getByRole('button', { name: buttonName }).click();
}

/** Saves the open form and waits until it has closed. */
export async function saveForm(deskPage) {
  const saveButton = deskPage.getByRole('button', { name: 'Save', exact: true });
  await saveButton.click();
  await expect(saveButton).toBeHidden();
}

export { expect };
