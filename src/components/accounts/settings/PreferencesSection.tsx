import Globe from 'lucide-react-native/icons/globe';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { AutoTranslateSwitch } from '@/components/translation/AutoTranslateSwitch';
import { useSelectLanguage } from '@/hooks/accounts/useSelectLanguage';
import { UI_LANGUAGE_NAMES, type UiLanguage } from '@/i18n/languages';
import { useSettingsStore } from '@/stores/settingsStore';

import { OptionRow } from './OptionRow';
import { SettingsSection } from './SettingsSection';

const LANGUAGE_OPTIONS = Object.entries(UI_LANGUAGE_NAMES).map(([value, label]) => ({
  value: value as UiLanguage,
  label,
}));

export function PreferencesSection() {
  const { t } = useTranslation();
  const { language, theme } = useSettingsStore();
  const selectLanguage = useSelectLanguage();
  const deviceLabel = t('accounts.settings.followDevice');

  return (
    <SettingsSection title={t('accounts.settings.preferences')}>
      <OptionRow
        label={t('accounts.settings.language')}
        icon={Globe}
        options={[{ value: null, label: deviceLabel }, ...LANGUAGE_OPTIONS]}
        value={language}
        onSelect={selectLanguage}
      />
      <OptionRow
        label={t('accounts.settings.theme')}
        icon={SunMoon}
        options={[
          { value: 'system', label: deviceLabel },
          { value: 'light', label: t('accounts.settings.light') },
          { value: 'dark', label: t('accounts.settings.dark') },
        ]}
        value={theme}
        onSelect={(value) => useSettingsStore.setState({ theme: value })}
      />
      <AutoTranslateSwitch />
    </SettingsSection>
  );
}
