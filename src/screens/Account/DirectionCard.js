import { View } from 'react-native';

import { styles } from './styles';
import { AllocationBar, AppText, Banner, Card, DividedList } from '../../components';
import { AllocationRow } from '../../components/AllocationRow/AllocationRow';
import { useAccountLabels } from '../../hooks/useAccountLabels';
import { useLocale } from '../../hooks/useLocale';
import { buildSegments, findPercent, listFundIds } from '../../utils/allocations';
import { joinCaption } from '../../utils/fundLabels';

function DirectionRows({ account: { direction, holdings }, funds }) {
  const { t } = useLocale();
  return listFundIds(direction, holdings).map((fundId) => (
    <AllocationRow key={fundId} fundId={fundId} percent={findPercent(direction, fundId) ?? 0} funds={funds}>
      {holdings.length > 0 && (
        <AppText variant="caption" color="secondary">
          {t('account.currentShare.holdings', { percent: findPercent(holdings, fundId) ?? 0 })}
        </AppText>
      )}
    </AllocationRow>
  ));
}

function AccountDirection({ account, funds, hasAccountName }) {
  const { t, formatDate } = useLocale();
  const { getAccountName } = useAccountLabels();
  const { accountNo, direction, directionEffectiveDate, directionStrategy } = account;
  return (
    <View style={styles.accountDirection}>
      {hasAccountName && (
        <AppText variant="strong" role="heading" aria-level={3}>
          {joinCaption([getAccountName(account), accountNo])}
        </AppText>
      )}
      {direction.length === 0 ? (
        <AppText color="secondary">{t('account.direction.none')}</AppText>
      ) : (
        <>
          <AllocationBar segments={buildSegments(direction, funds)} />
          <AppText variant="caption" color="secondary">
            {t('account.direction.effective', { date: formatDate(directionEffectiveDate) })}
          </AppText>
          <View>
            <DirectionRows account={account} funds={funds} />
          </View>
        </>
      )}
      {directionStrategy === 'dis' && (
        <Banner
          icon="shield-check-outline"
          title={t('disclosures.defaultStrategy.title')}
          message={t('account.direction.defaultStrategy')}
          style={styles.strategyBanner}
        />
      )}
    </View>
  );
}

export function DirectionCard({ accounts, funds, hasAccountNames }) {
  const { t } = useLocale();
  return (
    <Card
      isList
      title={t('account.direction.title')}
      subtitle={t('account.direction.subtitle')}
      testID="directionCard"
    >
      <DividedList>
        {accounts.map((account) => (
          <AccountDirection
            key={account.accountNo}
            account={account}
            funds={funds}
            hasAccountName={hasAccountNames}
          />
        ))}
      </DividedList>
    </Card>
  );
}
