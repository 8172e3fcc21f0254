import { useTranslation } from 'react-i18next';

import { EmptyState } from '..';

/** The empty state of a fund list. With `isFiltered`, a search or filter hides the funds and `onClear` resets it. */
export function FundsEmptyState({ isFiltered, onClear }) {
  const { t } = useTranslation();
  if (!isFiltered) {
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
      message={t('funds.noMatches.message')}
      action={{ label: t('funds.showAll'), variant: 'secondary', onPress: onClear }}
    />
  );
}
