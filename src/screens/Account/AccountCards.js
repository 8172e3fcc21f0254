import { useState } from 'react';

import { AccountDetailsCard } from './AccountDetailsCard';
import { AccountListCard } from './AccountListCard';
import { AccountStatusNotice } from './AccountStatusNotice';
import { listFundIds } from './accountView';
import { DirectionCard } from './DirectionCard';
import { HoldingsCard } from './HoldingsCard';
import { LatestContributionCard } from './LatestContributionCard';
import { ReturnCard } from './ReturnCard';
import { StatementCard } from './statement/StatementCard';
import { PendingSwitchBanner } from '../../components/PendingSwitchBanner/PendingSwitchBanner';
import { getSeriesColor } from '../../theme';

/** Returns `funds` with `getFundColor`, which gives a fund the same colour in every card and account. */
function addFundColors(funds, overview) {
  const fundIds = listFundIds([
    ...overview.holdings,
    ...overview.accounts.flatMap(({ direction }) => direction),
  ]);
  return { ...funds, getFundColor: (fundId) => getSeriesColor(fundIds.indexOf(fundId)) };
}

export function AccountCards({ overview, view, funds, onSelectAccount }) {
  const [period, setPeriod] = useState('Max');
  // A newer account may lack the selected period. The last period is always Max.
  const periodReturn = view.returns.find((candidate) => candidate.period === period) ?? view.returns.at(-1);
  const coloredFunds = addFundColors(funds, overview);
  const openAccounts = view.accounts.filter(({ status }) => status !== 'closed');

  return (
    <>
      <PendingSwitchBanner accountNo={view.account?.accountNo} />
      <AccountStatusNotice view={view} />
      {periodReturn && <ReturnCard view={view} periodReturn={periodReturn} onPeriodChange={setPeriod} />}
      {periodReturn && <LatestContributionCard view={view} />}
      {view.accounts.length > 1 && (
        <AccountListCard accounts={view.accounts} funds={funds} onSelect={onSelectAccount} />
      )}
      {view.holdings.length > 0 && <HoldingsCard view={view} funds={coloredFunds} />}
      {openAccounts.map((account) => (
        <DirectionCard
          key={account.accountNo}
          account={account}
          funds={coloredFunds}
          isAccountNamed={!view.account}
        />
      ))}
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
    </>
  );
}
