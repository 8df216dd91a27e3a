import {
  createMediaDetail,
  createPickedFile,
  mockMediaUploads,
} from '@dev/testing/factories/media';
import { createApiError, FakeApi } from '@dev/testing/FakeApi';
import { createFakeServices } from '@dev/testing/fakeServices';
import { pressButton } from '@dev/testing/interactions';
import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { httpClient } from '@/api/client';
import type { DraftMedia, PickedFile } from '@/lib/media/draftMedia';
import { ServicesContext } from '@/services/services';

import { MediaField } from './MediaField';

function renderField(initialValue: DraftMedia[] = []) {
  const api = new FakeApi();
  const services = createFakeServices();
  httpClient.defaults.adapter = api.adapter;

  function Form() {
    const [value, setValue] = useState(initialValue);
    return (
      <MediaField label="Photos" value={value} onChange={setValue} maxImageCount={12} allowsVideo />
    );
  }

  const upload = mockMediaUploads(api);
  render(
    <ServicesContext value={services}>
      <Form />
    </ServicesContext>,
  );
  async function addFiles(...files: PickedFile[]) {
    services.media.queuePickedFiles(...files);
    await pressButton('Add photos or video');
  }
  return { service: services.media, upload, addFiles };
}

describe('MediaField', () => {
  it('refuses a 13th photo with a message and still accepts a video', async () => {
    const { addFiles } = renderField();
    await addFiles(...Array.from({ length: 12 }, () => createPickedFile()));

    await addFiles(createPickedFile(), createPickedFile({ kind: 'video', durationSec: 10 }));

    expect(await screen.findByLabelText('Video 13 uploaded')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent('You can add up to 12 photos.');
  });

  it('shows the progress of an upload', async () => {
    const { addFiles } = renderField();
    let finishUpload = () => {};
    httpClient.defaults.adapter = (config) =>
      new Promise((resolve) => {
        config.onUploadProgress?.({ progress: 0.4, loaded: 4, bytes: 4, lengthComputable: true });
        finishUpload = () =>
          resolve({ data: createMediaDetail(), status: 201, statusText: '', headers: {}, config });
      });

    await addFiles(createPickedFile());

    expect(await screen.findByRole('progressbar', { value: { now: 40 } })).toBeOnTheScreen();
    await act(async () => finishUpload());
  });

  it('keeps a failed item until Retry uploads it', async () => {
    const { upload, addFiles } = renderField();
    upload.mockRejectedValueOnce(createApiError(429, 'rate_limited'));
    await addFiles(createPickedFile());
    await screen.findByText(/Too many attempts/);

    await pressButton('Retry uploading Photo 1');

    expect(await screen.findByLabelText('Photo 1 uploaded')).toBeOnTheScreen();
  });

  it('reorders items from their menu', async () => {
    const { addFiles } = renderField();
    await addFiles(createPickedFile(), createPickedFile({ kind: 'video' }));

    await pressButton('Video 2');
    await pressButton('Move earlier');

    expect(screen.getByRole('button', { name: 'Video 1' })).toBeOnTheScreen();
  });

  it('removes an item with its file', async () => {
    const { service, addFiles } = renderField();
    await addFiles(createPickedFile());
    await screen.findByLabelText('Photo 1 uploaded');

    await pressButton('Remove Photo 1');

    expect(screen.queryByRole('button', { name: 'Photo 1' })).toBeNull();
    expect(service.draftFileNames.size).toBe(0);
  });

  it('says when the file of a restored draft is missing', async () => {
    renderField([{ fileName: 'missing.jpg', kind: 'image', durationSec: null, metadata: {} }]);

    expect(await screen.findByRole('alert')).toHaveTextContent(/can’t be read/);
  });
});
