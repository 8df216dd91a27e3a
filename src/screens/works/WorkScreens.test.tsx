import { createAccount, signInAs } from '@dev/testing/factories/accounts';
import {
  createMediaDetail,
  createPickedFile,
  mockMediaUploads,
} from '@dev/testing/factories/media';
import { createSpotDetail, createSpotListItem } from '@dev/testing/factories/spots';
import { createWork } from '@dev/testing/factories/works';
import { createApiError, createNetworkError, createPage, FakeApi } from '@dev/testing/FakeApi';
import { fillField, pressButton } from '@dev/testing/interactions';
import { renderApp, setDeviceOnline } from '@dev/testing/renderApp';
import { StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import type { PickedFile } from '@/lib/media/draftMedia';
import { navigationRef } from '@/navigation/RootStack';
import type { WorkRoutes } from '@/navigation/routes/workRoutes';

const account = createAccount();

async function waitForDetail(): Promise<void> {
  await screen.findByText('Ask a question or share a tip.');
}

describe('Work detail', () => {
  async function renderDetail(overrides: Partial<Schemas['WorkDetail']>) {
    const work = createWork(overrides);
    const api = new FakeApi();
    api.on('get', '/works/{work_id}', () => ({ ...work }));
    api.on('get', '/comments', () => ({ ...createPage([]), commentCount: 0 }));
    signInAs(account);
    await renderApp({ api, route: { name: 'WorkDetail', params: { workId: work.id } } });
    await waitForDetail();
    return { api, work };
  }

  it('shows the parameters, with the capture time as the camera recorded it', async () => {
    await renderDetail({ focalMm: 35, aperture: 'f/4', capturedAt: '2026-03-29T01:30:00' });

    expect(screen.getByText('35 mm')).toBeOnTheScreen();
    expect(screen.getByText('f/4')).toBeOnTheScreen();
    expect(screen.getByText('March 29, 2026 · 01:30')).toBeOnTheScreen();
  });

  it('offers no Edit or Delete on the work of another user', async () => {
    await renderDetail({});

    await pressButton('More actions');

    expect(screen.queryByRole('button', { name: /^(Edit|Delete)$/ })).toBeNull();
  });

  it('keeps the link to a hidden spot when the caption is edited', async () => {
    const { api, work } = await renderDetail({ author: account, spotId: 'hidden-spot' });
    const updateWork = api.on('patch', '/works/{work_id}', ({ body }) => Object.assign(work, body));

    await pressButton('More actions');
    await pressButton('Edit');
    fillField('Caption', 'Dawn');
    await pressButton('Save changes');

    expect(await screen.findByText('Dawn')).toBeOnTheScreen();
    expect(updateWork.mock.calls[0]?.[0].body).not.toHaveProperty('spotId');
  });

  it('confirms a deletion whose first response was lost', async () => {
    const { api } = await renderDetail({ author: account });
    api.on('delete', '/works/{work_id}', () => Promise.reject(createApiError(404, 'not_found')));
    act(() => navigationRef.dispatch(StackActions.push('WorkDetail', { workId: 'work-2' })));

    await pressButton('More actions');
    await pressButton('Delete');
    await pressButton('Delete');

    expect(await screen.findByText('Work deleted')).toBeOnTheScreen();
  });

  it('keeps the work and says why when the deletion fails', async () => {
    const { work } = await renderDetail({ author: account });

    await pressButton('More actions');
    await pressButton('Delete');
    await pressButton('Delete');

    expect(await screen.findByText(/^Can’t reach Standpoint/)).toBeOnTheScreen();
    expect(screen.getByText(work.caption)).toBeOnTheScreen();
  });
});

describe('work form', () => {
  async function renderForm(params?: WorkRoutes['WorkForm']) {
    const api = new FakeApi();
    mockMediaUploads(api);
    api.on('get', '/comments', () => ({ ...createPage([]), commentCount: 0 }));
    api.on('get', '/spots/{spot_id}', ({ path }) => createSpotDetail({ id: path.spot_id }));
    const postWork = api.on('post', '/works', ({ body }) =>
      createWork({ ...body, media: body.mediaIds.map((id) => createMediaDetail({ id })) }),
    );
    signInAs(account);
    const { services, unmount } = await renderApp({ api, route: { name: 'WorkForm', params } });
    await screen.findByLabelText('Caption');

    async function addFiles(...files: PickedFile[]): Promise<void> {
      services.media.queuePickedFiles(...files);
      await pressButton('Add photos or video');
    }

    async function publishWork() {
      await pressButton('Publish');
      await waitForDetail();
      return postWork.mock.lastCall?.[0].body;
    }

    return { api, postWork, addFiles, publishWork, unmount };
  }

  it('publishes parameters prefilled from EXIF', async () => {
    const { addFiles, publishWork } = await renderForm();
    const exif = { Model: 'X-T5', ExposureTime: 0.004, DateTimeOriginal: '2026:03:29 01:30:15' };

    await addFiles(createPickedFile({ exif }));

    expect(await publishWork()).toMatchObject({
      camera: 'X-T5',
      shutter: '1/250 s',
      capturedAt: '2026-03-29T01:30:15',
    });
  });

  it('normalises typed parameters', async () => {
    const { addFiles, publishWork } = await renderForm();
    await addFiles(createPickedFile());

    fillField('Aperture', 'f2,8');
    fillField('Shutter', '1/250 s');

    expect(await publishWork()).toMatchObject({ aperture: 'f/2.8', shutter: '1/250 s', iso: null });
  });

  it('explains missing media and an invalid value, and sends nothing', async () => {
    const { postWork } = await renderForm();
    fillField('Aperture', 'wide');

    await pressButton('Publish');

    expect(await screen.findByText('Enter a value like f/2.8.')).toBeOnTheScreen();
    expect(screen.getAllByText('Add at least one photo or video.')).not.toHaveLength(0);
    expect(postWork).not.toHaveBeenCalled();
  });

  it('starts linked to the spot that opened it', async () => {
    const { addFiles, publishWork } = await renderForm({ spotId: 'spot-1' });

    await addFiles(createPickedFile());

    expect(await publishWork()).toMatchObject({ spotId: 'spot-1' });
  });

  it('links a spot suggested by the position of a photo', async () => {
    const { api, addFiles, publishWork } = await renderForm();
    const spot = createSpotListItem({ distanceM: 120 });
    const listNearby = api.on('get', '/spots-nearby', () => ({ items: [spot] }));
    const exif = { GPSLatitude: 51.5, GPSLongitude: 0.07, GPSLongitudeRef: 'W' };

    await addFiles(createPickedFile({ exif }));
    await pressButton(/· Tower Bridge$/);

    expect(listNearby.mock.calls[0]?.[0].query).toEqual({ lat: 51.5, lng: -0.07 });
    expect(await publishWork()).toMatchObject({ spotId: spot.id });
  });

  it('links a spot found by search', async () => {
    const { api, addFiles, publishWork } = await renderForm();
    const spot = createSpotListItem();
    api.on('get', '/spots', ({ query }) => createPage(query.q === 'tow' ? [spot] : []));
    await addFiles(createPickedFile());

    await pressButton('Spot: Link a spot');
    fillField('Search spots', 'tow');
    await pressButton(/Tower Bridge/);

    expect(await publishWork()).toMatchObject({ spotId: spot.id });
  });

  it('publishes only after the upload has finished', async () => {
    const { api, postWork, addFiles } = await renderForm();
    let finishUpload = (_media: Schemas['MediaDetail']) => {};
    api.on('post', '/media', () => new Promise((resolve) => (finishUpload = resolve)));
    await addFiles(createPickedFile());

    await pressButton('Publish');
    expect(postWork).not.toHaveBeenCalled();
    await act(async () => finishUpload(createMediaDetail({ id: 'slow-upload' })));

    await waitForDetail();
    expect(postWork.mock.lastCall?.[0].body.mediaIds).toEqual(['slow-upload']);
  });

  it('reuses the id after a lost response, and applies the changes made since', async () => {
    const { api, postWork, addFiles, publishWork } = await renderForm();
    postWork.mockRejectedValueOnce(createNetworkError());
    const updateWork = api.on('patch', '/works/{work_id}', ({ body }) => createWork(body));
    await addFiles(createPickedFile());
    await pressButton('Publish');
    await screen.findByText(/^Can’t reach Standpoint/);
    const firstBody = postWork.mock.lastCall?.[0].body;
    postWork.mockResolvedValue(createWork(firstBody));

    fillField('Caption', 'Second attempt');

    expect((await publishWork())?.id).toBe(firstBody?.id);
    expect(updateWork.mock.lastCall?.[0].body.caption).toBe('Second attempt');
  });

  it('adds a photo that was picked after a lost response', async () => {
    const { api, postWork, addFiles, publishWork } = await renderForm();
    postWork.mockRejectedValueOnce(createNetworkError());
    const updateWork = api.on('patch', '/works/{work_id}', () => createWork());
    await addFiles(createPickedFile());
    await pressButton('Publish');
    await screen.findByText(/^Can’t reach Standpoint/);
    const media = [createMediaDetail({ id: 'media-1' })];
    postWork.mockResolvedValue(createWork({ caption: '', media }));

    await addFiles(createPickedFile());
    await publishWork();

    expect(updateWork.mock.lastCall?.[0].body.mediaIds).toEqual(['media-1', 'media-2']);
  });

  it('says that the linked spot was removed, at its field and in a toast', async () => {
    const { postWork, addFiles } = await renderForm({ spotId: 'spot-1' });
    postWork.mockRejectedValue(createApiError(422, 'unknown_spot', { spotId: 'unknown_spot' }));
    await addFiles(createPickedFile());

    await pressButton('Publish');

    expect(await screen.findAllByText(/^That spot is no longer available/)).toHaveLength(2);
  });

  it('disables Publish while offline', async () => {
    await renderForm();

    setDeviceOnline(false);

    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  it('restores the draft when it opens again', async () => {
    const { addFiles, unmount } = await renderForm();
    await addFiles(createPickedFile());
    fillField('Caption', 'Unfinished');
    unmount();

    await renderForm();

    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Unfinished');
    expect(screen.getByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  });
});
