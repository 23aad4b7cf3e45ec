import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { getRefetchError } from '../api/errors';
import { useTheme } from './theme';
import { useErrorToast } from './useErrorToast';

/** Returns a list's `refreshControl`. It spins after a pull, and not for background refetches. */
export function useRefreshControl(refetch: () => unknown): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const showError = useErrorToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    try {
      const error = getRefetchError(await refetch());
      if (error !== undefined) showError(error);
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
