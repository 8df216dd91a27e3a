import { useNavigation } from '@react-navigation/native';

import { requireAccount } from '@/hooks/accounts/requireAccount';

/** Returns a function that opens the work form, linked to `spotId`. */
export function useOpenWorkForm(spotId: string): () => void {
  const navigation = useNavigation();
  return () => requireAccount('create', () => navigation.navigate('WorkForm', { spotId }));
}
