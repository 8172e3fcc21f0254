import { permissionChanged, selectPermission } from './notificationsSlice';

const storePermission = (permission) => (dispatch, getState) => {
  if (permission !== selectPermission(getState())) dispatch(permissionChanged(permission));
  return permission;
};

/** Reads the permission, which the user can change in the system settings at any time, and resolves to it. */
export const refreshNotificationPermission =
  () =>
  async (dispatch, _getState, { platform }) =>
    dispatch(storePermission(await platform.notifications.getPermission()));

/** Shows the system's prompt if the user has not answered it. Resolves to the permission. */
export const requestNotificationPermission =
  () =>
  async (dispatch, _getState, { platform }) => {
    const permission = await dispatch(refreshNotificationPermission());
    if (permission !== 'undetermined') return permission;
    return dispatch(storePermission(await platform.notifications.requestPermission()));
  };
