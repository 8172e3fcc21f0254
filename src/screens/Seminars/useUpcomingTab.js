import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { FilterSheet } from './FilterSheet';
import { Banner, IconButton } from '../../components';
import { SeminarEmptyState } from '../../components/Seminar/SeminarEmptyState';
import { useLocale } from '../../hooks/useLocale';
import { useUpcomingSeminars } from '../../hooks/useSeminars';
import { selectIsMember } from '../../store/sessionSlice';
import { filterUpcomingSeminars, groupByMonth, hasFilters, NO_FILTERS } from '../../utils/seminarLists';

/** Returns the SectionListScreen props of the upcoming seminars. */
export function useUpcomingTab({ now, filters, setFilters }) {
  const { t, formatDate } = useLocale();
  const navigation = useNavigation();
  const isMember = useSelector(selectIsMember);
  const resource = useUpcomingSeminars();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!isMember) {
    const openSignIn = () => navigation.navigate('SignIn', { isReturning: true });
    return { sections: [], emptyState: <SeminarEmptyState name="signedOut" onPress={openSignIn} /> };
  }

  const allSeminars = filterUpcomingSeminars(resource.data ?? [], NO_FILTERS, now);
  const seminars = filterUpcomingSeminars(allSeminars, filters, now);
  const isFiltered = hasFilters(filters);
  const clearFilters = () => setFilters(NO_FILTERS);
  return {
    resource,
    sections: groupByMonth(seminars).map(([month, items]) => ({ title: formatDate(month, 'month'), items })),
    actions: (
      <>
        <IconButton
          variant="header"
          icon={isFiltered ? 'filter-check' : 'tune-variant'}
          color={isFiltered ? 'gold' : 'onNavy'}
          label={t('common.filter')}
          onPress={() => setIsSheetOpen(true)}
        />
        {isSheetOpen && (
          <FilterSheet
            filters={filters}
            matchCount={seminars.length}
            onChange={setFilters}
            onClose={() => setIsSheetOpen(false)}
          />
        )}
      </>
    ),
    listHeader: isFiltered && seminars.length > 0 && (
      <Banner
        icon="filter-outline"
        message={t('seminars.filters.summary', {
          shownCount: seminars.length,
          totalCount: allSeminars.length,
        })}
        action={{ label: t('common.clearFilters'), onPress: clearFilters }}
      />
    ),
    emptyState: isFiltered ? (
      <SeminarEmptyState name="filtered" onPress={clearFilters} />
    ) : (
      <SeminarEmptyState name="upcoming" onPress={resource.refetch} />
    ),
  };
}
