import { messages } from '../../../../src/i18n/locales/en';
import { listVariants, type ScreenState } from '../ScreenState';
import { pressControl } from '../steps';

export const messageStates: ScreenState[] = [
  ...listVariants({ name: 'inbox', path: '/inbox', account: 'member' }, '/threads', [
    'loading',
    'empty',
    'error',
    'signed-out',
    'long',
  ]),
  ...listVariants(
    {
      name: 'notifications',
      path: '/inbox',
      account: 'member',
      steps: (page) => pressControl(page, 'tab', messages.notifications),
    },
    '/notifications',
    ['empty', 'long'],
  ),
  ...listVariants(
    { name: 'chat', path: '/threads/{thread}', account: 'member' },
    '/threads/{id}/messages',
    ['loading', 'empty', 'error', 'offline', 'long'],
  ),
];
