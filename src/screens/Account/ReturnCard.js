import { useState } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { BalanceChart } from './BalanceChart';
import { PeriodSelector } from './PeriodSelector';
import { Reconciliation } from './Reconciliation';
import { ReturnExplanationSheet } from './ReturnExplanationSheet';
import { styles } from './styles';
import { AppText, Card, ChangeText, IconButton } from '../../components';
import { useLocale } from '../../hooks/useLocale';

function RateOfReturn({ periodReturn: { rateOfReturn, annualised, unavailableReason } }) {
  const { t } = useLocale();
  if (rateOfReturn === null) {
    return (
      <>
        <AppText variant="title">{t('account.return.unavailable')}</AppText>
        <AppText color="secondary">{t(`account.return.unavailableReasons.${unavailableReason}`)}</AppText>
      </>
    );
  }
  return (
    <View style={styles.rate}>
      <ChangeText variant="display" value={rateOfReturn} />
      <AppText color="secondary">
        {t(annualised ? 'account.return.annualised' : 'account.return.cumulative')}
      </AppText>
    </View>
  );
}

export function ReturnCard({ view, periodReturn, onPeriodChange }) {
  const { t, formatDateRange } = useLocale();
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  return (
    <Card
      title={t('account.return.title')}
      action={
        <IconButton
          icon="information-outline"
          label={t('account.explanation.title')}
          onPress={() => setIsExplanationOpen(true)}
          style={styles.cornerButton}
        />
      }
    >
      <View accessible testID="rateOfReturn">
        <RateOfReturn periodReturn={periodReturn} />
        <AppText variant="caption" color="secondary">
          {formatDateRange(periodReturn.startDate, periodReturn.endDate)}
        </AppText>
      </View>
      <PeriodSelector
        label={t('account.return.period')}
        returns={view.returns}
        period={periodReturn.period}
        onChange={onPeriodChange}
      />
      {periodReturn.startDate !== periodReturn.endDate && (
        <BalanceChart accountNo={view.account?.accountNo} period={periodReturn.period} />
      )}
      <Divider />
      <Reconciliation periodReturn={periodReturn} />
      {isExplanationOpen && (
        <ReturnExplanationSheet
          periodReturn={periodReturn}
          isPooled={!view.account}
          onClose={() => setIsExplanationOpen(false)}
        />
      )}
    </Card>
  );
}
