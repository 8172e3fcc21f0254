import { groupByScheme } from '../../utils/fundSearch';

/** Returns the sections of `funds`: held, then favourite, then the rest by scheme. Each fund appears once. */
export function groupByRelevance(funds, { accounts = [], favourites, getSchemeName, t }) {
  const collectFundIds = (records) => new Set(records.map(({ fundId }) => fundId));
  const heldIds = collectFundIds(accounts.flatMap((account) => account.holdings));
  const favouriteIds = collectFundIds(favourites);
  const unheldFunds = funds.filter(({ id }) => !heldIds.has(id));
  return [
    { title: t('factsheets.sections.held'), items: funds.filter(({ id }) => heldIds.has(id)) },
    { title: t('funds.favourites.title'), items: unheldFunds.filter(({ id }) => favouriteIds.has(id)) },
    ...groupByScheme(
      unheldFunds.filter(({ id }) => !favouriteIds.has(id)),
      getSchemeName,
    ),
  ].filter(({ items }) => items.length > 0);
}
