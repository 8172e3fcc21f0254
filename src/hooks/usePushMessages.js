import { MESSAGE_KINDS } from '@banyan/domain/messageKinds';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useIsOnline } from './useIsOnline';
import { usePlatform } from './usePlatform';
import { api } from '../services/api';
import { refreshNotificationPermission } from '../store/notificationPermission';
import { selectEnabledKinds } from '../store/notificationsSlice';
import { subscribeToMessages } from '../store/pushMessages';
import { selectIsMember, selectMemberId } from '../store/sessionSlice';
import { selectLanguage } from '../store/settingsSlice';

/** The payload of a notification is the parameters of its route. */
const TAP_ROUTE_NAMES = { seminar: 'SeminarDetail', switch: 'SwitchDetail', priceAlert: 'FundDetail' };

const selectIsInForeground = (state) => state[api.reducerPath].config.focused;

function useNotificationSetup() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { backgroundTask, notifications } = usePlatform();

  useEffect(() => {
    MESSAGE_KINDS.forEach((kind) =>
      notifications.setChannelName(kind, t(`notifications.kinds.${kind}.title`)),
    );
  }, [notifications, t]);

  useEffect(() => {
    dispatch(refreshNotificationPermission());
    backgroundTask.register();
  }, [backgroundTask, dispatch]);
}

function useMessageSubscription() {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const isInForeground = useSelector(selectIsInForeground);
  const isMember = useSelector(selectIsMember);
  const memberId = useSelector(selectMemberId);
  const language = useSelector(selectLanguage);
  const enabledKinds = useSelector(selectEnabledKinds);

  // A subscription first syncs the device, with retries, so it restarts whenever the server's record is stale.
  useEffect(() => {
    if (isOnline && isInForeground) return dispatch(subscribeToMessages());
  }, [dispatch, isOnline, isInForeground, isMember, memberId, language, enabledKinds]);
}

function useNotificationTaps() {
  const navigation = useNavigation();
  const { notifications } = usePlatform();
  useEffect(
    () =>
      notifications.addTapListener(({ kind, payload }) =>
        navigation.navigate(TAP_ROUTE_NAMES[kind], payload),
      ),
    [navigation, notifications],
  );
}

/** Receives messages while the app is open, and opens the screen of a tapped notification. Mount it once. */
export function usePushMessages() {
  useNotificationSetup();
  useMessageSubscription();
  useNotificationTaps();
}
