import type { Page } from '@playwright/test';

import { common, discover, spots } from '../../../../src/i18n/locales/en';
import { listVariants, type ScreenState } from '../ScreenState';
import { fillSearchField, pressButton, pressControl } from '../steps';

const NO_MATCH_QUERY = 'qqzx';

async function searchFor(page: Page, query: string): Promise<void> {
  await pressButton(page, discover.search.placeholder);
  await fillSearchField(page, query);
}

function listSegmentStates(segment: 'works' | 'collections'): ScreenState[] {
  const name = `discover-${segment}`;
  const steps = (page: Page) => pressControl(page, 'tab', discover.segments[segment]);
  return [
    ...listVariants({ name, path: '/', steps }, `/${segment}`, [
      'loading',
      'empty',
      'error',
      'long',
    ]),
    {
      name: `${name}-no-results`,
      path: '/',
      steps: async (page) => {
        await steps(page);
        await fillSearchField(page, NO_MATCH_QUERY);
      },
    },
  ];
}

export const discoverStates: ScreenState[] = [
  ...listVariants({ name: 'discover', path: '/' }, '/spots', [
    'loading',
    'empty',
    'error',
    'offline',
    'long',
  ]),
  {
    name: 'discover-no-photo',
    path: '/',
    steps: (page) => pressControl(page, 'checkbox', spots.types.railway),
  },
  {
    name: 'discover-no-results',
    path: '/',
    stubs: { '/spots': 'emptyPage' },
    steps: (page) => pressControl(page, 'checkbox', spots.types.urban),
  },
  { name: 'discover-filter', path: '/', steps: (page) => pressButton(page, discover.filter.title) },
  { name: 'discover-sort', path: '/', steps: (page) => pressButton(page, discover.sort.title) },
  { name: 'create-menu', path: '/', steps: (page) => pressButton(page, common.create) },
  ...listSegmentStates('works'),
  ...listSegmentStates('collections'),
  {
    name: 'search-empty',
    path: '/',
    steps: (page) => pressButton(page, discover.search.placeholder),
  },
  ...listVariants({ name: 'search', path: '/', steps: (page) => searchFor(page, 'sy') }, '/spots', [
    'loading',
    'error',
    'long',
  ]),
  { name: 'search-no-results', path: '/', steps: (page) => searchFor(page, NO_MATCH_QUERY) },
  ...listVariants({ name: 'types', path: '/types' }, '/spot-types', ['loading', 'error']),
  ...listVariants(
    {
      name: 'type',
      path: '/types',
      steps: (page) => pressControl(page, 'link', new RegExp(`^${spots.types.nature} \\d`)),
    },
    '/spots',
    ['loading', 'empty'],
  ),
];
