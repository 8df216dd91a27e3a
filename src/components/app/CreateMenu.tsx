import { useNavigation } from '@react-navigation/native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Layers from 'lucide-react-native/icons/layers';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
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
  const actions = FORMS.map(({ labelKey, icon, routeName }) => ({
    label: t(`common.createMenu.${labelKey}`),
    description: t(`common.createMenu.${labelKey}Hint`),
    icon,
    onPress: () => requireAccount('create', () => navigation.navigate(routeName)),
  }));
  return <ActionSheet title={t('common.create')} actions={actions} onClose={onClose} />;
}
