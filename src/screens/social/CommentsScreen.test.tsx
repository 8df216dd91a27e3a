import { createAccount, signInAs } from '@dev/testing/factories/accounts';
import { createCommentDetail } from '@dev/testing/factories/social';
import { createApiError, createNetworkError, createPage, FakeApi } from '@dev/testing/FakeApi';
import { getCurrentRoute, renderApp } from '@dev/testing/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Comment } from '@/api/comments';

const account = createAccount();
const route = { name: 'Comments', params: { targetType: 'spot', targetId: 'spot-1' } } as const;

function createApi(initialComments: Comment[] = []) {
  const api = new FakeApi();
  let comments = initialComments;
  const listReplies = (id: string | null) => comments.filter(({ parentId }) => parentId === id);
  api.on('get', '/comments', () => ({
    ...createPage(
      listReplies(null).map((item) => ({ ...item, replyCount: listReplies(item.id).length })),
    ),
    commentCount: comments.length,
  }));
  api.on('get', '/comments/{comment_id}/replies', ({ path }) =>
    createPage(listReplies(path.comment_id)),
  );
  api.on('delete', '/comments/{comment_id}', ({ path }) => {
    comments = comments.filter(({ id }) => id !== path.comment_id);
  });
  const postComment = api.on('post', '/comments', ({ body }) => {
    const comment = createCommentDetail({
      ...body,
      parentId: body.parentId ?? null,
      author: account,
    });
    comments = [comment, ...comments];
    return comment;
  });
  return { api, postComment };
}

const getField = () => screen.getByLabelText('Add a comment');
const getSendButton = () => screen.getByRole('button', { name: 'Send' });

describe('a signed-in user', () => {
  beforeEach(() => signInAs(account));

  it('sees a sent comment in the list and the count', async () => {
    const { user } = await renderApp({ ...createApi(), route });
    await screen.findByText('No comments yet');

    await user.paste(getField(), 'Great light');
    await user.press(getSendButton());

    expect(await screen.findByRole('heading', { name: 'Comments · 1' })).toBeOnTheScreen();
    expect(screen.getByText('Great light')).toBeOnTheScreen();
    expect(getField()).toHaveDisplayValue('');
  });

  it('keeps the text after a failure, and retries with the same id', async () => {
    const { api, postComment } = createApi();
    postComment.mockRejectedValueOnce(createNetworkError());
    const { user } = await renderApp({ api, route });
    await user.paste(getField(), 'Great light');

    await user.press(getSendButton());
    expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t reach Standpoint/);
    expect(getField()).toHaveDisplayValue('Great light');

    await user.press(getSendButton());
    await screen.findByText('Great light');
    expect(postComment.mock.calls[1]).toEqual(postComment.mock.calls[0]);
  });

  it('finds unsent text after reopening the screen', async () => {
    const { user, unmount } = await renderApp({ ...createApi(), route });
    await user.paste(getField(), 'Half a thought');
    unmount();

    await renderApp({ ...createApi(), route });

    await screen.findByText('No comments yet');
    expect(getField()).toHaveDisplayValue('Half a thought');
  });

  it.each([
    ['blank', '  \n'],
    ['overlong', 'x'.repeat(1001)],
  ])('cannot send %s text', async (_, text) => {
    await renderApp({ ...createApi(), route });
    await screen.findByText('No comments yet');

    fireEvent.changeText(getField(), text);

    expect(getSendButton()).toBeDisabled();
  });

  it('sees a sent reply under its parent', async () => {
    const { user } = await renderApp({ ...createApi([createCommentDetail()]), route });

    await user.press(await screen.findByRole('button', { name: 'Reply to Ana S.' }));
    await user.paste(getField(), 'Agreed');
    await user.press(getSendButton());

    expect(await screen.findByText('Agreed')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Hide replies' })).toBeOnTheScreen();
    expect(screen.queryByText('Replying to Ana S.')).toBeNull();
  });

  it('deletes their own comment after confirming', async () => {
    const { api } = createApi([createCommentDetail({ author: account })]);
    const { user } = await renderApp({ api, route });

    await user.press(await screen.findByRole('button', { name: 'More actions' }));
    await user.press(screen.getByRole('button', { name: 'Delete' }));
    await screen.findByText('Delete this comment?');
    await user.press(screen.getByRole('button', { name: 'Delete' }));

    expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
  });

  it('is told when the commented content was removed', async () => {
    const { api } = createApi();
    api.on('get', '/comments', () => Promise.reject(createApiError(404, 'not_found')));

    await renderApp({ api, route });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add a comment')).toBeNull();
  });
});

describe('a visitor', () => {
  it('opens the replies of a comment', async () => {
    const parent = createCommentDetail();
    const reply = createCommentDetail({ parentId: parent.id, body: 'Agreed' });
    const { user } = await renderApp({ ...createApi([parent, reply]), route });

    await user.press(await screen.findByRole('button', { name: 'View 1 reply' }));

    expect(await screen.findByText('Agreed')).toBeOnTheScreen();
  });

  it('is asked to sign in to reply', async () => {
    const { user } = await renderApp({ ...createApi([createCommentDetail()]), route });

    await user.press(await screen.findByRole('button', { name: 'Reply to Ana S.' }));

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('SignIn'));
  });
});
