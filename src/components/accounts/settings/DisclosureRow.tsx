import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

/** A row that opens a page or a sheet. */
export function DisclosureRow(props: ComponentProps<typeof ListRow>) {
  return <ListRow trailing={<Icon icon={ChevronRight} size={18} color="textMuted" />} {...props} />;
}
