import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '..';

/** Shows the `failure` of `useOpenFactsheet`, if there is one, with Retry. */
export function FactsheetErrorDialog({ failure }) {
  const { t } = useTranslation();
  if (!failure) return null;
  return (
    <ConfirmDialog
      title={t('factsheets.openFailed')}
      message={t(`factsheets.errors.${failure.errorCode}`)}
      confirmButton={{ label: t('common.retry'), onPress: failure.retry }}
      cancelLabel={t('common.close')}
      onCancel={failure.dismiss}
    />
  );
}
