import { readdirSync } from 'node:fs';
import path from 'node:path';
import { DEV_EDITOR } from '../../dev/seed/editor';
import { REPOSITORY_DIRECTORY } from '../../dev/stack/environment';
import { expect, test } from '../support/desk';
import { pressButton } from '../support/phone';

const PAGE_PATHS = readdirSync(path.join(REPOSITORY_DIRECTORY, 'server/src/app'), {
  recursive: true,
})
  .filter((filePath) => path.basename(filePath) === 'page.tsx')
  .map((filePath) => `/${path.dirname(filePath)}`.replace('/(protected)', ''))
  .filter((pagePath) => pagePath !== '/admin/login');

async function submitLogin(deskPage, password = DEV_EDITOR.password) {
  await expect(deskPage.getByRole('button', { name: 'Sign in' })).toBeEnabled();
  await deskPage.getByLabel('Email').fill(DEV_EDITOR.email);
  await deskPage.getByLabel('Password').fill(password);
  await pressButton(deskPage, 'Sign in');
}

async function openSignedOut(deskPage, url) {
  await deskPage.context().clearCookies();
  await deskPage.goto(url);
}

test("every admin page redirects a request without an editor's session to the login", async ({
  request,
  backend,
}) => {
  const { token } = await (await request.post('/api/auth/anonymous')).json();
  const options = { maxRedirects: 0, headers: { Authorization: `Bearer ${token}` } };

  expect(PAGE_PATHS).toContain('/admin');
  for (const pagePath of PAGE_PATHS) {
    const response = await request.get(backend.origin + pagePath, options);
    expect(response.headers().location, pagePath).toMatch(/^\/admin\/login/);
  }
});

test('the root leads to the inbox', async ({ deskPage }) => {
  await deskPage.goto('/');

  await expect(deskPage).toHaveTitle('Inbox · Staulotse');
});

test('the login at 127.0.0.1 returns to the requested page', async ({ deskPage, backend }) => {
  await openSignedOut(
    deskPage,
    `${backend.origin.replace('localhost', '127.0.0.1')}/admin/hazards`,
  );

  await submitLogin(deskPage);

  await expect(deskPage.getByText('No hazards')).toBeVisible();
});

test('a wrong password shows an error and keeps the email', async ({ deskPage }) => {
  await openSignedOut(deskPage, '/admin');

  await submitLogin(deskPage, 'wrong-password');

  await expect(deskPage.getByText('The email or the password is wrong.')).toBeVisible();
  await expect(deskPage.getByLabel('Email')).toHaveValue(DEV_EDITOR.email);
});

test('signing out returns to the login', async ({ deskPage }) => {
  await openSignedOut(deskPage, '/admin');
  await submitLogin(deskPage);
  await deskPage.getByText('No open reports').waitFor();

  await pressButton(deskPage, 'Sign out');

  await expect(deskPage).toHaveURL('/admin/login');
});

test('a session that ends leads through the login back to the typed text', async ({ deskPage }) => {
  await deskPage.goto('/admin/news');
  await pressButton(deskPage, 'New item');
  await deskPage.getByLabel('Headline').fill('Bridge closed');

  await deskPage.context().clearCookies();
  await submitLogin(deskPage);

  await expect(deskPage.getByLabel('Headline')).toHaveValue('Bridge closed');
});

test('an admin page has the security headers', async ({ deskPage }) => {
  expect((await deskPage.goto('/admin')).headers()).toMatchObject({
    'content-security-policy': expect.stringMatching(/script-src 'self' 'nonce-[^']+';/),
    'x-frame-options': 'DENY',
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'strict-origin-when-cross-origin',
  });
});

test('no page sends a request to another origin', async ({ deskPage, backend }) => {
  const origins = new Set();
  deskPage.on('request', (request) => origins.add(new URL(request.url()).origin));

  for (const pagePath of PAGE_PATHS) {
    await deskPage.goto(pagePath);
    await deskPage.getByRole('status', { name: 'Loading' }).waitFor({ state: 'detached' });
  }

  expect([...origins]).toEqual([backend.origin]);
});

test.describe('in a German browser', () => {
  test.use({ locale: 'de-AT' });

  test('the desk is German', async ({ deskPage }) => {
    await deskPage.goto('/admin');

    await expect(deskPage.getByText('Keine offenen Meldungen')).toBeVisible();
  });

  test('the editor can switch to English', async ({ deskPage }) => {
    await deskPage.goto('/admin');
    await deskPage.getByText('Keine offenen Meldungen').waitFor();

    await pressButton(deskPage, 'English');

    await expect(deskPage.getByText('No open reports')).toBeVisible();
  });
});
