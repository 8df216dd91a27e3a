import { buildDirectionsUrl } from './directions';

const destination = { name: 'Quay (east) & pier', lat: 51.5, lng: -0.12 };

it('opens Apple Maps on iOS', () => {
  expect(buildDirectionsUrl(destination, 'ios')).toBe(
    'https://maps.apple.com/?daddr=51.500000,-0.120000',
  );
});

it('keeps the name inside the label of an Android geo URI', () => {
  expect(buildDirectionsUrl(destination, 'android')).toBe(
    'geo:51.500000,-0.120000?q=51.500000,-0.120000(Quay%20east%20%26%20pier)',
  );
});
