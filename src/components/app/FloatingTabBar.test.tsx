import { FakeApi } from '@dev/testing/FakeApi';
import { getCurrentRoute, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

it('opens the tab that is pressed', async () => {
  const { user } = await renderApp({ api: new FakeApi() });

  await user.press(screen.getByRole('tab', { name: 'Community' }));

  expect(getCurrentRoute()?.name).toBe('Community');
});

it('offers the four forms under Create', async () => {
  const { user } = await renderApp({ api: new FakeApi() });

  await user.press(screen.getByRole('button', { name: 'Create' }));

  expect(screen.getAllByRole('button', { name: /^(Spot|Work|Collection|Post)/ })).toHaveLength(4);
});
