import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSelectSort } from '@/hooks/spots/useSelectSort';
import { useSortStore } from '@/stores/sortStore';

const SORTS = [
  { value: 'newest', icon: Clock },
  { value: 'saveCount', icon: Bookmark },
  { value: 'nearest', icon: LocateFixed },
] as const;

export function SortButton() {
  const { t } = useTranslation();
  const order = useSortStore((state) => state.order);
  const selectSort = useSelectSort();
  const [isOpen, setIsOpen] = useState(false);
  const label =
    order.sort === 'nearest' && order.originName
      ? t('discover.sort.near', { name: order.originName })
      : t(`discover.sort.${order.sort}`);
  return (
    <>
      <Touchable
        aria-label={`${t('discover.sort.title')}: ${label}`}
        className="min-h-11 shrink flex-row items-center gap-1"
        onPress={() => setIsOpen(true)}
      >
        <Text variant="secondaryStrong" numberOfLines={1} className="shrink">
          {label}
        </Text>
        <Icon icon={ChevronDown} size={15} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('discover.sort.title')}
          options={SORTS.map((sort) => ({ ...sort, label: t(`discover.sort.${sort.value}`) }))}
          value={order.sort}
          onSelect={selectSort}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
