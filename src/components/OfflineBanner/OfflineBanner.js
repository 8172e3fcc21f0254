import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { Banner } from '../Banner/Banner';

/** Gives the as-of time of the data of `resource` while the phone is offline or the last refresh failed. */
export function OfflineBanner({ resource, style }) {
  const { t, formatDate } = useLocale();
  const isOnline = useIsOnline();
  if (!resource?.asOf || (isOnline && !resource.error)) return null;

  const time = formatDate(resource.asOf, 'dateTime');
  if (!isOnline)
    return (
      <Banner tone="warning" icon="wifi-off" message={t('common.offlineAsOf', { time })} style={style} />
    );
  return (
    <Banner
      tone="warning"
      message={t('common.refreshFailedAsOf', { time })}
      action={{ label: t('common.retry'), onPress: resource.refetch }}
      style={style}
    />
  );
}
