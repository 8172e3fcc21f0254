import { memo, useDeferredValue, useState } from 'react';

import { AccountDetailsCard } from './AccountDetailsCard';
import { AccountListCard } from './AccountListCard';
import { AccountStatusNotice } from './AccountStatusNotice';
import { DirectionCard } from './DirectionCard';
import { HoldingsCard } from './HoldingsCard';
import { LatestContributionCard } from './LatestContributionCard';
import { ReturnCard } from './ReturnCard';
import { StatementCard } from './statement/StatementCard';
import { PendingSwitchBanner } from '../../components/PendingSwitchBanner/PendingSwitchBanner';
import { listOpenAccounts } from '../../utils/accounts';
import { addFundColors, disambiguateFundNames } from '../../utils/allocations';

/** Renders `children` in the background after the first frame, which they would delay without being in view. */
function DeferredMount({ children }) {
  return useDeferredValue(true, false) && children;
}

export const AccountCards = memo(function AccountCards({ overview, view, funds, onSelectAccount }) {
  const [period, setPeriod] = useState('Max');
  // A newer account may lack the selected period. The last period is always Max.
  const periodReturn = view.returns.find((candidate) => candidate.period === period) ?? view.returns.at(-1);
  const coloredFunds = addFundColors(funds, [
    overview.holdings,
    ...overview.accounts.map(({ direction }) => direction),
  ]);
  const openAccounts = listOpenAccounts(view.accounts);

  return (
    <>
      <PendingSwitchBanner accountNo={view.account?.accountNo} />
      <AccountStatusNotice view={view} />
      {periodReturn && <ReturnCard view={view} periodReturn={periodReturn} onPeriodChange={setPeriod} />}
      <DeferredMount>
        {periodReturn && <LatestContributionCard view={view} />}
        {view.accounts.length > 1 && (
          <AccountListCard accounts={view.accounts} funds={funds} onSelect={onSelectAccount} />
        )}
        {view.holdings.length > 0 && (
          <HoldingsCard view={view} funds={disambiguateFundNames(coloredFunds, view.holdings)} />
        )}
        {openAccounts.length > 0 && (
          <DirectionCard accounts={openAccounts} funds={coloredFunds} hasAccountNames={!view.account} />
        )}
        {view.account && <AccountDetailsCard account={view.account} funds={funds} />}
        {periodReturn && (
          <StatementCard
            member={overview.member}
            view={view}
            periodReturn={periodReturn}
            funds={funds}
            onPeriodChange={setPeriod}
          />
        )}
      </DeferredMount>
    </>
  );
});
