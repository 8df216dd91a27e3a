import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { SettingsPage } from '@/components/accounts/settings/SettingsPage';
import { SettingsSection } from '@/components/accounts/settings/SettingsSection';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

const CREDITS = [
  {
    subjectKey: 'placeNames',
    name: 'GeoNames',
    licence: 'CC BY 4.0',
    url: 'https://www.geonames.org',
  },
  {
    subjectKey: 'weather',
    name: 'Open-Meteo',
    licence: 'CC BY 4.0',
    url: 'https://open-meteo.com',
  },
  {
    subjectKey: 'timeZones',
    name: '© OpenStreetMap contributors',
    licence: 'ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    subjectKey: 'sunPositions',
    name: 'Astronomy Engine',
    licence: 'MIT',
    url: 'https://github.com/cosinekitty/astronomy',
  },
  { subjectKey: 'typeface', name: 'Inter', licence: 'OFL 1.1', url: 'https://rsms.me/inter' },
  { subjectKey: 'icons', name: 'Lucide', licence: 'ISC', url: 'https://lucide.dev' },
] as const;

export function CreditsScreen() {
  const { t } = useTranslation();
  return (
    <SettingsPage title={t('accounts.settings.credits')}>
      <Text color="textMuted" className="mt-2">
        {t('accounts.credits.intro')}
      </Text>
      <SettingsSection>
        {CREDITS.map(({ subjectKey, name, licence, url }) => (
          <ListRow
            key={name}
            role="link"
            label={name}
            description={`${t(`accounts.credits.${subjectKey}`)} · ${licence}`}
            trailing={<Icon icon={ExternalLink} size={18} color="textMuted" />}
            onPress={() => Linking.openURL(url)}
          />
        ))}
      </SettingsSection>
    </SettingsPage>
  );
}
