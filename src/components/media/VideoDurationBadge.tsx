import { Badge } from '@/components/ui/Badge';

export function VideoDurationBadge({ durationSec }: { durationSec: number | null }) {
  if (durationSec === null) return null;
  const seconds = Math.round(durationSec);
  const label = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return <Badge variant="photo" label={label} />;
}
