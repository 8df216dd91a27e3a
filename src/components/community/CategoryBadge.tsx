import { useTranslation } from 'react-i18next';

import type { DynamicCategory } from '@/api/dynamics';
import { Badge } from '@/components/ui/Badge';
import { dynamicCategoryStyles } from '@/theme/dynamicCategories';

export function CategoryBadge({ category }: { category: DynamicCategory }) {
  const { t } = useTranslation();
  return (
    <Badge label={t(`community.categories.${category}`)} {...dynamicCategoryStyles[category]} />
  );
}
