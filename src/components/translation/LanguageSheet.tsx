import CloudOff from 'lucide-react-native/icons/cloud-off';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { InlineError } from '@/components/layout/InlineError';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useTargetLanguages } from '@/hooks/translation/useTargetLanguages';

import { AutoTranslateSwitch } from './AutoTranslateSwitch';
import { LanguageGroup } from './LanguageGroup';

interface LanguageSheetProps {
  spot: Schemas['SpotDetail'];
  selectedLanguage: string | undefined;
  onSelect: (language: string) => void;
  onClose: () => void;
}

const skeleton = (
  <SkeletonGroup className="gap-8 py-4">
    <Skeleton className="h-4 w-1/3 rounded-full" />
    <Skeleton className="h-4 w-1/2 rounded-full" />
    <Skeleton className="h-4 w-2/5 rounded-full" />
  </SkeletonGroup>
);

export function LanguageSheet({ spot, selectedLanguage, onSelect, onClose }: LanguageSheetProps) {
  const { t, i18n } = useTranslation();
  const { formatLanguage } = useFormatters();
  const { query, storedLanguages, recentLanguages, otherLanguages } = useTargetLanguages(spot);
  const sortedLanguages = [...otherLanguages].sort((first, second) =>
    formatLanguage(first).localeCompare(formatLanguage(second), i18n.language),
  );
  const hasLanguages = recentLanguages.length + otherLanguages.length > 0;
  const groupProps = {
    storedLanguages,
    selectedLanguage,
    onSelect(language: string) {
      onClose();
      onSelect(language);
    },
  };
  return (
    <Sheet title={t('translation.sheetTitle')} onClose={onClose}>
      <View className="border-b border-border pb-2">
        <AutoTranslateSwitch />
      </View>
      <LanguageGroup title={t('translation.recent')} languages={recentLanguages} {...groupProps} />
      <LanguageGroup
        title={t('translation.available')}
        languages={sortedLanguages}
        {...groupProps}
      />
      <View className="px-4 pt-3">
        {query.isPending && skeleton}
        {query.isError && <InlineError error={query.error} onRetry={query.refetch} />}
        {query.isSuccess && !query.data.isProviderAvailable && (
          <Notice icon={CloudOff} iconColor="textMuted" text={t('translation.onlyCached')} />
        )}
        {query.isSuccess && query.data.isProviderAvailable && !hasLanguages && (
          <Notice
            icon={Languages}
            iconColor="textMuted"
            text={t('translation.noTargets', { language: formatLanguage(spot.sourceLang) })}
          />
        )}
      </View>
    </Sheet>
  );
}
