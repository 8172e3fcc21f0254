import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertForm } from './AlertForm';
import { EmptyState, ResourceView, Screen } from '../../components';
import { useFunds } from '../../hooks/useFunds';
import { usePlatform } from '../../hooks/usePlatform';
import { combineResources, useResource } from '../../hooks/useResource';
import { getAlerts } from '../../services/alertService';

function AlertEditor({ alertId, fundId, navigation }) {
  const { t } = useTranslation();
  const { crypto } = usePlatform();
  const funds = useFunds();
  const resource = combineResources(useResource(getAlerts), funds);
  const title = t(alertId ? 'alerts.editTitle' : 'alerts.createTitle');

  function findInitialAlert() {
    if (alertId) return resource.data.items.find((alert) => alert.id === alertId);
    const knownFundId = funds.findFund(fundId)?.id ?? '';
    return { id: crypto.generateUuid(), fundId: knownFundId, condition: 'gte', threshold: '', active: true };
  }

  // Held in state, so a retried save keeps its ID and the form stays mounted while the resources reload.
  const [initialAlert, setInitialAlert] = useState();
  const loadedAlert = !initialAlert && resource.data && findInitialAlert();
  if (loadedAlert) setInitialAlert(loadedAlert);

  if (initialAlert) {
    return (
      <AlertForm
        title={title}
        initialAlert={initialAlert}
        isNew={!alertId}
        savedAlerts={resource.data?.items ?? []}
        funds={funds}
      />
    );
  }
  return (
    <Screen title={title}>
      <ResourceView resource={resource}>
        {() => (
          <EmptyState
            icon="bell-remove-outline"
            title={t('alerts.notFoundTitle')}
            message={t('alerts.notFoundMessage')}
            action={{ label: t('alerts.viewAll'), onPress: () => navigation.popTo('Alerts') }}
          />
        )}
      </ResourceView>
    </Screen>
  );
}

export function AlertEditorScreen({ navigation, route }) {
  const { alertId, fundId } = route.params ?? {};
  // A link that opens while the editor is on screen changes only the route's parameters.
  return <AlertEditor key={alertId ?? fundId} alertId={alertId} fundId={fundId} navigation={navigation} />;
}
