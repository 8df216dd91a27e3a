import { createPickedFile, mockMediaUploads } from '@dev/testing/factories/media';
import { createApiError, createNetworkError, FakeApi } from '@dev/testing/FakeApi';
import { createFakeServices } from '@dev/testing/fakeServices';
import { act, renderHook } from '@testing-library/react-native';

import { httpClient } from '@/api/client';
import { ServicesContext } from '@/services/services';
import { setDraft } from '@/stores/draftStore';
import { useFeedbackStore } from '@/stores/feedbackStore';

import { createDraftMedia, deleteUnreferencedDraftFiles, waitUntilSaved } from './draftFiles';
import { uploadDraftMedia } from './uploads';
import { useImageUpload } from './useImageUpload';
import { usePublishWithMedia } from './usePublishWithMedia';

const DAY_MS = 24 * 60 * 60 * 1000;

function setUpMedia() {
  const api = new FakeApi();
  const services = createFakeServices();
  httpClient.defaults.adapter = api.adapter;
  const { result } = renderHook(
    () => ({ publishWithMedia: usePublishWithMedia(), ...useImageUpload('message') }),
    { wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext> },
  );
  const addItem = () => createDraftMedia(services.media, createPickedFile());
  return { service: services.media, upload: mockMediaUploads(api), addItem, ...result.current };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('uploadDraftMedia', () => {
  it('retries 3 times with backoff, then fails', async () => {
    const { service, upload, addItem } = setUpMedia();
    const startTime = Date.now();
    const attemptTimes: number[] = [];
    upload.mockImplementation(() => {
      attemptTimes.push(Date.now() - startTime);
      throw createNetworkError();
    });

    const failure = uploadDraftMedia(service, addItem(), 'public').catch((error) => error);
    await jest.runAllTimersAsync();

    expect(attemptTimes).toEqual([0, 1000, 3000, 7000]);
    expect(await failure).toMatchObject({ code: 'network_error' });
  });

  it('does not retry a refused file', async () => {
    const { service, upload, addItem } = setUpMedia();
    upload.mockRejectedValue(createApiError(422, 'corrupt_media'));

    await expect(uploadDraftMedia(service, addItem(), 'public')).rejects.toThrow('corrupt_media');
    expect(upload).toHaveBeenCalledTimes(1);
  });

  it('sends a file once however often it is requested', async () => {
    const { service, upload, addItem } = setUpMedia();
    const item = addItem();
    const requestUpload = () => uploadDraftMedia(service, item, 'public');

    await Promise.all([requestUpload(), requestUpload()]);
    await requestUpload();

    expect(upload).toHaveBeenCalledTimes(1);
  });
});

describe('usePublishWithMedia', () => {
  it('publishes the uploaded ids in order, then deletes the draft files', async () => {
    const { service, addItem, publishWithMedia } = setUpMedia();
    const [first, second] = [addItem(), addItem()];
    await uploadDraftMedia(service, second, 'public');

    const mediaIds = await publishWithMedia([first, second], async (ids) => ids);
    await jest.runAllTimersAsync();

    expect(mediaIds).toEqual(['media-2', 'media-1']);
    expect(service.draftFileNames.size).toBe(0);
  });

  it('publishes nothing and keeps the files when one upload fails', async () => {
    const { service, upload, addItem, publishWithMedia } = setUpMedia();
    upload.mockRejectedValueOnce(createApiError(429, 'rate_limited'));
    const publish = jest.fn();

    await expect(publishWithMedia([addItem(), addItem()], publish)).rejects.toThrow('rate_limited');
    await jest.runAllTimersAsync();

    expect(publish).not.toHaveBeenCalled();
    expect(service.draftFileNames.size).toBe(2);
  });

  it('uploads again when the server no longer has the media', async () => {
    const { addItem, publishWithMedia } = setUpMedia();
    const publish = jest.fn().mockRejectedValueOnce(createApiError(422, 'unknown_media'));

    await publishWithMedia([addItem()], publish);

    expect(publish.mock.calls).toEqual([[['media-1']], [['media-2']]]);
  });
});

describe('useImageUpload', () => {
  it('uploads the picked image for its purpose', async () => {
    const { service, upload, pickAndUploadImage } = setUpMedia();
    service.queuePickedFiles(createPickedFile());

    await act(async () => expect(await pickAndUploadImage()).toMatchObject({ id: 'media-1' }));

    expect(upload.mock.lastCall?.[0].body.getAll('purpose')).toEqual(['message']);
  });

  it('says why an upload failed', async () => {
    const { service, upload, pickAndUploadImage } = setUpMedia();
    service.queuePickedFiles(createPickedFile());
    upload.mockRejectedValue(createApiError(422, 'corrupt_media'));

    await act(pickAndUploadImage);

    expect(useFeedbackStore.getState().toast?.text).toBe('This file is damaged. Try another.');
  });
});

it('deletes only the old draft files that no draft references', async () => {
  const { service, addItem } = setUpMedia();
  const referenced = addItem();
  addItem();
  setDraft('user', 'work', { id: 'draft', values: { media: [referenced] } });
  jest.setSystemTime(Date.now() + 8 * DAY_MS);
  const recent = addItem();
  await waitUntilSaved(recent.fileName);

  await deleteUnreferencedDraftFiles(service);

  expect([...service.draftFileNames]).toEqual([referenced.fileName, recent.fileName]);
});
