import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { revokeToken } from '@/api/accounts';
import { deleteUnreferencedDraftFiles } from '@/hooks/media/draftFiles';
import { useServices } from '@/services/services';
import { useAccountStore } from '@/stores/accountStore';
import { useDraftStore } from '@/stores/draftStore';
import { clearOutbox } from '@/stores/outboxStore';
import { clearRecentSearches } from '@/stores/recentSearchStore';

export function useSignOut() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { media } = useServices();

  /** Removes the session and the user's private data from this device. */
  function clearSession(): void {
    const { account } = useAccountStore.getState();
    if (!account) return;
    navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true });
    useAccountStore.setState({ token: null, account: null });
    useDraftStore.setState(({ draftsByUser }) => ({
      draftsByUser: { ...draftsByUser, [account.id]: undefined },
    }));
    clearOutbox(account.id);
    clearRecentSearches();
    void queryClient.resetQueries();
    void deleteUnreferencedDraftFiles(media, 0);
    // The cache holds the images of private messages.
    void Image.clearDiskCache();
  }

  function signOut(): void {
    const { token } = useAccountStore.getState();
    clearSession();
    // Offline, the request fails and the token, which no device holds any more, expires by itself.
    if (token) revokeToken(token).catch(() => undefined);
  }

  return { signOut, clearSession };
}
