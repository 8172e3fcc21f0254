import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { usePlatform } from '../../hooks/usePlatform';
import { requestNotificationPermission } from '../../store/notificationPermission';
import { kindToggled, selectIsKindEnabled, selectPermission } from '../../store/notificationsSlice';

/** Returns the `{ label, onPress }` that switches notifications of price alerts on, or null if they are on. */
export function useEnableNotificationsAction() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { linking } = usePlatform();
  const permission = useSelector(selectPermission);
  const isKindEnabled = useSelector((state) => selectIsKindEnabled(state, 'priceAlert'));

  if (permission === 'denied') return { label: t('notifications.settings'), onPress: linking.openSettings };
  const label = t('notifications.turnOn');
  if (permission !== 'granted') return { label, onPress: () => dispatch(requestNotificationPermission()) };
  return isKindEnabled ? null : { label, onPress: () => dispatch(kindToggled('priceAlert')) };
}
