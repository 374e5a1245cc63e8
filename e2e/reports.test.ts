import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import sql from 'sql-template-tag';
import { runQuery } from '../server/src/lib/db/client';
import { findVoiceMessage } from '../server/src/lib/db/voiceMessages';
import { expect, test } from './support/fixtures';
import { completeOnboarding, getUserId, openTab, pressButton, setOnline } from './support/phone';
import {
  listStoredReports,
  recordVoiceMessage,
  sendReport,
  sendReportWithVoice,
} from './support/reports';

/** Taps the button, lets the server commit the report and drops every response to it. */
async function sendReportWithLostResponse(page) {
  await page.route('**/api/reports', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await pressButton(page, 'Report jam');
  await expect(page.getByText('Will send when online')).toBeVisible();
  await setOnline(page, false);
  await page.unrouteAll({ behavior: 'wait' });
}

test.beforeEach(async ({ page }) => {
  await completeOnboarding(page);
  await openTab(page, 'Report');
});

// The traffic desk's inbox is regional, so other test files would see these reports.
test.afterEach(async ({ page }) => {
  await runQuery(sql`DELETE FROM jam_reports WHERE user_id = ${await getUserId(page)}`);
});

test('acceptance check 7: an offline report shows the toast and is received after reconnecting', async ({
  page,
}) => {
  await setOnline(page, false);
  await pressButton(page, 'Report jam');
  await expect(page.getByText('Will send when online')).toBeVisible();
  expect(await listStoredReports(page)).toEqual([]);

  await setOnline(page, true);

  await expect(page.getByText('Report received')).toBeVisible();
  expect(await listStoredReports(page)).toMatchObject([{ state: 'received', accuracyM: 8 }]);
});

test('acceptance check 8: Weather and a recording of 10 s reach the server', async ({ page }) => {
  const report = await sendReportWithVoice(page, { categoryLabel: 'Weather', durationS: 10 });

  expect(report).toMatchObject({ category: 'weather', voiceDurationS: 10 });
});

test('acceptance check 9: the button is disabled with a countdown, also after a restart', async ({
  page,
}) => {
  await sendReport(page);

  await page.reload();

  const button = page.getByRole('button', { name: 'Report jam' });
  await expect(button).toBeDisabled();
  await expect(button).toContainText(/[12]:\d\d/);
});

test('a small phone shows "Add details" without manual scrolling', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await sendReport(page);

  await expect(page.getByRole('button', { name: 'Add details' })).toBeInViewport({ ratio: 1 });
});

test('a browser decodes the stored voice message', async ({ page }) => {
  const { content } = await findVoiceMessage(
    (await sendReportWithVoice(page, { durationS: 4 })).id,
  );

  const durationS = await page.evaluate(
    async (bytes) =>
      (await new AudioContext().decodeAudioData(new Uint8Array(bytes).buffer)).duration,
    [...content],
  );

  expect(durationS).toBeCloseTo(4, 0);
});

test('a failed voice upload still sends the category', async ({ page }) => {
  await page.route('**/voice', (route) => route.abort());
  await sendReport(page);
  await page.getByRole('radio', { name: 'Accident' }).click();
  await recordVoiceMessage(page, 3);

  await pressButton(page, 'Add details');

  await expect(page.getByText('Accident · Voice not sent')).toBeVisible();
  expect(await listStoredReports(page)).toMatchObject([{ category: 'accident', voiceKey: null }]);
});

test('a lost response and a restart within 3 minutes give one received report', async ({
  page,
}) => {
  await sendReportWithLostResponse(page);

  await page.reload();
  await expect(page.getByText('Waiting to be sent')).toBeVisible();
  await setOnline(page, true);

  await expect(page.getByText('Report received')).toBeVisible();
  expect(await listStoredReports(page)).toHaveLength(1);
});

test('a report that the 3-minute limit refuses is delivered after Retry-After', async ({
  page,
}) => {
  const { id } = await sendReport(page);
  await page.clock.setSystemTime(Date.now() + 180_000);
  await expect(page.getByRole('button', { name: 'Report jam' })).toBeEnabled();
  await setOnline(page, false);
  await pressButton(page, 'Report jam');
  await runQuery(
    sql`UPDATE jam_reports SET created_at = now() - interval '170 s' WHERE id = ${id}`,
  );
  const refusal = page.waitForResponse((response) => response.status() === 429);

  await setOnline(page, true);

  await refusal;
  await expect(page.getByText('Report received')).toHaveCount(2);
});

test('a phone whose clock is 10 minutes ahead can add details', async ({ page }) => {
  await page.clock.setSystemTime(Date.now() + 600_000);

  expect(await sendReportWithVoice(page)).toMatchObject({ category: 'weather' });
});

test('the phone shows that the traffic desk has confirmed a report', async ({ page }) => {
  const { id } = await sendReport(page);
  await runQuery(sql`UPDATE jam_reports SET state = 'reviewed' WHERE id = ${id}`);

  await page.reload();

  await expect(page.getByText('Confirmed by the traffic desk')).toBeVisible();
});

test('the server refuses an oversized chunked upload before the body ends', async ({
  page,
  backend,
}) => {
  const { id } = await sendReport(page);
  const { token } = await page.evaluate(() => window.fakeServices.tokenStore.readCredentials());
  const request = createRequest(`${backend.origin}/api/reports/${id}/voice`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'multipart/form-data; boundary=b',
    },
  });

  request.write(Buffer.alloc(1_100_000));
  const [response] = await once(request, 'response');
  response.destroy();

  expect(response.statusCode).toBe(413);
});
