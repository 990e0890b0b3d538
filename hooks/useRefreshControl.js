import { RefreshControl } from 'react-native';

import { colors } from '../theme';
import { useAction } from './useAction';

/** Returns the pull-to-refresh control for an async onRefresh, or undefined without one. */
export function useRefreshControl(onRefresh) {
  const [refresh, isRefreshing] = useAction(() => onRefresh());
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refresh}
        tintColor={colors.primary}
        colors={[colors.primary]}
      />
    )
  );
}
