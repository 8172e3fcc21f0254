import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner } from '../../components';
import { IconLine } from '../../components/Seminar/IconLine';
import { selectIsKindEnabled, selectPermission } from '../../store/notificationsSlice';

const selectHasReminders = (state) =>
  selectPermission(state) === 'granted' && selectIsKindEnabled(state, 'seminar');

export function ReminderStatus() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasReminders = useSelector(selectHasReminders);
  if (hasReminders) return <IconLine icon="bell-ring-outline">{t('seminars.reminders.on')}</IconLine>;
  return (
    <Banner
      icon="bell-off-outline"
      message={t('seminars.reminders.off')}
      action={{
        label: t('seminars.reminders.turnOn'),
        onPress: () => navigation.navigate('NotificationSettings'),
      }}
    />
  );
}
