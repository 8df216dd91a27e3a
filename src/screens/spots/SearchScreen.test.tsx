import { createSpotListItem } from '@dev/testing/factories/spots';
import { createPage, FakeApi } from '@dev/testing/FakeApi';
import { renderApp } from '@dev/testing/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { lightPalette } from '@/theme/tokens';

type Spots = Schemas['SpotListItem'][];

async function renderSearch(findSpots: (q: string) => Spots | Promise<Spots> = () => []) {
  const api = new FakeApi();
  const listSpots = api.on('get', '/spots', async ({ query }) =>
    createPage(await findSpots(query.q ?? '')),
  );
  api.on('get', '/geo/search', () => ({ items: [] }));
  api.on('get', '/spot-count', () => ({ count: 1000, isCapped: true }));
  const { user } = await renderApp({
    api,
    route: { name: 'Search', params: { origin: 'discover' } },
  });
  return { user, listSpots };
}

function typeQuery(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search spots and places'), text);
}

it('highlights the matched prefix', async () => {
  await renderSearch(() => [
    createSpotListItem({ match: { text: 'Tower Bridge', start: 6, end: 9 } }),
  ]);

  typeQuery('bri');

  expect(await screen.findByText('Bri')).toHaveStyle({ color: lightPalette.accentText });
});

it('shows both names when a translated name matched', async () => {
  const match = { text: 'Formentor Lighthouse', start: 10, end: 20 };
  await renderSearch(() => [createSpotListItem({ name: 'Faro de Formentor', match })]);

  typeQuery('lighthouse');

  expect(await screen.findByRole('button', { name: 'Formentor Lighthouse' })).toHaveTextContent(
    /Faro de Formentor/,
  );
});

it('ignores a slow response to an earlier query', async () => {
  let resolveSlowResponse = (_spots: Spots) => {};
  const slowResponse = new Promise<Spots>((resolve) => (resolveSlowResponse = resolve));
  const { listSpots } = await renderSearch((q) =>
    q === 'to' ? slowResponse : [createSpotListItem()],
  );
  typeQuery('to');
  await waitFor(() => expect(listSpots).toHaveBeenCalled());
  typeQuery('tower');
  await screen.findByText('Tower Bridge');

  await act(async () => resolveSlowResponse([createSpotListItem({ name: 'Tokyo Station' })]));

  expect(screen.queryByText('Tokyo Station')).toBeNull();
});

it('names the query that found nothing', async () => {
  await renderSearch();

  typeQuery('towr');

  expect(await screen.findByText('No results for “towr”')).toBeOnTheScreen();
});

it('waits for an input method instead of reporting no results', async () => {
  await renderSearch();

  typeQuery('せんぼ');

  expect(await screen.findByText('Keep typing, or press Search.')).toBeOnTheScreen();
});

it('offers the type whose name the query starts', async () => {
  await renderSearch();

  typeQuery('rail');
  await screen.findByText('Types');

  expect(screen.getByRole('link', { name: /^Railway/ })).toBeOnTheScreen();
});

it('stops the result count at 1,000', async () => {
  await renderSearch(() => Array.from({ length: 5 }, () => createSpotListItem()));

  typeQuery('t');

  expect(await screen.findByRole('button', { name: 'Show 1,000+ spots' })).toBeOnTheScreen();
});

describe('recent searches', () => {
  async function submitAndClearQuery(text: string) {
    const { user } = await renderSearch();
    typeQuery(text);
    fireEvent(screen.getByLabelText('Search spots and places'), 'submitEditing');
    typeQuery('');
    return { user, recentChip: await screen.findByRole('button', { name: text }) };
  }

  it('lists a submitted query', async () => {
    const { recentChip } = await submitAndClearQuery('viaduct');

    expect(recentChip).toBeOnTheScreen();
  });

  it('can be cleared', async () => {
    const { user, recentChip } = await submitAndClearQuery('viaduct');

    await user.press(screen.getByRole('button', { name: 'Clear' }));

    expect(recentChip).not.toBeOnTheScreen();
  });
});
