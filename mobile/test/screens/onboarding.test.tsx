import { screen } from 'expo-router/testing-library';
import { pressControl, renderApp } from '../renderApp';

const renderFreshInstall = () => renderApp({ userData: { hasCompletedOnboarding: false } });

async function pressButtons(...names) {
  for (const name of names) await pressControl(name);
}

it('acceptance check 1: a fresh install shows only the two empty states on Home', async () => {
  await renderFreshInstall();

  await pressButtons('Get started', 'Not now', 'Not now', 'Not now');

  expect(screen.getByText('Set up your route')).toBeVisible();
  expect(screen.getByText('Mark webcams on the map')).toBeVisible();
  expect(screen.getAllByRole('heading')).toHaveLength(1);
});

it('signs in anonymously in the background', async () => {
  const { api } = await renderFreshInstall();

  expect(api.listRequests('POST', '/auth/anonymous')).toHaveLength(1);
});

it('requests both permissions', async () => {
  const { services } = await renderFreshInstall();

  await pressButtons('Get started', 'Allow notifications', 'Allow location');

  expect(await services.pushGateway.getPermission()).toBe('granted');
  expect(await services.locationService.getPermission()).toBe('granted');
});

it('leads to the Route Editor, with Home below it', async () => {
  await renderFreshInstall();

  await pressButtons('Get started', 'Not now', 'Not now', 'Choose my route', 'Cancel');

  expect(screen.getByText('Set up your route')).toBeVisible();
});

it('is not shown again after a restart', async () => {
  const { restartApp } = await renderFreshInstall();
  await pressButtons('Get started', 'Not now', 'Not now', 'Not now');

  await restartApp();

  expect(screen.getByText('Set up your route')).toBeVisible();
});
