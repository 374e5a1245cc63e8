import { DEV_EDITOR } from '../../dev/seed/editor';
import { listWebcamsForEditors } from '../../server/src/lib/db/webcams';
import { findLastHeartbeat } from '../../server/src/lib/db/workerHeartbeat';
import { expect, SECTION, test } from '../support/desk';

const WORKER_STARTUP = { timeout: 90_000 };

async function findWebcamWithFrame() {
  return (await listWebcamsForEditors()).find(({ imageTakenAt }) => imageTakenAt);
}

test('a hidden webcam keeps its last frame at the desk', async ({ deskPage }) => {
  await expect.poll(findWebcamWithFrame, WORKER_STARTUP).toBeDefined();
  const card = deskPage.getByRole('region', {
    name: (await findWebcamWithFrame()).name,
    exact: true,
  });
  await deskPage.goto('/admin/webcams');

  await card.getByRole('button', { name: 'Hide in the app' }).click();
  await expect(card).toContainText('Hidden');
  await deskPage.reload();
  await deskPage.getByRole('radio', { name: 'Hidden 1' }).check();

  await expect(card.getByAltText('Last frame')).not.toHaveJSProperty('naturalWidth', 0);
});

test("the overview shows the worker's heartbeat", async ({ deskPage }) => {
  await expect.poll(findLastHeartbeat, WORKER_STARTUP).not.toBeNull();

  await deskPage.goto('/admin/overview');

  await expect(deskPage.getByRole('region', { name: 'Worker' })).toContainText('Running');
});

for (const [cardName, expectedText, overrides] of [
  ['Worker', 'Not running', { lastHeartbeatAt: new Date(0) }],
  ['Push relay', 'Not configured', { unconfiguredUpstreams: ['pushRelay'] }],
  ['Motorway webcams', 'Not configured', { unconfiguredUpstreams: ['motorwayWebcams'] }],
]) {
  test(`the overview shows "${cardName}" as "${expectedText}"`, async ({ deskPage }) => {
    const system = await (await deskPage.request.get('/api/admin/system')).json();
    await deskPage.route('**/system', (route) =>
      route.fulfill({ json: { ...system, ...overrides } }),
    );

    await deskPage.goto('/admin/overview');

    await expect(deskPage.getByRole('region', { name: cardName })).toContainText(expectedText);
  });
}

test('the audit log shows who changed what', async ({ deskPage }) => {
  await deskPage.request.put(`/api/admin/statuses/${SECTION.id}`, {
    data: { delayMin: 12, delayType: 'accident' },
  });

  await deskPage.goto('/admin/overview');

  await expect(deskPage.getByRole('row', { name: DEV_EDITOR.name })).toContainText(
    `Published 12 min (Accident) · A7 ${SECTION.name}`,
  );
});
