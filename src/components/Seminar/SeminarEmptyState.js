import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState/EmptyState';

const ICONS = {
  upcoming: 'calendar-blank-outline',
  filtered: 'filter-off-outline',
  registrations: 'ticket-confirmation-outline',
  notFound: 'calendar-search',
  signedOut: 'shield-lock-outline',
};

/** `name` is a key of ICONS and of the `seminars.empty` texts. */
export function SeminarEmptyState({ name, onPress }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ICONS[name]}
      title={t(`seminars.empty.${name}.title`)}
      message={t(`seminars.empty.${name}.message`)}
      action={{ label: t(`seminars.empty.${name}.action`), onPress }}
    />
  );
}
