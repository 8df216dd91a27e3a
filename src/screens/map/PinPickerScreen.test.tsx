import { pressButton } from '@dev/testing/interactions';
import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/RootStack';
import { usePinPickerStore } from '@/stores/pinPickerStore';
import { FakeApi } from '@dev/testing/FakeApi';
import { renderApp } from '@dev/testing/renderApp';

const MUNICH = {
  id: 2867714,
  name: 'Munich',
  region: 'Bavaria',
  countryCode: 'DE',
  lat: 48.13743,
  lng: 11.57549,
  match: { text: 'München', start: 0, end: 5 },
};
const MUNICH_POSITION = { lat: MUNICH.lat, lng: MUNICH.lng };

async function renderPicker(api = new FakeApi()) {
  const onConfirm = jest.fn();
  usePinPickerStore.setState({ onConfirm });
  const { user, services } = await renderApp({ api, route: { name: 'BrowseTypes' } });
  act(() => navigationRef.navigate('PinPicker'));
  const typeText = async (text: string) =>
    user.paste(await screen.findByPlaceholderText('Place or coordinates'), text);
  return { ...services, onConfirm, typeText };
}

describe('pin picker', () => {
  it('cannot be confirmed without a pin', async () => {
    await renderPicker();

    expect(await screen.findByRole('button', { name: 'Use this location' })).toBeDisabled();
  });

  it('names the region of a tapped position', async () => {
    const api = new FakeApi();
    api.on('get', '/geo/reverse', () => ({
      countryCode: 'DE',
      region: 'Bavaria',
      timeZone: 'Europe/Berlin',
    }));
    const { map } = await renderPicker(api);

    map.pressAt(MUNICH_POSITION);

    expect(await screen.findByText('Bavaria, Germany')).toBeVisible();
  });

  it('returns typed coordinates while the server is unreachable', async () => {
    const { typeText, onConfirm } = await renderPicker();

    await typeText('51.5, −0.12');
    await pressButton(/Use these coordinates/);
    await pressButton('Use this location');

    expect(onConfirm).toHaveBeenCalledWith({ lat: 51.5, lng: -0.12 });
  });

  it('explains coordinates that are out of range', async () => {
    const { typeText } = await renderPicker();

    await typeText('95, 10');

    expect(await screen.findByText(/Type latitude \(up to 90\)/)).toBeVisible();
  });

  it('returns the position of a chosen place', async () => {
    const api = new FakeApi();
    api.on('get', '/geo/search', () => ({ items: [MUNICH] }));
    const { typeText, onConfirm } = await renderPicker(api);

    await typeText('münch');
    await pressButton(/Bavaria/);
    await pressButton('Use this location');

    expect(onConfirm).toHaveBeenCalledWith(MUNICH_POSITION);
  });

  it('returns the position of the device', async () => {
    const { location, onConfirm } = await renderPicker();
    location.allowOnRequest(MUNICH_POSITION);

    await pressButton('Use my position');
    await screen.findByText('48.13743, 11.57549');
    await pressButton('Use this location');

    expect(onConfirm).toHaveBeenCalledWith(MUNICH_POSITION);
  });
});
