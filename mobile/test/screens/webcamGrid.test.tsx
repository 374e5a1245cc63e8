import { SECOND_MS } from '@staulotse/core/duration';
import { buildWebcam } from '@staulotse/dev/testing/builders';
import { fireEvent, screen } from 'expo-router/testing-library';
import { buildWebcams, createMockWebcamApi } from '../mockWebcamApi';
import { advanceTime, renderApp } from '../renderApp';

const NAMES = ['B3 Steyregger Brücke', 'A25 Haid', 'A7 Dornach'];

function renderGrid(
  webcams = NAMES.map((name, index) => buildWebcam({ id: String(index), name })),
) {
  return renderApp({ initialUrl: '/webcams', api: createMockWebcamApi(webcams) });
}

async function enterQuery(query) {
  fireEvent.changeText(screen.getByLabelText('Search webcams'), query);
  await advanceTime();
}

function listCardNames() {
  return screen.queryAllByText(/^[AB]\d/).map(({ props }) => props.children);
}

it('sorts the cameras by road number', async () => {
  await renderGrid();

  expect(listCardNames()).toEqual(['A7 Dornach', 'A25 Haid', 'B3 Steyregger Brücke']);
});

it.each([
  [' BRUECKE ', 'B3 Steyregger Brücke'],
  ['a 07', 'A7 Dornach'],
])('finds %j', async (query, expectedName) => {
  await renderGrid();

  await enterQuery(query);

  expect(listCardNames()).toEqual([expectedName]);
});

it('says so when no camera matches', async () => {
  await renderGrid();

  await enterQuery('Salzburg');

  expect(screen.getByText('No webcam found')).toBeOnTheScreen();
});

it('says so when the server has no active camera', async () => {
  await renderGrid([buildWebcam({ active: false })]);

  expect(screen.getByText('No webcams yet')).toBeOnTheScreen();
});

it('offers a retry when the list cannot be loaded', async () => {
  const api = createMockWebcamApi([]);
  api.mock.onGet('/webcams').networkError();
  await renderApp({ initialUrl: '/webcams', api });

  await advanceTime(2 * SECOND_MS);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('loads only the first rows of 2,000 cameras', async () => {
  const { api } = await renderGrid(buildWebcams(2000));

  expect(api.listPolledIds()).toHaveLength(8);
});

it('does not reload a card with each typed character', async () => {
  const { api } = await renderGrid();

  for (const query of ['d', 'do', 'dor']) await enterQuery(query);

  expect(api.listPolledIds()).toHaveLength(NAMES.length);
});
