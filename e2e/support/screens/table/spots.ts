import {
  common,
  editing,
  social,
  spots,
  translation,
  works,
} from '../../../../src/i18n/locales/en';
import { listVariants, type ScreenState } from '../ScreenState';
import { openCreateForm, pressButton, scrollToText } from '../steps';

const PHOTO_SPOT_PATH = '/spots/{photoSpot}';
const JAPANESE_SPOT_PATH = '/spots/{japaneseSpot}';

export const spotStates: ScreenState[] = [
  ...listVariants({ name: 'spot', path: PHOTO_SPOT_PATH }, '/spots/{id}', [
    'loading',
    'error',
    'removed',
    'offline',
    'long',
  ]),
  { name: 'spot-no-photo', path: '/spots/{artworkSpot}' },
  ...listVariants(
    {
      name: 'spot-related',
      path: '/spots/{artworkSpot}',
      steps: (page) => scrollToText(page, /^More in/),
    },
    '/spots/{id}/related',
    ['long'],
  ),
  {
    name: 'spot-works',
    path: PHOTO_SPOT_PATH,
    steps: (page) => scrollToText(page, works.shotHere),
  },
  ...listVariants(
    {
      name: 'spot-comments',
      path: PHOTO_SPOT_PATH,
      steps: (page) => scrollToText(page, editing.history.title),
    },
    '/comments',
    ['empty', 'error', 'long'],
  ),
  {
    name: 'spot-menu',
    path: PHOTO_SPOT_PATH,
    account: 'member',
    steps: (page) => pressButton(page, common.moreActions),
  },
  {
    name: 'spot-save-picker',
    path: PHOTO_SPOT_PATH,
    account: 'member',
    steps: (page) => pressButton(page, new RegExp(`^${social.reactions.save}`)),
  },
  { name: 'spot-untranslated', path: JAPANESE_SPOT_PATH },
  {
    name: 'spot-translated',
    path: JAPANESE_SPOT_PATH,
    steps: (page) => pressButton(page, translation.translate),
  },
  {
    name: 'spot-languages',
    path: JAPANESE_SPOT_PATH,
    steps: (page) => pressButton(page, new RegExp(`^${translation.language}$`)),
  },
  ...listVariants(
    { name: 'history', path: `${PHOTO_SPOT_PATH}/history`, account: 'moderator' },
    '/spots/{id}/revisions',
    ['loading', 'empty', 'error', 'long'],
  ),
  ...listVariants(
    {
      name: 'spot-form',
      path: '/',
      account: 'member',
      steps: (page) => openCreateForm(page, 'spot'),
    },
    '/spots',
    ['offline'],
  ),
  {
    name: 'spot-form-invalid',
    path: '/',
    account: 'member',
    steps: async (page) => {
      await openCreateForm(page, 'spot');
      await pressButton(page, common.form.publish);
    },
  },
  {
    name: 'spot-form-suggestion',
    path: PHOTO_SPOT_PATH,
    account: 'moderator',
    steps: (page) => pressButton(page, editing.suggestEdit),
  },
  {
    name: 'spot-form-details',
    path: PHOTO_SPOT_PATH,
    account: 'moderator',
    steps: async (page) => {
      await pressButton(page, editing.suggestEdit);
      await scrollToText(page, spots.fields.shootingDirection);
    },
  },
];
