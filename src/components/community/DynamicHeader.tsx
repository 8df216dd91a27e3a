import { useTranslation } from 'react-i18next';

import type { Dynamic } from '@/api/dynamics';
import { AuthorRow } from '@/components/layout/AuthorRow';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { MenuButton } from '@/components/ui/MenuButton';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useDynamicMenuActions } from '@/hooks/community/useDynamicMenuActions';

export function DynamicHeader({ dynamic }: { dynamic: Dynamic }) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const menuActions = useDynamicMenuActions(dynamic);
  return (
    <ScreenHeader
      title={<AuthorRow user={dynamic.author} caption={formatAge(dynamic.createdAt)} />}
    >
      <MenuButton title={t('community.post')} actions={menuActions} />
    </ScreenHeader>
  );
}
