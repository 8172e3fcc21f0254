import { Formik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchResult } from './SwitchResult';
import { SwitchSteps } from './SwitchSteps';
import { EmptyState, ResourceView, Screen } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useFunds } from '../../hooks/useFunds';
import { useIsOnline } from '../../hooks/useIsOnline';
import { combineResources } from '../../hooks/useResource';
import { usePendingSwitches } from '../../hooks/useSwitches';
import { listOpenAccounts } from '../../utils/accounts';

// `percentTexts` maps a fund ID to the text of its field.
const INITIAL_VALUES = { percentTexts: {} };

export function SwitchFundsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const funds = useFunds();
  const pendingSwitches = usePendingSwitches();
  const resource = combineResources(useAccount(), funds, pendingSwitches);
  const [submittedSwitch, setSubmittedSwitch] = useState(null);
  const openAccounts = listOpenAccounts(resource.data?.accounts ?? []);

  if (submittedSwitch) return <SwitchResult fundSwitch={submittedSwitch} />;
  if (openAccounts.length > 0) {
    return (
      <Formik initialValues={INITIAL_VALUES}>
        <SwitchSteps
          accounts={openAccounts}
          initialAccountNo={route.params?.accountNo}
          funds={funds}
          pendingSwitches={pendingSwitches.data}
          onSubmitted={setSubmittedSwitch}
        />
      </Formik>
    );
  }

  const renderNoAccount = () => (
    <EmptyState
      icon="wallet-outline"
      title={t('switches.noAccount.title')}
      message={t('switches.noAccount.message')}
      action={{
        label: t('account.switchHistory'),
        variant: 'secondary',
        onPress: () => navigation.popTo('SwitchHistory'),
      }}
    />
  );
  return (
    <Screen title={t('account.switchFunds')}>
      {isOnline ? (
        <ResourceView resource={resource}>{renderNoAccount}</ResourceView>
      ) : (
        <EmptyState
          icon="wifi-off"
          tone="warning"
          title={t('common.offlineTitle')}
          message={t('account.switchDisabled.offline')}
        />
      )}
    </Screen>
  );
}
