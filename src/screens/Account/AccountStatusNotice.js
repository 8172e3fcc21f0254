import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, EmptyState } from '../../components';

/** Explains a view without holdings: no accounts, no transactions yet, or closed. */
export function AccountStatusNotice({ view: { accounts, holdings, returns } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (holdings.length > 0) return null;
  if (returns.length > 0) {
    return (
      <Banner
        icon="archive-outline"
        title={t('account.closed.title')}
        message={t('account.closed.message')}
      />
    );
  }

  const stateKey = accounts.length > 0 ? 'account.noTransactions' : 'account.noAccounts';
  return (
    <EmptyState
      icon="sprout-outline"
      tone="success"
      title={t(`${stateKey}.title`)}
      message={t(`${stateKey}.message`)}
      action={{
        label: t('account.exploreFunds'),
        variant: 'secondary',
        onPress: () => navigation.popTo('Tabs', { screen: 'Funds' }),
      }}
    />
  );
}
