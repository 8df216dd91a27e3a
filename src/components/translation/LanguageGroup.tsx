import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useFormatters } from '@/hooks/common/useFormatters';
import { findNativeLanguageName } from '@/lib/translation/languageNames';
import { isRightToLeft, LEFT_TO_RIGHT_MARK } from '@/lib/translation/writingDirection';

interface LanguageGroupProps {
  title: string;
  languages: string[];
  storedLanguages: string[];
  selectedLanguage: string | undefined;
  onSelect: (language: string) => void;
}

export function LanguageGroup({
  title,
  languages,
  storedLanguages,
  selectedLanguage,
  onSelect,
}: LanguageGroupProps) {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  if (languages.length === 0) return null;
  return (
    <View>
      <View className="px-4">
        <SectionHeader title={title} variant="label" />
      </View>
      {languages.map((language) => {
        const localName = formatLanguage(language);
        const nativeName = findNativeLanguageName(language) ?? localName;
        const isSelected = language === selectedLanguage;
        return (
          <ListRow
            key={language}
            role="radio"
            aria-checked={isSelected}
            label={isRightToLeft(language) ? LEFT_TO_RIGHT_MARK + nativeName : nativeName}
            description={
              localName.toLowerCase() === nativeName.toLowerCase() ? undefined : localName
            }
            value={
              storedLanguages.includes(language) ? t('translation.availableOffline') : undefined
            }
            trailing={isSelected && <Icon icon={Check} color="accentText" />}
            onPress={() => onSelect(language)}
          />
        );
      })}
    </View>
  );
}
