import { RefreshControl } from 'react-native';
import { useTheme } from '../../theme';

/** Returns the props that the scrolling bodies share; `onRefresh` enables pull-to-refresh. */
export function useScrollProps({ isRefreshing = false, onRefresh }) {
  const { colors } = useTheme();
  return {
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.card}
      />
    ),
  };
}
