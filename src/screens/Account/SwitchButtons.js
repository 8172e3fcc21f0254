import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Columns } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isClosed } from '../../utils/accounts';

function getDisabledReasonKey(accounts, isOnline) {
  if (accounts.every(isClosed)) return 'account.switchDisabled.closed';
  return isOnline ? null : 'account.switchDisabled.offline';
}

export function SwitchButtons({ view: { account, accounts } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const disabledReasonKey = getDisabledReasonKey(accounts, useIsOnline());
  return (
    <>
      {disabledReasonKey && (
        <AppText variant="caption" color="secondary" align="center">
          {t(disabledReasonKey)}
        </AppText>
      )}
      <Columns>
        <Button
          variant="secondary"
          label={t('account.switchHistory')}
          onPress={() => navigation.navigate('SwitchHistory')}
        />
        <Button
          label={t('account.switchFunds')}
          disabled={Boolean(disabledReasonKey)}
          onPress={() => navigation.navigate('SwitchFunds', account && { accountNo: account.accountNo })}
        />
      </Columns>
    </>
  );
}
