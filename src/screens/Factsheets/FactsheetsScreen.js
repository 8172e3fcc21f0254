import { sum } from 'd3-array';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';

import { FundFactsheetRow } from './FundFactsheetRow';
import { OptionsSheet } from './OptionsSheet';
import { SavedCopyRow } from './SavedCopyRow';
import { groupByRelevance } from './sections';
import {
  AppText,
  ChipGroup,
  EmptyState,
  SearchField,
  SectionListScreen,
  useScrollReset,
} from '../../components';
import { FactsheetErrorDialog } from '../../components/FactsheetErrorDialog/FactsheetErrorDialog';
import { FundsEmptyState } from '../../components/FundsEmptyState/FundsEmptyState';
import { useAccount } from '../../hooks/useAccount';
import { useFunds } from '../../hooks/useFunds';
import { useOpenFactsheet } from '../../hooks/useOpenFactsheet';
import { selectSavedCopies } from '../../store/factsheetsSlice';
import { selectFavourites } from '../../store/favouritesSlice';
import { formatFileSize } from '../../utils/factsheets';
import { searchByName } from '../../utils/fundSearch';

function useSections({ funds, query, showsSavedCopies }) {
  const { data, getFundName, getSchemeName, getUniqueFundName } = funds;
  const { t } = useTranslation();
  const accounts = useAccount().data?.accounts;
  const favourites = useSelector(selectFavourites);
  const copies = useSelector(selectSavedCopies);
  return useMemo(() => {
    const items = searchByName(showsSavedCopies ? copies : (data?.items ?? []), query);
    const names = { getFundName, getSchemeName, getUniqueFundName };
    if (!showsSavedCopies) return groupByRelevance(items, { accounts, favourites, names, t });
    return items.length > 0 ? [{ title: t('factsheets.sections.saved'), items }] : [];
  }, [
    accounts,
    copies,
    data,
    favourites,
    getFundName,
    getSchemeName,
    getUniqueFundName,
    query,
    showsSavedCopies,
    t,
  ]);
}

export function FactsheetsScreen() {
  const { t } = useTranslation();
  const funds = useFunds();
  const opener = useOpenFactsheet();
  const copies = useSelector(selectSavedCopies);
  const [query, setQuery] = useState('');
  const [showsSavedCopies, setShowsSavedCopies] = useState(false);
  const [optionsFundId, setOptionsFundId] = useState(null);
  const sections = useSections({ funds, query, showsSavedCopies });
  const listRef = useScrollReset(query, showsSavedCopies);
  const optionsFund = funds.findFund(optionsFundId);

  function showOptions(fundId) {
    Keyboard.dismiss();
    setOptionsFundId(fundId);
  }

  const renderItem = (item) =>
    showsSavedCopies ? (
      <SavedCopyRow key={item.id} copy={item} funds={funds} opener={opener} onShowOptions={showOptions} />
    ) : (
      <FundFactsheetRow fund={item.fund} fundName={item.name} opener={opener} onShowOptions={showOptions} />
    );

  const emptyState =
    showsSavedCopies && copies.length === 0 ? (
      <EmptyState
        icon="tray-arrow-down"
        title={t('factsheets.saved.emptyTitle')}
        message={t('factsheets.saved.emptyMessage')}
        action={{
          label: t('funds.showAll'),
          variant: 'secondary',
          onPress: () => setShowsSavedCopies(false),
        }}
      />
    ) : (
      <FundsEmptyState query={query} onClear={() => setQuery('')} />
    );

  return (
    <>
      <SectionListScreen
        title={t('factsheets.title')}
        headerContent={
          <>
            <SearchField label={t('factsheets.search')} value={query} onChange={setQuery} />
            <ChipGroup
              variant="header"
              label={t('factsheets.title')}
              options={[
                { value: false, label: t('factsheets.tabs.all') },
                { value: true, label: t('factsheets.tabs.saved', { copyCount: copies.length }) },
              ]}
              value={showsSavedCopies}
              onChange={setShowsSavedCopies}
            />
          </>
        }
        // The saved copies do not depend on the fund list.
        resource={showsSavedCopies && !funds.data ? undefined : funds}
        listHeader={
          showsSavedCopies &&
          copies.length > 0 && (
            <AppText variant="caption" color="secondary">
              {t('factsheets.saved.spaceUsed', {
                size: formatFileSize(sum(copies, (copy) => copy.byteCount)),
              })}
            </AppText>
          )
        }
        sections={sections}
        renderItem={renderItem}
        emptyState={emptyState}
        listProps={{ ref: listRef, onScrollBeginDrag: Keyboard.dismiss }}
      />
      {optionsFund && (
        <OptionsSheet fund={optionsFund} funds={funds} onClose={() => setOptionsFundId(null)} />
      )}
      <FactsheetErrorDialog failure={opener.failure} />
    </>
  );
}
