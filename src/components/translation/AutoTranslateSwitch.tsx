import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/accounts/settings/SwitchRow';
import { useSettingsStore } from '@/stores/settingsStore';

export function AutoTranslateSwitch() {
  const { t } = useTranslation();
  const translatesAutomatically = useSettingsStore((state) => state.translatesAutomatically);
  return (
    <SwitchRow
      label={t('accounts.settings.autoTranslate')}
      description={t('accounts.settings.autoTranslateHint')}
      icon={Languages}
      value={translatesAutomatically}
      onChange={(value) => useSettingsStore.setState({ translatesAutomatically: value })}
    />
  );
}
