import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { EmptyState } from '../EmptyState/EmptyState';
import { Skeleton } from '../Skeleton/Skeleton';

/** Renders `children(data)` once `resource` has data; until then a skeleton, or the error with Retry. */
export function ResourceView({ resource, skeletonCardCount, children }) {
  const { t, describeError } = useLocale();
  const isOnline = useIsOnline();

  if (resource.data !== undefined) return children(resource.data);
  if (resource.isLoading || !resource.error) return <Skeleton cardCount={skeletonCardCount} />;
  const isOffline = !isOnline && resource.error.code !== 'storageReadFailed';
  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'alert-circle-outline'}
      tone="warning"
      title={t(isOffline ? 'common.offlineTitle' : 'common.loadFailed')}
      message={isOffline ? t('common.offlineMessage') : describeError(resource.error)}
      action={{ label: t('common.retry'), variant: 'secondary', onPress: resource.refetch }}
    />
  );
}
