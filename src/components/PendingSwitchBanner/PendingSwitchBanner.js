import { useNavigation } from '@react-navigation/native';

import { useLocale } from '../../hooks/useLocale';
import { usePendingSwitches } from '../../hooks/useSwitches';
import { Banner } from '../Banner/Banner';

/** Shows the pending switch of `accountNo` or, without it, that of each account. */
export function PendingSwitchBanner({ accountNo }) {
  const { t, formatDate } = useLocale();
  const navigation = useNavigation();
  const { data: pendingSwitches = [] } = usePendingSwitches();
  return pendingSwitches
    .filter((fundSwitch) => !accountNo || fundSwitch.accountNo === accountNo)
    .map(({ ref, status, accountType, dealingDate }) => (
      <Banner
        key={ref}
        icon="swap-horizontal"
        title={t(`switches.statusTitles.${status}`)}
        message={t('switches.banner', {
          accountName: t(`account.types.${accountType}`),
          date: formatDate(dealingDate),
        })}
        action={{
          label: t('switches.view'),
          onPress: () => navigation.navigate('SwitchDetail', { switchRef: ref }),
        }}
      />
    ));
}
