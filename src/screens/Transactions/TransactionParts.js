import { sumDecimals } from '@banyan/domain/decimals';
import { groups } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from './styles';
import { AppText, Row } from '../../components';
import { useMemberAmounts } from '../../hooks/useMemberAmounts';
import { applyKindSign } from '../../utils/transactions';

/** Breaks a transaction down by contribution source, then by fund. */
export function TransactionParts({ transaction: { kind, parts }, funds }) {
  const { t } = useTranslation();
  const { formatAmount, formatUnits } = useMemberAmounts();
  return groups(parts, (part) => part.contributionSource).map(([contributionSource, sourceParts]) => (
    <View key={contributionSource} testID="transactionSource" style={styles.source}>
      <View style={styles.sourceHeading}>
        <AppText variant="label" style={styles.fill}>
          {t(`account.sources.names.${contributionSource}`)}
        </AppText>
        <AppText variant="strong">
          {formatAmount(sumDecimals(sourceParts.map((part) => part.amount)))}
        </AppText>
      </View>
      {sourceParts.map(({ fundId, amount, units }, index) => (
        <View key={index} accessible>
          <AppText variant="caption">{funds.getFundName(fundId)}</AppText>
          <Row>
            <AppText variant="caption" color="secondary">
              {t('transactions.units', { units: formatUnits(applyKindSign(kind, units)) })}
            </AppText>
            <AppText variant="caption" color="secondary">
              {formatAmount(amount)}
            </AppText>
          </Row>
        </View>
      ))}
    </View>
  ));
}
