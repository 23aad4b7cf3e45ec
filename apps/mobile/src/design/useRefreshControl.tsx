import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from './theme';

/** Returns a list's `refreshControl`. It spins after a pull, and not for background refetches. */
export function useRefreshControl(refetch: () => unknown): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    try {
      await refetch();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refreshList()}
      colors={[colors.primary]}
      tintColor={colors.textSecondary}
      progressBackgroundColor={colors.surface}
    />
  );
}
