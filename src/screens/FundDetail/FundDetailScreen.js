import { memo, useState } from 'react';

import { AllocationCard, TopHoldingsCard } from './AssetCards';
import { KeyFactsCard } from './KeyFactsCard';
import { PerformanceCard } from './PerformanceCard';
import { PriceChartCard } from './PriceChartCard';
import { PriceSummary } from './PriceSummary';
import { Button, Card, Columns, EmptyState, ResourceView, Screen } from '../../components';
import { FactsheetPanel } from '../../components/FactsheetPanel/FactsheetPanel';
import { FavouriteButton } from '../../components/FavouriteButton/FavouriteButton';
import { useCachedFunds } from '../../hooks/useFunds';
import { useLocale } from '../../hooks/useLocale';
import { combineResources, isNotFound, useResource } from '../../hooks/useResource';
import { getFund, getFundPrices } from '../../services/fundService';

const DetailCards = memo(function DetailCards({ fund }) {
  return (
    <>
      <KeyFactsCard fund={fund} />
      <PerformanceCard fund={fund} />
      <AllocationCard keyFacts={fund.keyFacts} />
      <TopHoldingsCard keyFacts={fund.keyFacts} />
    </>
  );
});

export function FundDetailScreen({ navigation, route }) {
  const { fundId } = route.params;
  const { t, localiseField } = useLocale();
  const [range, setRange] = useState('1Y');
  const funds = useCachedFunds();
  const detail = useResource(getFund, fundId);
  const prices = useResource(getFundPrices, { fundId, range });

  if (isNotFound(detail)) {
    return (
      <Screen title={t('funds.detail.title')}>
        <EmptyState
          icon="magnify"
          title={t('funds.detail.notFoundTitle')}
          message={t('funds.detail.notFoundMessage')}
          action={{ label: t('funds.browse'), onPress: () => navigation.popTo('Tabs', { screen: 'Funds' }) }}
        />
      </Screen>
    );
  }

  // Offline, the stored list can be newer than the stored detail, or the only response. Either one has the price
  // and the newest factsheet.
  const listedFund = funds.findFund(fundId);
  const isListNewer = listedFund && (!detail.asOf || funds.asOf > detail.asOf);
  const fund = isListNewer ? { ...detail.data, ...listedFund } : detail.data;

  return (
    <Screen
      title={fund ? localiseField(fund, 'name') : t('funds.detail.title')}
      actions={fund && <FavouriteButton fund={fund} variant="header" />}
      summary={
        fund && <PriceSummary fund={fund} schemeName={listedFund && funds.getSchemeName(fund.schemeId)} />
      }
      resource={{
        ...(detail.data ? detail : funds),
        refetch: combineResources(detail, funds, prices).refetch,
      }}
      footer={
        fund && (
          <Columns>
            <Button
              variant="secondary"
              label={t('funds.detail.addToPortfolio')}
              onPress={() => navigation.navigate('HoldingEditor', { fundId })}
            />
            <Button
              variant="secondary"
              label={t('funds.detail.setAlert')}
              onPress={() => navigation.navigate('AlertEditor', { fundId })}
            />
          </Columns>
        )
      }
    >
      {fund?.nav && <PriceChartCard prices={prices} range={range} onRangeChange={setRange} />}
      {fund && (
        <Card testID="factsheetCard">
          <FactsheetPanel fund={fund} funds={funds} />
        </Card>
      )}
      <ResourceView resource={detail}>{(fundDetail) => <DetailCards fund={fundDetail} />}</ResourceView>
    </Screen>
  );
}
