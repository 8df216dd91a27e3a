import type { Page } from '@playwright/test';

import { common, community } from '../../../../src/i18n/locales/en';
import { listVariants, type ScreenState } from '../ScreenState';
import { openCreateForm, pressButton, pressControl } from '../steps';

async function openEventForm(page: Page, fieldLabel?: string): Promise<void> {
  await openCreateForm(page, 'dynamic');
  await pressControl(page, 'checkbox', community.categories.event);
  if (fieldLabel) await pressButton(page, new RegExp(`^${fieldLabel}`));
}

export const communityStates: ScreenState[] = [
  ...listVariants({ name: 'community', path: '/community' }, '/dynamics', [
    'loading',
    'empty',
    'error',
    'long',
  ]),
  {
    name: 'community-no-results',
    path: '/community',
    stubs: { '/dynamics': 'emptyPage' },
    steps: (page) => pressControl(page, 'checkbox', community.tabs.qa),
  },
  ...listVariants({ name: 'post-event', path: '/posts/{event}' }, '/dynamics/{id}', [
    'loading',
    'removed',
    'long',
  ]),
  { name: 'post-question', path: '/posts/{question}' },
  { name: 'post-form', path: '/', account: 'member', steps: openEventForm },
  {
    name: 'post-form-date',
    path: '/',
    account: 'member',
    steps: (page) => openEventForm(page, community.form.date),
  },
  {
    name: 'post-form-time',
    path: '/',
    account: 'member',
    steps: (page) => openEventForm(page, community.form.time),
  },
  {
    name: 'report',
    path: '/spots/{photoSpot}',
    account: 'member',
    steps: async (page) => {
      await pressButton(page, common.moreActions);
      await pressButton(page, community.report.action);
    },
  },
  ...listVariants(
    { name: 'moderation', path: '/moderation', account: 'moderator' },
    '/moderation/reports',
    ['loading', 'empty', 'error', 'signed-out', 'long'],
  ),
];
