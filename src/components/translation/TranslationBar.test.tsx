import { pressButton } from '@dev/testing/interactions';
import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { spotKeys } from '@/api/spots';
import type { Schemas } from '@/api/types';
import { pickSpotTexts } from '@/lib/translation/spotTexts';
import { useSettingsStore } from '@/stores/settingsStore';
import { rememberLanguage, storeTranslation, useTranslationStore } from '@/stores/translationStore';
import { createSpotDetail } from '@dev/testing/factories/spots';
import { createApiError, createNetworkError, FakeApi } from '@dev/testing/FakeApi';
import { renderApp, setDeviceOnline } from '@dev/testing/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const japaneseSpot = createSpotDetail({ name: '千本鳥居', tips: '朝が良い', sourceLang: 'ja' });

function createTranslation(spot: Schemas['SpotDetail'], lang: string): Schemas['SpotTranslation'] {
  const texts = pickSpotTexts(spot, (text) => text && `${lang}: ${text}`);
  return { ...texts, lang, sourceLang: spot.sourceLang, revision: spot.revision };
}

async function openSpot(spot = japaneseSpot) {
  const api = new FakeApi();
  const server = { spot };
  api.on('get', '/spots/{spot_id}', () => server.spot);
  const listTargets = api.on('get', '/spots/{spot_id}/translation-targets', () => ({
    languages: ['ar', 'de', 'en', 'zh'],
    isProviderAvailable: true,
  }));
  const translate = api.on('post', '/spots/{spot_id}/translate', ({ body }) =>
    createTranslation(server.spot, body.lang),
  );
  const app = await renderApp({ api, route: { name: 'SpotDetail', params: { spotId: spot.id } } });
  await screen.findByRole('button', { name: 'Share' });
  return { ...app, server, listTargets, translate };
}

it('translates in place, labels the result, and returns to the original', async () => {
  await openSpot();

  await pressButton(/Translate to English/);

  expect(await screen.findByRole('heading', { name: 'en: 千本鳥居' })).toBeOnTheScreen();
  expect(screen.getByText('en: 朝が良い')).toBeOnTheScreen();
  expect(screen.getByText('Translated from Japanese')).toBeOnTheScreen();
  expect(screen.getByText('Machine translation')).toBeOnTheScreen();

  await pressButton('Show original');

  expect(screen.getByText('朝が良い')).toBeOnTheScreen();
});

it('shows progress over the original, and can be cancelled', async () => {
  const { translate } = await openSpot();
  translate.mockReturnValue(new Promise(() => {}));

  await pressButton(/Translate to English/);

  expect(screen.getByText('Translating…')).toBeOnTheScreen();
  expect(screen.getByText('朝が良い')).toBeOnTheScreen();

  await pressButton('Cancel');

  expect(screen.getByText('Translate to English')).toBeOnTheScreen();
});

it('offers nothing for a spot in the reader’s language, even when automatic', async () => {
  useSettingsStore.setState({ translatesAutomatically: true });

  const { translate } = await openSpot(createSpotDetail({ sourceLang: 'en-GB' }));

  expect(screen.queryByText(/Translat/)).not.toBeOnTheScreen();
  expect(translate).not.toHaveBeenCalled();
});

it('translates a foreign spot automatically into the remembered language', async () => {
  useSettingsStore.setState({ translatesAutomatically: true });
  rememberLanguage('de');

  await openSpot();

  expect(await screen.findByText('de: 朝が良い')).toBeOnTheScreen();
});

it.each([
  ['a lost connection', createNetworkError(), false, /Connect to translate/],
  [
    'a refused language',
    createApiError(422, 'unsupported_language'),
    true,
    /language isn’t available/,
  ],
  ['a provider failure', createApiError(503, 'translation_failed'), true, /service is unavailable/],
])('keeps the original and says why after %s', async (_, error, isOnline, expectedToast) => {
  const { translate } = await openSpot();
  translate.mockRejectedValue(error);
  setDeviceOnline(isOnline);

  await pressButton(/Translate to English/);

  expect(await screen.findByText(expectedToast)).toBeOnTheScreen();
  expect(screen.getByText('朝が良い')).toBeOnTheScreen();
  expect(screen.getByText('Translate to English')).toBeOnTheScreen();
});

it('opens a translation that was read once without a request', async () => {
  const firstVisit = await openSpot();
  await pressButton(/Translate to English/);
  await screen.findByText('en: 朝が良い');
  firstVisit.unmount();
  const { translate } = await openSpot();
  setDeviceOnline(false);

  await pressButton(/Translate to English/);

  expect(screen.getByText('en: 朝が良い')).toBeOnTheScreen();
  expect(translate).not.toHaveBeenCalled();
});

it('translates again when the spot is edited while its translation is shown', async () => {
  const { server, queryClient } = await openSpot();
  await pressButton(/Translate to English/);
  await screen.findByText('en: 朝が良い');

  server.spot = { ...japaneseSpot, tips: '夜が良い', revision: 1 };
  await act(() => queryClient.invalidateQueries({ queryKey: spotKeys.detail(japaneseSpot.id) }));

  expect(await screen.findByText('en: 夜が良い')).toBeOnTheScreen();
});

it('reloads the spot when the translation is of a newer revision', async () => {
  const { server } = await openSpot();
  server.spot = { ...japaneseSpot, tips: '夜が良い', revision: 1 };

  await pressButton(/Translate to English/);
  await pressButton('Show original');

  expect(screen.getByText('夜が良い')).toBeOnTheScreen();
});

it('lists languages in their own script, recent ones first', async () => {
  rememberLanguage('fr');
  rememberLanguage('zh');
  await openSpot();

  await pressButton('Language');

  const options = await screen.findAllByRole('radio');
  const expectedNames = [/^简体中文/, /العربية/, /^English/, /^Deutsch/];
  expect(options).toHaveLength(expectedNames.length);
  expectedNames.forEach((name, index) => expect(options[index]).toHaveTextContent(name));
});

it('remembers a right-to-left choice and aligns its text to the right', async () => {
  const { user } = await openSpot();
  await pressButton('Language');

  await user.press(await screen.findByRole('radio', { name: /العربية/ }));

  expect(await screen.findByText(/ar: 朝が良い/)).toHaveStyle({
    textAlign: 'right',
    writingDirection: 'rtl',
  });
  expect(useTranslationStore.getState().recentLanguages).toEqual(['ar']);
});

it('lists the stored languages when the server is unreachable', async () => {
  storeTranslation(japaneseSpot, 'de', createTranslation(japaneseSpot, 'de'));
  const { listTargets } = await openSpot();
  listTargets.mockRejectedValue(createNetworkError());

  await pressButton('Language');

  expect(await screen.findByRole('radio')).toHaveTextContent(/Deutsch.*Works offline/);
});

it('copies the original name of a translated spot', async () => {
  await openSpot();
  await pressButton(/Translate to English/);

  await pressButton(/^千本鳥居 · /);
  await pressButton('Copy name');

  expect(setStringAsync).toHaveBeenCalledWith('千本鳥居');
  expect(await screen.findByRole('button', { name: 'Copied' })).toBeOnTheScreen();
});

it('translates a spot in the reader’s own language from the menu', async () => {
  const { user } = await openSpot(createSpotDetail({ sourceLang: 'en' }));
  await pressButton('More actions');
  await pressButton('Translate');

  await user.press(await screen.findByRole('radio', { name: /Deutsch/ }));

  expect(await screen.findByRole('heading', { name: 'de: Tower Bridge' })).toBeOnTheScreen();
});
