import { expect } from '@playwright/test';
import { listRecentReports } from '../../server/src/lib/db/jamReports';
import { getUserId, openTab, pressButton } from './phone';

/** Lists the reports of the phone's user as the server stores them, newest first. */
export async function listStoredReports(page) {
  return listRecentReports(await getUserId(page));
}

/** Sends a report from an onboarded phone and returns the server's record. */
export async function sendReport(page) {
  await openTab(page, 'Report');
  await pressButton(page, 'Report jam');
  await expect(page.getByText('What is happening?')).toBeVisible();
  return (await listStoredReports(page))[0];
}

/**
 * Records exactly `durationS` seconds without waiting for them, by fixing `Date.now` meanwhile.
 * `page.clock` would close the details window, because it reads 1970 while it is being installed.
 */
export async function recordVoiceMessage(page, durationS) {
  const fixClock = (timeMs) => page.evaluate((nowMs) => void (Date.now = () => nowMs), timeMs);
  const originalNow = await page.evaluateHandle(() => Date.now);
  const startedAtMs = await page.evaluate(() => Date.now());
  await fixClock(startedAtMs);
  await pressButton(page, 'Record voice message');
  await expect(page.getByRole('button', { name: 'Stop recording' })).toBeVisible();
  await fixClock(startedAtMs + durationS * 1000);
  await pressButton(page, 'Stop recording');
  await expect(page.getByRole('button', { name: 'Play recording' })).toBeVisible();
  await originalNow.evaluate((getNow) => void (Date.now = getNow));
}

/** Sends a report with a category and a voice message, and returns the server's record. */
export async function sendReportWithVoice(
  page,
  { categoryLabel = 'Weather', durationS = 10 } = {},
) {
  await sendReport(page);
  await page.getByRole('radio', { name: categoryLabel }).click();
  await recordVoiceMessage(page, durationS);
  await pressButton(page, 'Add details');
  await expect(page.getByText(`${categoryLabel} · Voice message`)).toBeVisible();
  return (await listStoredReports(page))[0];
}
