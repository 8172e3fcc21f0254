import { MAX_ACTIVE_ALERT_COUNT } from '@banyan/domain/priceAlerts';
import { useTranslation } from 'react-i18next';

import { AlertCard } from './AlertCard';
import { useEnableNotificationsAction } from './useEnableNotificationsAction';
import { AppText, Banner, Button, EmptyState, ResourceView, Screen } from '../../components';
import { useFunds } from '../../hooks/useFunds';
import { useIsOnline } from '../../hooks/useIsOnline';
import { combineResources, useResource } from '../../hooks/useResource';
import { getAlerts } from '../../services/alertService';

function AlertList({ alerts, funds }) {
  const { t } = useTranslation();
  const enableAction = useEnableNotificationsAction();
  const activeCount = alerts.filter((alert) => alert.active).length;
  return (
    <>
      {enableAction && (
        <Banner
          tone="warning"
          icon="bell-off-outline"
          message={t('alerts.notificationsOffMessage')}
          action={enableAction}
        />
      )}
      <AppText variant="label" color="secondary">
        {t('alerts.activeCount', { activeCount, maxCount: MAX_ACTIVE_ALERT_COUNT })}
      </AppText>
      {[...alerts].reverse().map((alert) => (
        <AlertCard key={alert.id} alert={alert} funds={funds} areNotificationsOff={Boolean(enableAction)} />
      ))}
    </>
  );
}

export function AlertsScreen({ navigation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const funds = useFunds();
  const resource = combineResources(useResource(getAlerts), funds);
  const createAction = {
    label: t('alerts.create'),
    icon: 'plus',
    onPress: () => navigation.navigate('AlertEditor'),
  };

  const footer = resource.data?.items.length > 0 && (
    <>
      {!isOnline && (
        <AppText variant="caption" color="secondary" align="center">
          {t('alerts.offline')}
        </AppText>
      )}
      <Button {...createAction} disabled={!isOnline} />
    </>
  );

  return (
    <Screen title={t('alerts.title')} resource={resource} footer={footer}>
      <ResourceView resource={resource}>
        {({ items: alerts }) =>
          alerts.length > 0 ? (
            <AlertList alerts={alerts} funds={funds} />
          ) : (
            <EmptyState
              icon="bell-ring-outline"
              title={t('alerts.emptyTitle')}
              message={t('alerts.emptyMessage')}
              action={createAction}
            />
          )
        }
      </ResourceView>
    </Screen>
  );
}
