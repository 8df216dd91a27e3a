import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { SpotTypeDisc } from '@/components/spots/SpotTypeDisc';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

export function TypeResults({ title, types }: { title: string; types: Schemas['SpotType'][] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (types.length === 0) return null;
  return (
    <>
      <SectionHeader variant="label" title={title} />
      {types.map((type) => (
        <Touchable
          key={type}
          role="link"
          className="flex-row items-center gap-3 py-1.5"
          onPress={() => navigation.navigate('SpotType', { type })}
        >
          <SpotTypeDisc type={type} size={44} />
          <View className="flex-1">
            <Text variant="bodyStrong">{t(`spots.types.${type}`)}</Text>
            <Text variant="secondary" color="textMuted" numberOfLines={1}>
              {t(`spots.typeDescriptions.${type}`)}
            </Text>
          </View>
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </Touchable>
      ))}
    </>
  );
}
