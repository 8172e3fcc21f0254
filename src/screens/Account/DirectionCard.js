import { View } from 'react-native';

import { compareDirectionWithHoldings } from './accountView';
import { styles } from './styles';
import { AllocationBar, AppText, Banner, Card, LegendLabel } from '../../components';
import { FactsheetButton } from '../../components/FactsheetButton/FactsheetButton';
import { useAccountLabels } from '../../hooks/useAccountLabels';
import { useLocale } from '../../hooks/useLocale';
import { formatPercent } from '../../utils/formatNumbers';

function DirectionRow({ row: { fundId, directionPercent, heldPercent }, hasHoldings, funds }) {
  const { t } = useLocale();
  const fund = funds.findFund(fundId);
  return (
    <View style={styles.directionRow}>
      <View accessible role="group" style={[styles.inline, styles.fill]}>
        <LegendLabel
          color={funds.getFundColor(fundId)}
          label={funds.getFundName(fundId)}
          style={styles.fill}
        />
        <View>
          <AppText variant="strong" align="right">{`${directionPercent}%`}</AppText>
          {hasHoldings && (
            <AppText variant="caption" color="secondary" align="right">
              {t('account.direction.held', { percent: formatPercent(heldPercent) })}
            </AppText>
          )}
        </View>
      </View>
      {fund && <FactsheetButton fund={fund} isIconOnly />}
    </View>
  );
}

export function DirectionCard({ account, funds, isAccountNamed }) {
  const { t, formatDate } = useLocale();
  const { getAccountName } = useAccountLabels();
  const { direction, directionEffectiveDate, directionStrategy, holdings } = account;
  const segments = direction.map(({ fundId, percent }) => ({
    value: Number(percent),
    color: funds.getFundColor(fundId),
  }));

  return (
    <Card
      title={t('account.direction.title')}
      subtitle={isAccountNamed && `${getAccountName(account)} · ${account.accountNo}`}
      testID="directionCard"
    >
      {direction.length === 0 ? (
        <AppText color="secondary">{t('account.direction.none')}</AppText>
      ) : (
        <>
          <AllocationBar segments={segments} />
          <AppText variant="caption" color="secondary">
            {t('account.direction.effective', { date: formatDate(directionEffectiveDate) })}
          </AppText>
          <View style={styles.paragraph}>
            {compareDirectionWithHoldings(account).map((row) => (
              <DirectionRow key={row.fundId} row={row} hasHoldings={holdings.length > 0} funds={funds} />
            ))}
          </View>
        </>
      )}
      {directionStrategy === 'dis' && (
        <Banner
          icon="shield-check-outline"
          title={t('disclosures.defaultStrategy.title')}
          message={t('account.direction.defaultStrategy')}
        />
      )}
    </Card>
  );
}
