import { createAccount, signInAs } from '@dev/testing/factories/accounts';
import { createDynamic, createReportGroup } from '@dev/testing/factories/community';
import { createPickedFile, mockMediaUploads } from '@dev/testing/factories/media';
import { createApiError, createNetworkError, createPage, FakeApi } from '@dev/testing/FakeApi';
import { getCurrentRoute, renderApp, setDeviceOnline } from '@dev/testing/renderApp';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { setDraft } from '@/stores/draftStore';

const account = createAccount();

const KYOTO_EVENT = {
  category: 'event',
  eventStart: '2099-06-20T19:30:00Z',
  eventTimeZone: 'Asia/Tokyo',
  eventLat: 35,
  eventLng: 135.7,
  eventCountryCode: 'JP',
  eventRegion: 'Kyoto',
} as const;

async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

function createApi(): FakeApi {
  const api = new FakeApi();
  api.on('get', '/comments', () => ({ ...createPage([]), commentCount: 0 }));
  return api;
}

describe('Community', () => {
  async function renderFeed(dynamics: Schemas['DynamicDetail'][]) {
    const api = createApi();
    api.on('get', '/dynamics', ({ query: { category } }) =>
      createPage(dynamics.filter((dynamic) => !category || dynamic.category === category)),
    );
    await renderApp({ api, tab: 'Community' });
  }

  it('shows an event at the time of its own zone, with a zone label', async () => {
    await renderFeed([createDynamic(KYOTO_EVENT)]);

    expect(await screen.findByText(/^Sunday.*04:30 GMT\+9$/)).toBeOnTheScreen();
    expect(screen.getByText('21')).toBeOnTheScreen();
    expect(screen.getByText('Kyoto, Japan')).toBeOnTheScreen();
  });

  it('names an empty category and offers to clear it', async () => {
    await renderFeed([createDynamic({ body: 'Road closed' })]);

    await pressControl('Q&A', 'checkbox');
    expect(await screen.findByText('Nothing in Q&A yet')).toBeOnTheScreen();
    await pressControl('Show all posts');

    expect(await screen.findByText('Road closed')).toBeOnTheScreen();
  });
});

describe('Dynamic detail', () => {
  async function openMenu(overrides: Partial<Schemas['DynamicDetail']> = {}) {
    const dynamic = createDynamic(overrides);
    const api = createApi();
    api.on('get', '/dynamics/{dynamic_id}', () => dynamic);
    await renderApp({ api, route: { name: 'DynamicDetail', params: { dynamicId: dynamic.id } } });
    await pressControl('More actions');
    return { api, dynamic };
  }

  it('tells the author that it is hidden, and offers Delete instead of Report', async () => {
    signInAs(account);
    await openMenu({ author: account, status: 'hidden' });

    expect(screen.getByText(/Only you can see it/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Report' })).toBeNull();
  });

  it('asks a visitor to sign in before a report', async () => {
    await openMenu();

    await pressControl('Report');

    expect(getCurrentRoute()?.name).toBe('SignIn');
  });

  it('keeps the chosen reason for a retry when the report fails', async () => {
    signInAs(account);
    const { api, dynamic } = await openMenu();
    await pressControl('Report');
    await pressControl(/^Wrong information/, 'radio');
    await pressControl('Send report');
    await screen.findByText(/Can’t reach Standpoint/);
    const createReport = api.on('post', '/reports', ({ body }) => ({
      ...body,
      id: 'report-1',
      reporterId: account.id,
      state: 'open' as const,
    }));

    await pressControl('Send report');

    expect(await screen.findByText(/A moderator will take a look/)).toBeOnTheScreen();
    expect(createReport.mock.calls[0]?.[0].body).toEqual({
      targetType: 'dynamic',
      targetId: dynamic.id,
      reason: 'wrong_info',
    });
  });
});

describe('Dynamic form', () => {
  const EVENT_DRAFT = {
    category: 'event',
    body: 'Sunrise walk',
    pin: { lat: 35, lng: 135.7 },
    date: '2099-06-21',
    time: '04:30',
  };

  /** The API stores the first body under its id, as the server does. */
  async function renderForm(draftValues: object) {
    signInAs(account);
    setDraft(account.id, 'dynamic', { id: 'draft-1', values: draftValues });
    const api = createApi();
    const stored: { body?: Schemas['DynamicCreate'] } = {};
    mockMediaUploads(api);
    api.on('get', '/geo/reverse', () => ({
      countryCode: 'JP',
      region: '',
      timeZone: 'Asia/Tokyo',
    }));
    api.on('delete', '/dynamics/{dynamic_id}', () => void delete stored.body);
    const postDynamic = api.on('post', '/dynamics', ({ body }) => {
      const { mediaIds, eventStart, ...fields } = (stored.body ??= body);
      const eventFields = eventStart && { ...KYOTO_EVENT, eventStart: `${eventStart}+09:00` };
      return createDynamic({ ...fields, ...eventFields });
    });
    const { services } = await renderApp({ api, route: { name: 'DynamicForm' } });
    return { postDynamic, services, stored };
  }

  it('publishes the picked date and time as a wall-clock time', async () => {
    const { postDynamic } = await renderForm(EVENT_DRAFT);
    await pressControl(/^Date/);
    await pressControl('Next month');
    await pressControl(/July 4, 2099/, 'radio');
    await pressControl(/^Start time/);
    await pressControl('Hour 05', 'radio');
    await pressControl('Start at 05:30');

    await pressControl('Publish');

    await screen.findByText('Post published');
    expect(postDynamic.mock.calls.map(([{ body }]) => body.eventStart)).toEqual([
      '2099-07-04T05:30',
    ]);
  });

  it('leaves out the event fields once another category is chosen', async () => {
    const { stored } = await renderForm(EVENT_DRAFT);
    await pressControl('Q&A', 'checkbox');

    await pressControl('Publish');

    await screen.findByText('Post published');
    expect(stored.body).toEqual({
      id: 'draft-1',
      category: 'qa',
      body: 'Sunrise walk',
      mediaIds: [],
    });
  });

  it.each([
    [{ pin: null }, 'Choose where to meet.'],
    [{ date: '2020-01-01' }, 'This time has already passed at the meeting point.'],
  ])('refuses an event with %j', async (values, expectedMessage) => {
    const { postDynamic } = await renderForm({ ...EVENT_DRAFT, ...values });

    await pressControl('Publish');

    expect(await screen.findAllByRole('alert', { name: expectedMessage })).not.toHaveLength(0);
    expect(postDynamic).not.toHaveBeenCalled();
  });

  it('publishes the edited text after the response to a first attempt was lost', async () => {
    const { postDynamic, stored } = await renderForm({ body: 'Road closed' });
    postDynamic.mockImplementationOnce(({ body }) => {
      stored.body = body;
      throw createNetworkError();
    });
    await pressControl('Publish');
    await screen.findByText(/Can’t reach Standpoint/);

    fireEvent.changeText(screen.getByLabelText('Text'), 'Road open');
    await pressControl('Publish');

    await screen.findByText('Post published');
    expect(stored.body?.body).toBe('Road open');
  });

  it('refuses a tenth image', async () => {
    const { services } = await renderForm({});
    services.media.queuePickedFiles(...Array.from({ length: 10 }, () => createPickedFile()));

    await pressControl('Add photos');

    expect(await screen.findByText('You can add up to 9 photos.')).toBeOnTheScreen();
    expect(await screen.findAllByRole('button', { name: /^Photo \d+$/ })).toHaveLength(9);
  });

  it('disables Publish while offline', async () => {
    await renderForm({ body: 'Road closed' });

    setDeviceOnline(false);

    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });
});

describe('Moderation queue', () => {
  async function renderQueue() {
    const groups = [createReportGroup()];
    const api = new FakeApi();
    api.on('get', '/moderation/reports', () => createPage([...groups]));
    signInAs(createAccount({ role: 'moderator' }));
    await renderApp({ api, route: { name: 'Moderation' } });
    await screen.findByText('Buy my presets');
    return { api, groups };
  }

  it('shows the reasons, the report count and the hidden state', async () => {
    await renderQueue();

    for (const text of [/^3 reports/, 'Spam · 2', 'Something else · 1', 'Hidden until review']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('drops an item that another moderator has reviewed, and says so', async () => {
    const { api, groups } = await renderQueue();
    api.on('post', '/moderation/reports/{target_type}/{target_id}/dismiss', () => {
      groups.pop();
      throw createApiError(409, 'no_open_reports');
    });

    await pressControl('Dismiss');

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
    expect(screen.getByText('These reports have already been reviewed.')).toBeOnTheScreen();
  });
});
