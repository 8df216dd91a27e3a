import type { Page } from '@playwright/test';

import { light } from '../../../../src/i18n/locales/en';
import { listVariants, type ScreenState } from '../ScreenState';
import { pressButton, scrollToText } from '../steps';

const SPOT_PATH = '/spots/{artworkSpot}';

async function scrollToLightCard(page: Page): Promise<void> {
  await scrollToText(page, new RegExp(`^${light.evening}$`));
}

export const lightStates: ScreenState[] = [
  ...listVariants(
    { name: 'light', path: SPOT_PATH, steps: scrollToLightCard },
    '/spots/{id}/weather',
    ['loading', 'error'],
  ),
  {
    name: 'light-forecast',
    path: SPOT_PATH,
    account: 'member',
    steps: (page) => scrollToText(page, light.forecast.title),
  },
  {
    name: 'light-calendar',
    path: SPOT_PATH,
    steps: (page) => pressButton(page, /^Change the date/),
  },
  {
    name: 'light-polar',
    path: '/spots/{polarSpot}',
    steps: (page) => scrollToText(page, light.flatHorizon),
  },
];
