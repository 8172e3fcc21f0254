import { View } from 'react-native';

import { styles } from './styles';
import { AppText, Sheet } from '../../components';
import { useLocale } from '../../hooks/useLocale';
import { useMemberAmounts } from '../../hooks/useMemberAmounts';
import { formatPercent } from '../../utils/formatNumbers';

function describeRate({ rateOfReturn, annualised, unavailableReason }, t) {
  if (rateOfReturn === null) return t(`account.return.unavailableReasons.${unavailableReason}`);
  const rate = formatPercent(rateOfReturn, { isSigned: true });
  return t(annualised ? 'account.explanation.annualRate' : 'account.explanation.periodRate', { rate });
}

export function ReturnExplanationSheet({ periodReturn, isPooled, onClose }) {
  const { t, formatDate } = useLocale();
  const { formatAmount } = useMemberAmounts();
  const { startDate, endDate, openingValue, inflows, outflows, gain, closingValue } = periodReturn;

  const textByTopic = {
    figures: t('account.explanation.figures', {
      startDate: formatDate(startDate),
      endDate: formatDate(endDate),
      openingValue: formatAmount(openingValue),
      inflows: formatAmount(inflows),
      outflows: formatAmount(outflows),
      closingValue: formatAmount(closingValue),
      gain: formatAmount(gain, { isSigned: true }),
    }),
    rate: describeRate(periodReturn, t),
    fundReturn: t('account.explanation.fundReturn'),
    ...(isPooled && { pooling: t('account.explanation.pooling') }),
  };

  return (
    <Sheet title={t('account.explanation.title')} onClose={onClose}>
      {Object.entries(textByTopic).map(([topic, text]) => (
        <View key={topic} style={styles.paragraph}>
          <AppText variant="strong" role="heading" aria-level={3}>
            {t(`account.explanation.headings.${topic}`)}
          </AppText>
          <AppText color="secondary">{text}</AppText>
        </View>
      ))}
    </Sheet>
  );
}
