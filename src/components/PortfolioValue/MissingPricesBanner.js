import { useTranslation } from 'react-i18next';

import { Banner } from '..';

/** Explains the missing values while `funds`, the result of `useFunds`, has neither live nor stored prices. */
export function MissingPricesBanner({ funds }) {
  const { t } = useTranslation();
  if (funds.data || funds.isLoading) return null;
  return (
    <Banner
      tone="warning"
      message={t('portfolios.pricesNotLoaded')}
      action={{ label: t('common.retry'), onPress: funds.refetch }}
    />
  );
}
