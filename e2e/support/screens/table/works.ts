import { common, works } from '../../../../src/i18n/locales/en';
import { addMediaFiles, createMediaFile } from '../../works';
import { listVariants, type ScreenState } from '../ScreenState';
import { openCreateForm, pressButton, scrollToText } from '../steps';

export const workStates: ScreenState[] = [
  ...listVariants({ name: 'work', path: '/works/{work}' }, '/works/{id}', [
    'loading',
    'error',
    'removed',
    'offline',
    'long',
  ]),
  {
    name: 'media-viewer',
    path: '/works/{work}',
    steps: (page) => pressButton(page, /^Open photo 1/),
  },
  ...listVariants({ name: 'works-at-spot', path: '/spots/{photoSpot}/works' }, '/works', [
    'loading',
    'empty',
  ]),
  {
    name: 'work-form',
    path: '/',
    account: 'member',
    steps: (page) => openCreateForm(page, 'work'),
  },
  {
    name: 'work-form-filled',
    path: '/',
    account: 'member',
    steps: async (page) => {
      await openCreateForm(page, 'work');
      await addMediaFiles(page, [createMediaFile('first.jpg'), createMediaFile('second.jpg')]);
      await page.getByLabel('Photo 2 uploaded').waitFor();
    },
  },
  {
    name: 'work-form-invalid',
    path: '/',
    account: 'member',
    steps: async (page) => {
      await openCreateForm(page, 'work');
      await page.getByRole('textbox', { name: works.fields.aperture }).fill('wide');
      await pressButton(page, common.form.publish);
      await scrollToText(page, works.fields.shutter);
    },
  },
  ...listVariants(
    {
      name: 'work-spot-picker',
      path: '/',
      account: 'member',
      steps: async (page) => {
        await openCreateForm(page, 'work');
        await pressButton(page, works.form.chooseSpot);
      },
    },
    '/spots',
    ['empty'],
  ),
];
