import { useContext } from 'react';

import { FormattersContext } from '@/i18n/LocaleProvider';

export function useFormatters() {
  return useContext(FormattersContext);
}
