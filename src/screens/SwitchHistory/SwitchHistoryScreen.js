import { BUSINESS_TIME_ZONE } from '@banyan/domain/dates';
import { groups } from 'd3-array';
import { useMemo } from 'react';

import { SwitchRow } from './SwitchRow';
import { EmptyState, SectionListScreen } from '../../components';
import { useLocale } from '../../hooks/useLocale';
import { useSwitchHistory } from '../../hooks/useSwitches';

export function SwitchHistoryScreen({ navigation }) {
  const { t, formatDate } = useLocale();
  const resource = useSwitchHistory();

  const sections = useMemo(() => {
    const switches = (resource.data ?? []).map((fundSwitch) => ({ ...fundSwitch, id: fundSwitch.ref }));
    const formatMonth = ({ submittedAt }) => formatDate(submittedAt, 'month', BUSINESS_TIME_ZONE);
    return groups(switches, formatMonth).map(([title, items]) => ({ title, items }));
  }, [resource.data, formatDate]);

  return (
    <SectionListScreen
      title={t('account.switchHistory')}
      resource={resource}
      sections={sections}
      renderItem={(fundSwitch) => (
        <SwitchRow
          fundSwitch={fundSwitch}
          onPress={() => navigation.navigate('SwitchDetail', { switchRef: fundSwitch.ref })}
        />
      )}
      emptyState={
        <EmptyState
          icon="swap-horizontal"
          title={t('switches.history.emptyTitle')}
          message={t('switches.history.emptyMessage')}
          action={{ label: t('account.switchFunds'), onPress: () => navigation.navigate('SwitchFunds') }}
        />
      }
    />
  );
}
