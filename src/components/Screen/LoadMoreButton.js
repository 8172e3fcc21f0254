import { useTranslation } from 'react-i18next';

import { Button } from '../Button/Button';

export function LoadMoreButton({ resource }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      label={t('common.loadMore')}
      isPending={resource.isFetching}
      onPress={resource.loadNextPage}
    />
  );
}
