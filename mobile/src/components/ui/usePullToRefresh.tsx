import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '@/theme';

/** Spins only for a refresh that the person pulled, not for those that happen by themselves. */
export function usePullToRefresh(
  refresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.action}
      colors={[colors.action]}
      progressBackgroundColor={colors.card}
      onRefresh={() => {
        setIsRefreshing(true);
        void Promise.resolve(refresh()).finally(() => setIsRefreshing(false));
      }}
    />
  );
}
