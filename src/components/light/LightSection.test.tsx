import { fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { HOUR_MS } from '@/lib/solar/interval';
import { createAccount, signInAs } from '@dev/testing/factories/accounts';
import { createSpotDetail, createSpotListItem } from '@dev/testing/factories/spots';
import { createForecastHour, createWeather } from '@dev/testing/factories/weather';
import { createApiError, createPage, FakeApi } from '@dev/testing/FakeApi';
import { renderApp } from '@dev/testing/renderApp';

const LOCKED_NOTE = 'Shooting suggestions are for members';
const REINE = { lat: 67.93, lng: 13.09, timeZone: 'Europe/Oslo' };
const TOKYO = { lat: 35.68, lng: 139.77, timeZone: 'Asia/Tokyo' };

/** Moves the clock to `time`, from where it keeps running. */
function setClock(time: string): void {
  const offsetMs = Date.parse(time) - performance.now();
  jest.spyOn(Date, 'now').mockImplementation(() => Math.floor(offsetMs + performance.now()));
}

beforeEach(() => setClock('2027-06-21T17:32Z'));
afterEach(() => jest.mocked(Date.now).mockRestore());

function createApi() {
  const api = new FakeApi();
  api.on('get', '/spots/{spot_id}/weather', () => createWeather());
  return api;
}

async function openSpot(api: FakeApi, overrides: Partial<Schemas['SpotDetail']> = {}) {
  const spot = createSpotDetail(overrides);
  api.on('get', '/spots/{spot_id}', () => spot);
  const app = await renderApp({ api, route: { name: 'SpotDetail', params: { spotId: spot.id } } });
  await screen.findByText(/flat horizon/);
  return app;
}

it('shows the light while the weather is still loading', async () => {
  const api = new FakeApi();
  api.on('get', '/spots/{spot_id}/weather', () => new Promise(() => {}));

  await openSpot(api);

  expect(screen.getByText('20:27–21:50')).toBeOnTheScreen();
  expect(screen.getByText('Sunset 21:21')).toBeOnTheScreen();
  expect(screen.getByText('Golden hour in 1 h 55 min')).toBeOnTheScreen();
});

it('shows a non-member the credited weather and requests no forecast', async () => {
  signInAs();
  const api = createApi();
  const getForecast = api.on('get', '/spots/{spot_id}/forecast', jest.fn());

  await openSpot(api);

  expect(await screen.findByText('Partly cloudy')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: 'Weather by Open-Meteo.com' })).toBeOnTheScreen();
  expect(screen.getByText(LOCKED_NOTE)).toBeOnTheScreen();
  expect(getForecast).not.toHaveBeenCalled();
});

it('loads the weather on Retry after it was unavailable', async () => {
  const api = new FakeApi();
  const { user } = await openSpot(api);
  const retryButton = await screen.findByRole('button', { name: /Weather unavailable/ });
  api.on('get', '/spots/{spot_id}/weather', () => createWeather());

  await user.press(retryButton);

  expect(await screen.findByText('Partly cloudy')).toBeOnTheScreen();
});

it('shows the age of an outdated snapshot', async () => {
  // dayjs reads the clock with `new Date()`, which `setClock` does not move.
  setClock(new Date().toISOString());
  const fetchedAt = new Date(Date.now() - 3 * HOUR_MS).toISOString();
  const api = new FakeApi();
  api.on('get', '/spots/{spot_id}/weather', () => createWeather({ fetchedAt }));

  await openSpot(api);

  expect(await screen.findByText('Updated 3 hours ago')).toBeOnTheScreen();
});

it('shows a member the hours and each suggestion with its reason', async () => {
  signInAs(createAccount({ hasActiveMembership: true }));
  const api = createApi();
  const hours = [createForecastHour({ time: '2027-06-21T20:00Z', cloudPct: 50 })];
  api.on('get', '/spots/{spot_id}/forecast', () => ({ ...createWeather(), hours }));

  await openSpot(api);

  expect(await screen.findByText('Good chance of colourful sky')).toBeOnTheScreen();
  expect(screen.getByText(/^50% cloud around golden hour/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Mon 21:00, Golden hour, Partly cloudy/)).toBeOnTheScreen();
  expect(screen.queryByText(LOCKED_NOTE)).toBeNull();
});

it('locks the suggestions when the server says that the membership has expired', async () => {
  signInAs(createAccount({ hasActiveMembership: true }));
  const api = createApi();
  api.on('get', '/spots/{spot_id}/forecast', () => {
    throw createApiError(403, 'membership_required');
  });

  await openSpot(api);

  expect(await screen.findByText(LOCKED_NOTE)).toBeOnTheScreen();
});

it('moves the sun and the lighting with a screen reader', async () => {
  await openSpot(createApi(), { shootingDirection: 330 });
  expect(screen.getByText('Side-lit')).toBeOnTheScreen();

  fireEvent(screen.getByLabelText('Time of day'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  fireEvent(screen.getByLabelText('Time of day'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByText('19:32 · Daylight')).toBeOnTheScreen();
  expect(screen.getByText('Backlit')).toBeOnTheScreen();
});

it('shows the golden hours of a chosen date', async () => {
  setClock('2027-02-10T12:00Z');
  const { user } = await openSpot(createApi());

  await user.press(screen.getByRole('button', { name: /^Change the date/ }));
  await user.press(screen.getByRole('button', { name: 'Next month' }));
  await user.press(screen.getByRole('radio', { name: 'March 28, 2027' }));

  expect(screen.getByText('18:43–19:47')).toBeOnTheScreen();
});

it('shows low light instead of a golden hour during polar day', async () => {
  await openSpot(createApi(), REINE);

  expect(screen.getByText('No golden hour today')).toBeOnTheScreen();
  expect(screen.getByText('Low light 22:29–03:50')).toBeOnTheScreen();
});

it('adds the moon and the darkness to a nightscape', async () => {
  setClock('2027-06-21T06:00Z');

  await openSpot(createApi(), { type: 'nightscape', ...TOKYO });

  expect(screen.getByText('Waning gibbous')).toBeOnTheScreen();
  expect(screen.getByText(/^20:\d\d–02:\d\d · 5 h \d+ min$/)).toBeOnTheScreen();
});

it('shows the next golden hour on a card in the time of the spot', async () => {
  setClock('2027-01-10T03:00Z');
  const api = new FakeApi();
  api.on('get', '/spots', () => createPage([createSpotListItem(TOKYO)]));

  await renderApp({ api });

  expect(await screen.findByLabelText(/^Next golden hour: 16:07/)).toBeOnTheScreen();
});
