import { createAccount, signInAs } from '@dev/testing/factories/accounts';
import { createSpotDetail } from '@dev/testing/factories/spots';
import { createApiError, createNetworkError, createPage, FakeApi } from '@dev/testing/FakeApi';
import { fillField } from '@dev/testing/interactions';
import { getCurrentRoute, renderApp, setDeviceOnline } from '@dev/testing/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { setDraft } from '@/stores/draftStore';

const COMPLETE_DRAFT = {
  id: 'draft-1',
  values: {
    name: 'Lake Tekapo',
    type: 'nightscape',
    position: { lat: -44, lng: 170.5 },
    countryCode: 'NZ',
  },
};

describe('a new spot', () => {
  const renderForm = (api = new FakeApi()) => renderApp({ api, route: { name: 'SpotForm' } });

  it('shows each missing value beside its field', async () => {
    signInAs();
    const { user } = await renderForm();

    await user.press(screen.getByRole('button', { name: 'Publish' }));

    for (const message of [/can’t be empty/, /Place the pin/, /Choose a type/]) {
      expect(await screen.findByText(message)).toBeOnTheScreen();
    }
  });

  it('cannot be published offline', async () => {
    signInAs();
    await renderForm();

    setDeviceOnline(false);

    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  it('keeps typed text after the form is closed', async () => {
    signInAs();
    const { unmount } = await renderForm();
    fillField('Name', 'Lake Tekapo');
    unmount();

    await renderForm();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lake Tekapo');
  });

  it('does not show another user’s draft', async () => {
    setDraft('other-user', 'spot', COMPLETE_DRAFT);
    signInAs();

    await renderForm();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  it('sends the same id when a publish is retried', async () => {
    setDraft(signInAs().id, 'spot', COMPLETE_DRAFT);
    const api = new FakeApi();
    const createSpot = api.on('post', '/spots', () => {
      throw createNetworkError();
    });
    const { user } = await renderForm(api);
    await user.press(screen.getByRole('button', { name: 'Publish' }));
    await screen.findByText(/Can’t reach Standpoint/);

    await user.press(screen.getByRole('button', { name: 'Publish' }));

    await waitFor(() =>
      expect(createSpot.mock.calls.map(([request]) => request.body.id)).toEqual([
        'draft-1',
        'draft-1',
      ]),
    );
  });

  it('is published anew when the first attempt’s spot was deleted', async () => {
    setDraft(signInAs().id, 'spot', COMPLETE_DRAFT);
    const api = new FakeApi();
    api.on('post', '/spots', ({ body }) => {
      if (body.id === COMPLETE_DRAFT.id) throw createApiError(404, 'not_found');
      return createSpotDetail({ ...body, sourceLang: 'en' });
    });
    const { user } = await renderForm(api);

    await user.press(screen.getByRole('button', { name: 'Publish' }));

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('SpotDetail'));
  });
});

describe('an edit that conflicts', () => {
  async function submitConflictingEdit() {
    signInAs();
    const api = new FakeApi();
    let spot = createSpotDetail({ transport: 'Bus 15' });
    api.on('get', '/spots/{spot_id}', () => spot);
    const editSpot = api.on('patch', '/spots/{spot_id}', () => {
      spot = { ...spot, revision: 1, transport: 'Ferry', tips: 'Come early' };
      throw createApiError(409, 'edit_conflict', { transport: 'edit_conflict' });
    });
    const { user } = await renderApp({
      api,
      route: { name: 'SpotForm', params: { spotId: spot.id } },
    });
    await screen.findByLabelText('Getting there');
    fillField('Getting there', 'Tube');
    await user.press(screen.getByRole('button', { name: 'Save changes' }));
    await screen.findByText(/changed this to “Ferry”/);
    return { user, editSpot };
  }

  it('keeps the user’s text', async () => {
    await submitConflictingEdit();

    expect(screen.getByLabelText('Getting there')).toHaveDisplayValue('Tube');
  });

  it('resends only the user’s change, on the newest revision', async () => {
    const { user, editSpot } = await submitConflictingEdit();

    await user.press(screen.getByRole('button', { name: 'Save changes' }));

    await waitFor(() =>
      expect(editSpot.mock.lastCall?.[0].body).toEqual({ baseRevision: 1, transport: 'Tube' }),
    );
  });
});

describe('edit history', () => {
  async function renderHistory() {
    const revision: Schemas['SpotRevisionDetail'] = {
      id: 'revision-1',
      spotId: 'spot-1',
      number: 1,
      editorId: null,
      editor: null,
      changedFields: ['type'],
      before: { type: 'urban' },
      after: { type: 'nightscape' },
      revertedNumber: null,
      createdAt: '2027-01-01T12:00:00Z',
    };
    const api = new FakeApi();
    api.on('get', '/spots/{spot_id}/revisions', () => createPage([revision]));
    await renderApp({ api, route: { name: 'SpotHistory', params: { spotId: 'spot-1' } } });
    await screen.findByText('Before');
  }

  it('shows a changed type by its name', async () => {
    await renderHistory();

    expect(screen.getByText('Nightscape')).toBeOnTheScreen();
  });

  it.each([
    ['user', 0],
    ['moderator', 1],
  ] as const)('gives a %s %d Revert buttons', async (role, expectedCount) => {
    signInAs(createAccount({ role }));

    await renderHistory();

    expect(screen.queryAllByRole('button', { name: 'Revert' })).toHaveLength(expectedCount);
  });
});
