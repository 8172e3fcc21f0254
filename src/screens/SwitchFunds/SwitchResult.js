import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Columns, EmptyState, Screen } from '../../components';
import { SwitchSummary } from '../../components/SwitchSummary/SwitchSummary';

export function SwitchResult({ fundSwitch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('account.switchFunds')}
      footer={
        <Columns>
          <Button
            variant="secondary"
            label={t('account.switchHistory')}
            onPress={() => navigation.popTo('SwitchHistory')}
          />
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </Columns>
      }
    >
      <EmptyState
        icon="check-circle-outline"
        tone="success"
        title={t('switches.result.title')}
        message={t('switches.result.message')}
      />
      <SwitchSummary fundSwitch={fundSwitch} />
    </Screen>
  );
}
