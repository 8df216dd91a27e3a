import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/theme/theme';

import { showFailureToast } from './showFailureToast';

/** Pull to refresh. The spinner shows for a pull only, not for a background refetch. */
export function useRefreshControl(refetch: () => Promise<{ error: unknown }>) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    const { error } = await refetch();
    setIsRefreshing(false);
    if (error) showFailureToast(error);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
