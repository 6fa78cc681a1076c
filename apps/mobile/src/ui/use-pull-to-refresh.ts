import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { colors } from '../theme';

/** Pull to refresh. It spins only for the user's own pull, not for refetches in the background. */
export function usePullToRefresh(
  reload: (() => unknown) | undefined,
): RefreshControlProps | undefined {
  const [refreshing, setRefreshing] = useState(false);
  if (!reload) return undefined;
  return {
    refreshing,
    tintColor: colors.action,
    colors: [colors.action],
    onRefresh() {
      setRefreshing(true);
      void Promise.allSettled([reload()]).then(() => setRefreshing(false));
    },
  };
}
