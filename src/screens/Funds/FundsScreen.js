import { max } from 'd3-array';
import { useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { FilterSheet, NO_FILTERS } from './FilterSheet';
import { FundRow } from './FundRow';
import { styles } from './styles';
import {
  AppText,
  IconButton,
  Row,
  SearchField,
  SectionListScreen,
  TextButton,
  useScrollReset,
} from '../../components';
import { FundsEmptyState } from '../../components/FundsEmptyState/FundsEmptyState';
import { useFunds } from '../../hooks/useFunds';
import { useLocale } from '../../hooks/useLocale';
import { filterFunds, groupByScheme, searchByName } from '../../utils/fundSearch';

export function FundsScreen({ navigation }) {
  const { t, formatDate } = useLocale();
  const funds = useFunds();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const listRef = useScrollReset(query, filters);
  const { data, getSchemeName } = funds;

  const matches = useMemo(
    () => searchByName(filterFunds(data?.items ?? [], filters), query),
    [data, filters, query],
  );
  const sections = useMemo(() => groupByScheme(matches, getSchemeName), [matches, getSchemeName]);
  const latestPriceDate = max(data?.items ?? [], (fund) => fund.navDate);
  const filterCount = filters.schemeIds.length + filters.riskClasses.length;

  function openFilterSheet() {
    Keyboard.dismiss();
    setIsFilterSheetOpen(true);
  }

  function showAllFunds() {
    setQuery('');
    setFilters(NO_FILTERS);
  }

  return (
    <>
      <SectionListScreen
        title={t('common.tabs.Funds')}
        actions={
          <>
            <IconButton
              variant="header"
              icon="bell-ring-outline"
              label={t('alerts.title')}
              onPress={() => navigation.navigate('Alerts')}
            />
            <IconButton
              variant="header"
              icon="file-document-multiple-outline"
              label={t('factsheets.title')}
              onPress={() => navigation.navigate('Factsheets')}
            />
            <IconButton
              variant="header"
              icon={filterCount > 0 ? 'filter-check' : 'tune-variant'}
              color={filterCount > 0 ? 'gold' : undefined}
              label={t('common.filter')}
              onPress={openFilterSheet}
            />
          </>
        }
        headerContent={
          <View style={styles.header}>
            <SearchField label={t('funds.search')} value={query} onChange={setQuery} />
            {latestPriceDate && (
              <AppText variant="caption" color="onNavySecondary">
                {t('funds.pricesAsAt', { date: formatDate(latestPriceDate) })}
              </AppText>
            )}
          </View>
        }
        resource={funds}
        listHeader={
          filterCount > 0 && (
            <Row style={styles.filterSummary}>
              <AppText variant="caption" color="secondary">
                {t('funds.filter.matchCount', {
                  fundCount: matches.length,
                  totalCount: data?.items.length ?? 0,
                })}
              </AppText>
              <TextButton
                icon="close"
                label={t('common.clearFilters')}
                onPress={() => setFilters(NO_FILTERS)}
              />
            </Row>
          )
        }
        sections={sections}
        renderItem={(fund) => <FundRow fund={fund} latestPriceDate={latestPriceDate} />}
        emptyState={<FundsEmptyState query={query} hasFilters={filterCount > 0} onClear={showAllFunds} />}
        listProps={{ ref: listRef, onScrollBeginDrag: Keyboard.dismiss }}
      />
      {isFilterSheetOpen && (
        <FilterSheet
          schemes={data?.schemes ?? []}
          filters={filters}
          matchCount={matches.length}
          onChange={setFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </>
  );
}
