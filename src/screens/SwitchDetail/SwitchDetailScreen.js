import { useTranslation } from 'react-i18next';

import { CancelSwitchButton } from './CancelSwitchButton';
import { TargetsCard } from './TargetsCard';
import { Banner, EmptyState, ResourceView, Screen } from '../../components';
import { STATUS_APPEARANCES } from '../../components/SwitchSummary/statusAppearances';
import { SwitchSummary } from '../../components/SwitchSummary/SwitchSummary';
import { useCachedFunds } from '../../hooks/useFunds';
import { combineResources, isNotFound } from '../../hooks/useResource';
import { useSwitch } from '../../hooks/useSwitches';

export function SwitchDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { switchRef } = route.params;
  const funds = useCachedFunds();
  const resource = combineResources(useSwitch(switchRef), funds);

  const renderSwitch = (fundSwitch) => (
    <>
      <Banner
        {...STATUS_APPEARANCES[fundSwitch.status]}
        title={t(`switches.statusTitles.${fundSwitch.status}`)}
        message={t(`switches.statusMessages.${fundSwitch.status}`, { reason: fundSwitch.reason })}
      />
      <SwitchSummary fundSwitch={fundSwitch} />
      <TargetsCard targets={fundSwitch.targets} funds={funds} />
    </>
  );

  return (
    <Screen
      title={t('switches.detail.title')}
      resource={resource}
      footer={resource.data?.status === 'Submitted' && <CancelSwitchButton switchRef={switchRef} />}
    >
      {isNotFound(resource) ? (
        <EmptyState
          icon="file-question-outline"
          title={t('switches.detail.notFoundTitle')}
          message={t('switches.detail.notFoundMessage')}
          action={{ label: t('account.switchHistory'), onPress: () => navigation.popTo('SwitchHistory') }}
        />
      ) : (
        <ResourceView resource={resource}>{renderSwitch}</ResourceView>
      )}
    </Screen>
  );
}
