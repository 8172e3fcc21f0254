import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { styles } from './styles';
import { AppText, FigureRow, FigureTile, Sheet } from '../../components';
import { useMemberAmounts } from '../../hooks/useMemberAmounts';

function describeVesting({ account, balance, vestedBalance }, t) {
  if (vestedBalance === balance) return t('account.vested.full');
  return account
    ? t('account.vested.partialPercent', { percent: Number(account.vestingPercent) })
    : t('account.vested.partial');
}

export function SourceBalancesSheet({ view, onClose }) {
  const { t } = useTranslation();
  const { formatAmount } = useMemberAmounts();
  return (
    <Sheet title={t('account.sources.title')} onClose={onClose}>
      {view.sourceBalances.map(({ contributionSource, balance }) => (
        <View key={contributionSource} accessible role="group">
          <View style={styles.splitRow}>
            <AppText variant="label" style={styles.fill}>
              {t(`account.sources.names.${contributionSource}`)}
            </AppText>
            <AppText variant="strong">{formatAmount(balance)}</AppText>
          </View>
          <AppText variant="caption" color="secondary">
            {t(`account.sources.explanations.${contributionSource}`)}
          </AppText>
        </View>
      ))}
      <Divider />
      <FigureRow label={t('account.sources.total')} value={formatAmount(view.balance)} />
      <FigureTile
        label={t('account.vested.title')}
        value={formatAmount(view.vestedBalance)}
        note={describeVesting(view, t)}
      />
    </Sheet>
  );
}
