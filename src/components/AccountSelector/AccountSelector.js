import { useTranslation } from 'react-i18next';

import { useAccountLabels } from '../../hooks/useAccountLabels';
import { sortClosedLast } from '../../utils/accounts';
import { ChipGroup } from '../ChipGroup/ChipGroup';

/** Header chips that select one of `accounts`, or all of them as `undefined`. One account needs no selector. */
export function AccountSelector({ accounts, accountNo, onChange }) {
  const { t } = useTranslation();
  const { getShortAccountName } = useAccountLabels();
  if (accounts.length < 2) return null;
  const options = [
    { value: undefined, label: t('account.allAccounts') },
    ...sortClosedLast(accounts).map((account) => ({
      value: account.accountNo,
      label: getShortAccountName(account, accounts),
    })),
  ];
  return (
    <ChipGroup
      variant="header"
      label={t('account.title')}
      options={options}
      value={accountNo}
      onChange={onChange}
    />
  );
}
