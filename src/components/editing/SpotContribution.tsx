import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AuthorRow } from '@/components/layout/AuthorRow';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useSpotEditingActions } from '@/hooks/editing/useSpotEditingActions';

/** Who added the spot, and how to improve it. */
export function SpotContribution({ spot }: { spot: Schemas['SpotDetail'] }) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const actions = useSpotEditingActions(spot).filter((action) => !action.isDestructive);
  return (
    <Card>
      <View className="border-b border-border px-4 py-3">
        <AuthorRow
          user={spot.author}
          caption={t('editing.addedAt', { age: formatAge(spot.createdAt) })}
        />
      </View>
      {actions.map((action) => (
        <ListRow key={action.label} {...action} />
      ))}
    </Card>
  );
}
