import { expect } from '@playwright/test';
import { storeStatus } from '../../dev/testing/trafficRows';

/** The demo network's sections from Treffling to Voest. */
export const COMMUTE_SECTIONS = [
  { id: 'section-a7-treffling-dornach-knoten-linz', name: 'Treffling – Dornach' },
  { id: 'section-a7-dornach-hafenstrasse-knoten-linz', name: 'Dornach – Hafenstraße' },
  { id: 'section-a7-hafenstrasse-voest-knoten-linz', name: 'Hafenstraße – Voest' },
];

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Launches a fresh install, grants both permissions and ends on Home. */
export async function completeOnboarding(page) {
  await page.goto('/');
  for (const name of ['Get started', 'Allow notifications', 'Allow location', 'Not now']) {
    await pressButton(page, name);
  }
}

/** Opens the Route Editor from Home and adds `COMMUTE_SECTIONS` and a weekday departure. */
export async function draftCommuteRoute(page) {
  await pressButton(page, 'Set up your route');
  await pressButton(page, 'Add from list');
  await page.getByLabel('Search road or place').fill('treffling');
  for (const { name } of COMMUTE_SECTIONS) await page.getByRole('checkbox', { name }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Add departure');
}

export function setOnline(page, isOnline) {
  return page.evaluate((state) => window.fakeServices.networkMonitor.connection.setState(state), {
    isOnline,
  });
}

export async function getUserId(page) {
  const readCredentials = () =>
    page.evaluate(() => window.fakeServices.tokenStore.readCredentials());
  await expect.poll(readCredentials).not.toBeNull();
  return (await readCredentials()).userId;
}

/** Stores `status` and waits until the feed's snapshot contains it. */
export async function publishStatus(page, status) {
  await storeStatus(status);
  await expect
    .poll(async () => (await page.request.get('/api/statuses')).json())
    .toContainEqual(expect.objectContaining(status));
}
