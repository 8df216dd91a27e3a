import { createAccount, signInAs } from '@dev/testing/factories/accounts';
import { createCollectionDetail } from '@dev/testing/factories/social';
import { createWork } from '@dev/testing/factories/works';
import { createApiError, createNetworkError, createPage, FakeApi } from '@dev/testing/FakeApi';
import { renderApp } from '@dev/testing/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import * as reactionButtonModule from '@/components/reactions/ReactionButton';
import { navigationRef } from '@/navigation/RootStack';
import { useAccountStore } from '@/stores/accountStore';

const likedWork = createWork({ likeCount: 7 });
const collection = createCollectionDetail({ works: [likedWork, createWork(), createWork()] });

async function renderCollection() {
  const api = new FakeApi();
  api.on('get', '/collections/{collection_id}', () => collection);
  api.on('get', '/comments', () => ({ ...createPage([]), commentCount: 0 }));
  const putLike = api.on('put', '/likes/{target_type}/{target_id}', () => ({
    isActive: true,
    count: 8,
  }));
  signInAs();
  const app = await renderApp({
    api,
    route: { name: 'CollectionDetail', params: { collectionId: collection.id } },
  });
  const likeButton = await screen.findByRole('checkbox', { name: 'Like, 7 likes' });
  await waitFor(() => expect(app.queryClient.isFetching()).toBe(0));
  return { ...app, api, putLike, likeButton };
}

afterEach(() => jest.restoreAllMocks());

describe('likes', () => {
  it('shows a like before the server answers', async () => {
    const { user, putLike, likeButton } = await renderCollection();
    putLike.mockReturnValue(new Promise(() => undefined));

    await user.press(likeButton);

    expect(screen.getByRole('checkbox', { name: 'Like, 8 likes' })).toBeChecked();
  });

  it('rolls a failed like back with a toast', async () => {
    const { user, putLike, likeButton } = await renderCollection();
    putLike.mockRejectedValue(createNetworkError());

    await user.press(likeButton);

    expect(await screen.findByText(/Your like didn’t go through/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Like, 7 likes' })).not.toBeChecked();
  });

  it('shows a like on another screen whose response predates it', async () => {
    const { user, api, likeButton } = await renderCollection();
    api.on('get', '/works/{work_id}', () => likedWork);
    await user.press(likeButton);

    act(() => navigationRef.navigate('WorkDetail', { workId: likedWork.id }));

    await screen.findByRole('button', { name: 'Add to a collection' });
    expect(screen.getByRole('checkbox', { name: 'Like, 8 likes' })).toBeChecked();
  });

  it('does not count a like twice after a refetch', async () => {
    const { user, api, queryClient, likeButton } = await renderCollection();
    await user.press(likeButton);
    const works = [{ ...likedWork, isLiked: true, likeCount: 9 }];
    api.on('get', '/collections/{collection_id}', () => ({ ...collection, works }));

    await act(() => queryClient.refetchQueries());

    expect(await screen.findByRole('checkbox', { name: 'Like, 9 likes' })).toBeChecked();
  });

  it('re-renders only the liked card’s button', async () => {
    const renderButton = jest.spyOn(reactionButtonModule, 'ReactionButton');
    const { user, likeButton } = await renderCollection();
    renderButton.mockClear();

    await user.press(likeButton);

    expect(renderButton.mock.calls.map(([props]) => props.countLabel)).toEqual(['8 likes']);
  });

  it('does not show a like to the next user of the device', async () => {
    const { user, likeButton } = await renderCollection();
    await user.press(likeButton);

    act(() => useAccountStore.setState({ account: createAccount() }));

    expect(await screen.findByRole('checkbox', { name: 'Like, 7 likes' })).not.toBeChecked();
  });
});

describe('collection detail', () => {
  it('saves in one tap', async () => {
    const { user, api } = await renderCollection();
    const putSave = api.on('put', '/saves/{target_type}/{target_id}', () => ({
      isActive: true,
      count: 1,
    }));

    await user.press(screen.getByRole('checkbox', { name: 'Save, 0 saves' }));

    expect(screen.getByText('3 works · 1 save')).toBeOnTheScreen();
    await waitFor(() =>
      expect(putSave.mock.calls[0]?.[0].path).toEqual({
        target_type: 'collection',
        target_id: collection.id,
      }),
    );
  });

  it('shares a deep link', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const { user } = await renderCollection();

    await user.press(screen.getByRole('button', { name: 'Share' }));

    expect(share.mock.calls[0]?.[0].message).toContain(`://collections/${collection.id}`);
  });

  it('says so when the collection has been removed', async () => {
    const { api, queryClient } = await renderCollection();
    api.on('get', '/collections/{collection_id}', () =>
      Promise.reject(createApiError(404, 'not_found')),
    );

    await act(() => queryClient.refetchQueries());

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});
