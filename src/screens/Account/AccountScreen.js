import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountCards } from './AccountCards';
import { selectAccountView } from './accountView';
import { BalanceSummary } from './BalanceSummary';
import { SwitchButtons } from './SwitchButtons';
import { ResourceView, Screen } from '../../components';
import { AccountSelector } from '../../components/AccountSelector/AccountSelector';
import { AmountVisibilityButton } from '../../components/AmountVisibilityButton/AmountVisibilityButton';
import { useAccount } from '../../hooks/useAccount';
import { useCachedFunds } from '../../hooks/useFunds';
import { combineResources } from '../../hooks/useResource';

export function AccountScreen() {
  const { t } = useTranslation();
  const funds = useCachedFunds();
  const resource = combineResources(useAccount(), funds);
  const scrollRef = useRef(null);
  const [accountNo, setAccountNo] = useState();
  const overview = resource.data;
  const view = useMemo(() => overview && selectAccountView(overview, accountNo), [overview, accountNo]);

  const selectAccount = useCallback((selectedAccountNo) => {
    setAccountNo(selectedAccountNo);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, []);

  return (
    <Screen
      title={t('account.title')}
      actions={<AmountVisibilityButton />}
      resource={resource}
      scrollRef={scrollRef}
      summary={
        view && (
          <>
            <BalanceSummary view={view} isTotal={view.accounts.length === overview.accounts.length} />
            <AccountSelector accounts={overview.accounts} accountNo={accountNo} onChange={selectAccount} />
          </>
        )
      }
      footer={view?.accounts.length > 0 && <SwitchButtons view={view} />}
    >
      <ResourceView resource={resource}>
        {() => (
          <AccountCards
            overview={overview}
            view={view}
            funds={funds.lookups}
            onSelectAccount={selectAccount}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
