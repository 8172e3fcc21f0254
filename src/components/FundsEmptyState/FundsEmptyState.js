import { useTranslation } from 'react-i18next';

import { EmptyState } from '..';

/** The empty state of a fund list. `onClear` resets the search `query` and the filters. */
export function FundsEmptyState({ query, hasFilters, onClear }) {
  const { t } = useTranslation();
  if (query === '' && !hasFilters) {
    return (
      <EmptyState
        icon="chart-box-outline"
        title={t('funds.empty.title')}
        message={t('funds.empty.message')}
      />
    );
  }
  return (
    <EmptyState
      icon="magnify"
      title={t('funds.noMatches.title')}
      message={t(hasFilters ? 'funds.noMatches.filterMessage' : 'funds.noMatches.searchMessage')}
      action={{ label: t('funds.showAll'), variant: 'secondary', onPress: onClear }}
    />
  );
}
