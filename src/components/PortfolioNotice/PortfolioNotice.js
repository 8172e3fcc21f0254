import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '..';

/** Replaces a portfolio screen that cannot be shown, and leads to the list of portfolios. */
export function PortfolioNotice({ title, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('portfolios.title')}>
      <EmptyState
        icon="briefcase-outline"
        title={title}
        message={message}
        action={{ label: t('portfolios.viewAll'), onPress: () => navigation.popTo('Portfolios') }}
      />
    </Screen>
  );
}
