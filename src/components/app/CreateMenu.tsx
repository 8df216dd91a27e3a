import { useNavigation } from '@react-navigation/native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Layers from 'lucide-react-native/icons/layers';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { requireAccount } from '@/hooks/accounts/requireAccount';

const FORMS = [
  { labelKey: 'spot', icon: MapPinPlus, routeName: 'SpotForm' },
  { labelKey: 'work', icon: ImagePlus, routeName: 'WorkForm' },
  { labelKey: 'collection', icon: Layers, routeName: 'CollectionForm' },
  { labelKey: 'dynamic', icon: Megaphone, routeName: 'DynamicForm' },
] as const;

export function CreateMenu({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openForm(routeName: (typeof FORMS)[number]['routeName']): void {
    onClose();
    requireAccount('create', () => navigation.navigate(routeName));
  }

  return (
    <Sheet title={t('common.create')} onClose={onClose}>
      <View className="flex-row flex-wrap gap-2.5 px-4 pt-1">
        {FORMS.map(({ labelKey, icon, routeName }) => (
          <Touchable
            key={labelKey}
            className="grow basis-2/5 gap-0.5 rounded-card bg-surfaceRaised p-3.5"
            onPress={() => openForm(routeName)}
          >
            <View className="mb-2.5 h-11 w-11 items-center justify-center rounded-full bg-accent">
              <Icon icon={icon} color="onAccent" />
            </View>
            <Text variant="button">{t(`common.createMenu.${labelKey}`)}</Text>
            <Text variant="secondary" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {t(`common.createMenu.${labelKey}Hint`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
