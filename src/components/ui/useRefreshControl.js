import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

/** Returns a pull-to-refresh control that spins until `onRefresh()` settles, if there is one. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  function handleRefresh() {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.secondaryText}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
