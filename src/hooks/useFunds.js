import { group } from 'd3-array';
import { useMemo } from 'react';

import { useLocale } from './useLocale';
import { useResource } from './useResource';
import { getFunds } from '../services/fundService';

const MAX_CACHE_AGE_SECONDS = 60;

const indexById = (records = []) => new Map(records.map((record) => [record.id, record]));

/**
 * Returns the `GET /funds` resource with lookups by ID, which are also under `lookups` as one memoised object.
 * Each call refetches, so call it once per screen. `options` are those of `useResource`.
 */
export function useFunds(options) {
  const resource = useResource(getFunds, undefined, options);
  const { t, localiseField } = useLocale();
  const { data } = resource;

  const lookups = useMemo(() => {
    const fundsById = indexById(data?.items);
    const schemesById = indexById(data?.schemes);
    const getName = (record) => (record ? localiseField(record, 'name') : t('common.nameUnavailable'));
    const getSchemeName = (schemeId) => getName(schemesById.get(schemeId));
    const fundsByName = group(data?.items ?? [], getName);
    return {
      findFund: (fundId) => fundsById.get(fundId),
      getFundName: (fundId) => getName(fundsById.get(fundId)),
      getSchemeName,
      /** For a list that mixes schemes: adds the scheme to a name that two of them use, as statutory names are. */
      getUniqueFundName(fundId) {
        const fund = fundsById.get(fundId);
        const fundName = getName(fund);
        return fundsByName.get(fundName)?.length > 1
          ? t('funds.nameWithScheme', { fundName, schemeName: getSchemeName(fund.schemeId) })
          : fundName;
      },
    };
  }, [data, localiseField, t]);

  return { ...resource, ...lookups, lookups };
}

/** As `useFunds`, for a screen that takes its prices from another response, so a recent list needs no request. */
export function useCachedFunds() {
  return useFunds({ maxAgeSeconds: MAX_CACHE_AGE_SECONDS });
}
