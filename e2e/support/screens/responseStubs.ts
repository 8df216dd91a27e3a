import type { Page, Route } from '@playwright/test';

import { API_URL } from '../addresses';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const HANDLERS = {
  pending: () => undefined,
  emptyPage: (route) => route.fulfill({ json: { items: [], nextCursor: null } }),
  serverError: (route) => route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  notFound: (route) => route.fulfill({ status: 404, json: { code: 'not_found' } }),
} satisfies Record<string, (route: Route) => unknown>;

/** Keys are API paths in which `{id}` stands for any id. */
export type ResponseStubs = Record<string, keyof typeof HANDLERS>;

/** Names, titles and the biography are at their length limits. */
const LONG_VALUES: Record<string, unknown> = {
  name: 'Llanfairpwllgwyngyll railway station footbridge, looking west at the old signals',
  displayName: 'Maximiliana Wolfeschlegelstein',
  title: 'Every mountain railway worth a night in a frozen bivouac bag',
  bio: 'Narrow-gauge railways in winter, and harbours at night. '.repeat(4).slice(0, 200),
  region: 'Provence-Alpes-Côte d’Azur et Principauté',
  camera: 'Hasselblad X2D 100C Earth Explorer Limited Edition',
  lens: 'AF-S NIKKOR 180-400mm f/4E TC1.4 FL ED VR',
  likeCount: 123_456,
  saveCount: 123_456,
  commentCount: 12_345,
};

export async function stubResponses(page: Page, stubs: ResponseStubs): Promise<void> {
  for (const [apiPath, stubName] of Object.entries(stubs)) {
    await page.route(
      (url) => url.origin === API_URL && url.pathname.replace(UUID_PATTERN, '{id}') === apiPath,
      HANDLERS[stubName],
    );
  }
}

export async function lengthenResponses(page: Page): Promise<void> {
  await page.route(
    (url) => url.origin === API_URL && !/^\/(media|socket\.io)\//.test(url.pathname),
    async (route) => {
      if (route.request().method() !== 'GET') return route.fallback();
      const response = await route.fetch();
      const json = JSON.parse(await response.text(), (key, value) => LONG_VALUES[key] ?? value);
      await route.fulfill({ response, json });
    },
  );
}
