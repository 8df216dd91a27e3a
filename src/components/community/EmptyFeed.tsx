import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import type { DynamicCategory } from '@/api/dynamics';
import { StateMessage } from '@/components/ui/StateMessage';
import { requireAccount } from '@/hooks/accounts/requireAccount';
import { dynamicCategoryStyles } from '@/theme/dynamicCategories';

interface EmptyFeedProps {
  category: DynamicCategory | undefined;
  onClearCategory: () => void;
}

export function EmptyFeed({ category, onClearCategory }: EmptyFeedProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openForm = () => navigation.navigate('DynamicForm', { category });
  return (
    <StateMessage
      icon={category ? dynamicCategoryStyles[category].icon : Users}
      title={
        category
          ? t('community.empty.categoryTitle', { category: t(`community.tabs.${category}`) })
          : t('community.empty.title')
      }
      message={t('community.empty.hint')}
      action={{
        label: t('community.empty.write'),
        icon: Plus,
        onPress: () => requireAccount('create', openForm),
      }}
      secondaryAction={
        category && { label: t('community.empty.showAll'), onPress: onClearCategory }
      }
    />
  );
}
