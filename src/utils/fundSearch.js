import { groups } from 'd3-array';

export const RISK_CLASSES = [1, 2, 3, 4, 5, 6, 7];

// NFKC folds the full-width letters, digits and brackets that a Chinese keyboard types.
const normaliseText = (text) => text.normalize('NFKC').toLowerCase();

/** Returns the `records` whose English or Chinese name has every word of `query`, in any order. */
export function searchByName(records, query) {
  const words = normaliseText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return records;
  return records.filter((record) => {
    const names = normaliseText(`${record.name_en} ${record.name_zh ?? ''}`);
    return words.every((word) => names.includes(word));
  });
}

/** An empty `schemeIds` or `riskClasses` admits every fund. A null in `riskClasses` admits unrated funds. */
export function filterFunds(funds, { schemeIds, riskClasses }) {
  const isAdmitted = (values, value) => values.length === 0 || values.includes(value);
  return funds.filter(
    (fund) => isAdmitted(schemeIds, fund.schemeId) && isAdmitted(riskClasses, fund.riskClass),
  );
}

/** Returns the sections, `[{ title, items }]`, of the schemes that have any of `funds`. */
export function groupByScheme(funds, getSchemeName) {
  return groups(funds, (fund) => fund.schemeId).map(([schemeId, items]) => ({
    title: getSchemeName(schemeId),
    items,
  }));
}
