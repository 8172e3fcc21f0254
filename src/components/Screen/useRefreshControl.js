import { RefreshControl } from 'react-native';

import { styles } from './styles';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { COLORS, RADII } from '../../theme';

/** Returns the pull-to-refresh element for `resource`, or undefined without one. */
export function useRefreshControl(resource, { isOnNavy = false } = {}) {
  const { run, isPending } = useAsyncAction(async () => resource.refetch());
  return (
    resource && (
      <RefreshControl
        refreshing={isPending}
        onRefresh={run}
        colors={[COLORS.navy]}
        tintColor={isOnNavy ? COLORS.onNavy : COLORS.navy}
        style={isOnNavy && styles.refreshControlOnNavy}
        progressViewOffset={RADII.header}
      />
    )
  );
}
