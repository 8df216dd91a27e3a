import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { SpotTranslationState } from '@/hooks/translation/useSpotTranslation';
import { normalizeLanguage } from '@/lib/translation/languageTags';
import { useTheme } from '@/theme/theme';

interface TranslationStatusProps {
  translation: SpotTranslationState;
  targetLanguage: string;
}

/** Every status has two lines and one action, so that the text below stays where it is. */
export function TranslationStatus({ translation, targetLanguage }: TranslationStatusProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatLanguage } = useFormatters();
  const { status, originalSpot, showOriginal } = translation;
  const source = formatLanguage(normalizeLanguage(originalSpot.sourceLang));
  const target = formatLanguage(targetLanguage);
  const openLanguageSheet = () => translation.setIsLanguageSheetOpen(true);
  const { title, caption, onPress, action } = {
    original: {
      title: t('translation.translateTo', { language: target }),
      caption: t('translation.writtenIn', { language: source }),
      onPress: () => translation.translateTo(targetLanguage),
      action: { label: t('translation.language'), onPress: openLanguageSheet },
    },
    translating: {
      title: t('translation.translating'),
      caption: t('translation.writtenIn', { language: source }),
      onPress: openLanguageSheet,
      action: { label: t('common.cancel'), onPress: showOriginal },
    },
    translated: {
      title: t('translation.translatedFrom', { language: source }),
      caption: t('translation.machineTranslation'),
      onPress: openLanguageSheet,
      action: { label: t('translation.showOriginal'), onPress: showOriginal },
    },
  }[status];
  return (
    <View className="flex-row items-center gap-1 rounded-input border border-border bg-surface pr-3.5">
      <Touchable
        aria-busy={status === 'translating'}
        accessibilityHint={status === 'original' ? undefined : t('translation.chooseLanguage')}
        className="min-h-14 grow basis-52 flex-row items-center gap-2.5 py-2 pl-3.5"
        onPress={onPress}
      >
        <View className="w-5 items-center">
          {status === 'translating' ? (
            <ActivityIndicator color={colors.accentText} aria-hidden />
          ) : (
            <Icon icon={Languages} color="accentText" />
          )}
        </View>
        <View className="flex-1">
          <Text
            aria-live="polite"
            variant="secondaryStrong"
            color={status === 'original' ? 'accentText' : 'text'}
          >
            {title}
          </Text>
          <View className="flex-row items-center gap-1">
            <Text variant="secondary" color="textMuted" className="shrink">
              {caption}
            </Text>
            {status === 'translated' && <Icon icon={ChevronDown} size={14} color="textMuted" />}
          </View>
        </View>
      </Touchable>
      <View className="shrink">
        <TextButton {...action} />
      </View>
    </View>
  );
}
