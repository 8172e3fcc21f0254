import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { styles } from './styles';
import { ChangeText, FigureRow } from '../../components';
import { useMemberAmounts } from '../../hooks/useMemberAmounts';

export function Reconciliation({ periodReturn: { openingValue, inflows, outflows, gain, closingValue } }) {
  const { t } = useTranslation();
  const { formatAmount } = useMemberAmounts();
  return (
    <View testID="reconciliation" style={styles.figureRows}>
      <FigureRow label={t('account.return.openingValue')} value={formatAmount(openingValue)} />
      <FigureRow label={t('account.return.inflows')} value={formatAmount(inflows, { isSigned: true })} />
      <FigureRow label={t('account.return.outflows')} value={formatAmount(`-${outflows}`)} />
      <FigureRow
        label={t(Number(gain) < 0 ? 'account.return.loss' : 'account.return.gain')}
        value={<ChangeText variant="strong" value={gain} formatValue={formatAmount} />}
      />
      <Divider />
      <FigureRow label={t('account.return.closingValue')} value={formatAmount(closingValue)} />
    </View>
  );
}
