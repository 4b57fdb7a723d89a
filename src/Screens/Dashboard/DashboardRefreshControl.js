import { RefreshControl } from 'react-native';
import { useRefreshAll } from '../../Hooks/useRefreshAll';
import { useTheme } from '../../Hooks/useTheme';

/**
 * Holds the pull's state, so that a pull does not re-render the screen. On
 * Android, ScrollView adds its style and children to `controlProps`.
 */
function DashboardRefreshControl(controlProps) {
  const { colors } = useTheme();
  const { isRefreshing, refreshAll } = useRefreshAll();
  return (
    <RefreshControl
      {...controlProps}
      refreshing={isRefreshing}
      onRefresh={refreshAll}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}

export default DashboardRefreshControl;
