import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { styles } from './styles';
import { AppText, Badge, Button, DisplayFigure, Icon, Row, SkeletonLines, Touchable } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useAccountLabels } from '../../hooks/useAccountLabels';
import { useLocale } from '../../hooks/useLocale';
import { useMemberAmounts } from '../../hooks/useMemberAmounts';
import { formatPercent, getChangeTone } from '../../utils/formatNumbers';

function ReturnBadge({ periodReturn: { rateOfReturn, annualised } }) {
  const { t } = useLocale();
  const rate = formatPercent(rateOfReturn, { isSigned: true });
  return (
    <Badge
      tone={getChangeTone(rateOfReturn)}
      label={t(annualised ? 'home.annualReturn' : 'home.periodReturn', { rate })}
    />
  );
}

export function BalanceCard() {
  const { t, describeError } = useLocale();
  const navigation = useNavigation();
  const { formatAmount } = useMemberAmounts();
  const { formatPriceDates } = useAccountLabels();
  const { data: overview, error, isLoading, refetch } = useAccount();

  if (!overview) {
    return (
      <View style={[styles.summaryCard, styles.promptCard]}>
        {error && !isLoading ? (
          <>
            <AppText color="onNavy">{describeError(error)}</AppText>
            <Button variant="gold" label={t('common.retry')} onPress={refetch} />
          </>
        ) : (
          <SkeletonLines isOnNavy />
        )}
      </View>
    );
  }

  const overallReturn = overview.returns.find(({ period }) => period === 'Max');
  return (
    <Touchable onPress={() => navigation.navigate('Account')} style={styles.summaryCard}>
      <Row>
        <AppText color="onNavySecondary">{t('account.totalBalance')}</AppText>
        <Icon name="chevron-right" color="onNavy" />
      </Row>
      <DisplayFigure color="gold">{formatAmount(overview.totalBalance)}</DisplayFigure>
      <Row>
        {overallReturn?.rateOfReturn && <ReturnBadge periodReturn={overallReturn} />}
        <AppText variant="caption" color="onNavySecondary">
          {overview.holdings.length > 0
            ? t('common.asAt', { date: formatPriceDates(overview.holdings) })
            : t('account.noHoldings')}
        </AppText>
      </Row>
    </Touchable>
  );
}
