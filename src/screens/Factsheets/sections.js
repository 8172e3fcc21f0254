import { groupByScheme } from '../../utils/fundSearch';

const collectFundIds = (records) => new Set(records.map(({ fundId }) => fundId));

const createSection = (title, items, getName) => ({
  title,
  items: items.map((fund) => ({ id: fund.id, name: getName(fund.id), fund })),
});

/**
 * Returns the sections of `matches`: held, then favourite, then the rest by scheme. Each fund appears once, as
 * `{ id, name, fund }`.
 */
export function groupByRelevance(matches, { accounts = [], favourites, names, t }) {
  const { getFundName, getSchemeName, getUniqueFundName } = names;
  const heldIds = collectFundIds(accounts.flatMap((account) => account.holdings));
  const favouriteIds = collectFundIds(favourites);
  const heldFunds = matches.filter(({ id }) => heldIds.has(id));
  const favouriteFunds = matches.filter(({ id }) => !heldIds.has(id) && favouriteIds.has(id));
  const otherFunds = matches.filter(({ id }) => !heldIds.has(id) && !favouriteIds.has(id));
  return [
    createSection(t('factsheets.sections.held'), heldFunds, getUniqueFundName),
    createSection(t('funds.favourites.title'), favouriteFunds, getUniqueFundName),
    ...groupByScheme(otherFunds, getSchemeName).map(({ title, items }) =>
      createSection(title, items, getFundName),
    ),
  ].filter(({ items }) => items.length > 0);
}
