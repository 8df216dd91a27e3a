import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CreateMenu } from '@/components/app/CreateMenu';
import { StateMessage } from '@/components/ui/StateMessage';
import { resetFilter } from '@/stores/filterStore';

interface NoResultsProps {
  /** Shown when there is neither a query nor a filter. */
  empty?: { icon: LucideIcon; title: string; message: string };
  query?: string;
  filterDescription?: string;
  onClearQuery?: () => void;
}

/** Says why a list is empty, and offers to widen it or to create something. */
export function NoResults({ empty, query, filterDescription, onClearQuery }: NoResultsProps) {
  const { t } = useTranslation();
  const [isCreateMenuOpen, setIsCreateMenuOpen] = useState(false);
  const createAction = {
    label: t('common.create'),
    icon: Plus,
    onPress: () => setIsCreateMenuOpen(true),
  };
  const clearAction = filterDescription
    ? { label: t('common.clearFilter'), onPress: resetFilter }
    : onClearQuery && { label: t('common.clearSearch'), onPress: onClearQuery };
  return (
    <>
      {empty && !query && !filterDescription ? (
        <StateMessage {...empty} action={createAction} />
      ) : (
        <StateMessage
          icon={SearchX}
          title={query ? t('common.noResultsFor', { query }) : t('discover.noMatches')}
          message={
            filterDescription
              ? t('discover.filteredBy', { filterDescription })
              : t('discover.search.prefixHint')
          }
          action={clearAction}
          secondaryAction={createAction}
        />
      )}
      {isCreateMenuOpen && <CreateMenu onClose={() => setIsCreateMenuOpen(false)} />}
    </>
  );
}
