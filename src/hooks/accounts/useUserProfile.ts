import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { userProfileQuery } from '@/api/users';

/** Refetches whenever its screen regains focus, since publishing changes the counts. */
export function useUserProfile(userId: string) {
  return useQuery({ ...userProfileQuery(userId), staleTime: 0, enabled: useIsFocused() });
}
