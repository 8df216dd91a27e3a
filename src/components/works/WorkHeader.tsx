import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { AuthorRow } from '@/components/layout/AuthorRow';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { MenuButton } from '@/components/ui/MenuButton';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useWorkMenuActions } from '@/hooks/works/useWorkMenuActions';

export function WorkHeader({ work }: { work: Schemas['WorkSummary'] }) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const menuActions = useWorkMenuActions(work);
  return (
    <ScreenHeader title={<AuthorRow user={work.author} caption={formatAge(work.createdAt)} />}>
      <MenuButton title={t('works.title')} actions={menuActions} />
    </ScreenHeader>
  );
}
