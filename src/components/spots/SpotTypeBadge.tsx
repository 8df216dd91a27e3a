import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { spotTypeIcons } from '@/theme/spotTypeIcons';
import { spotTypeColors } from '@/theme/tokens';

export function SpotTypeBadge({ type }: { type: Schemas['SpotType'] }) {
  const { t } = useTranslation();
  return (
    <Badge
      variant="photo"
      icon={spotTypeIcons[type]}
      iconTint={spotTypeColors[type]}
      label={t(`spots.types.${type}`)}
    />
  );
}
