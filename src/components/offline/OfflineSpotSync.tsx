import { useAccount } from '@/hooks/accounts/useAccount';
import { useOfflineSpots } from '@/hooks/offline/useOfflineSpots';

function UserSpotSync({ userId }: { userId: string | undefined }) {
  useOfflineSpots(userId);
  return null;
}

export function OfflineSpotSync() {
  const userId = useAccount()?.id;
  return <UserSpotSync key={userId} userId={userId} />;
}
