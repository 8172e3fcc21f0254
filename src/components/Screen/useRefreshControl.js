import { RefreshControl } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { COLORS, RADII } from '../../theme';

/** Returns the pull-to-refresh element for `resource`, or undefined without one. */
export function useRefreshControl(resource) {
  const { run, isPending } = useAsyncAction(async () => resource.refetch());
  return (
    resource && (
      <RefreshControl
        refreshing={isPending}
        onRefresh={run}
        colors={[COLORS.navy]}
        tintColor={COLORS.navy}
        progressViewOffset={RADII.header}
      />
    )
  );
}
