import { RefreshControl } from 'react-native';

import { useCommand } from '../../hooks/useCommand';
import { colors } from '../../theme';

/** Returns the `refreshControl` of a scroll view, or undefined without `onRefresh`. */
export function useRefreshControl(onRefresh) {
  const [handleRefresh, isRefreshing] = useCommand(onRefresh);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
}
