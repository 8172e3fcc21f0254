import { useNavigation } from '@react-navigation/native';

import { useLocale } from '../../hooks/useLocale';
import { Banner } from '../Banner/Banner';

/** Gives the as-of time of registrations that are shown without a session. */
export function StoredRegistrationsBanner({ asOf }) {
  const { t, formatDate } = useLocale();
  const navigation = useNavigation();
  return (
    <Banner
      icon="lock-clock"
      message={t('seminars.signIn.storedAsOf', { time: formatDate(asOf, 'dateTime') })}
      action={{
        label: t('seminars.signIn.action'),
        onPress: () => navigation.navigate('SignIn', { isReturning: true }),
      }}
    />
  );
}
