import { refreshNotificationPermission } from './notificationPermission';
import { memberRemoved } from './sessionSlice';
import { api } from '../services/api';

export const NOTIFICATION_LISTENERS = [
  {
    actionCreator: api.internalActions.onFocus,
    effect: (_action, { dispatch }) => dispatch(refreshNotificationPermission()),
  },
  { actionCreator: memberRemoved, effect: (_action, { extra }) => extra.platform.notifications.dismissAll() },
];
