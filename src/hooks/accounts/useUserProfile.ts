import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { createUserProfileQuery } from '@/api/users';

/** Refetches whenever its screen regains focus, since publishing changes the counts. */
export function useUserProfile(userId: string) {
  return useQuery({ ...createUserProfileQuery(userId), staleTime: 0, enabled: useIsFocused() });
}
