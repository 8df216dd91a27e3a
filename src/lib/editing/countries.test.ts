import '@/i18n/polyfills';

import { listCountries } from './countries';

it('lists the 249 ISO countries and Kosovo', () => {
  expect(listCountries('en')).toHaveLength(250);
});
