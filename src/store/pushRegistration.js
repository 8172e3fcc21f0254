import { deviceUnlinked, selectEnabledKinds, selectIsUnlinkPending } from './notificationsSlice';
import { selectLanguage } from './settingsSlice';
import { accessTokenRejected } from '../services/api';

/** Updates the server's record of the device: its member, language and enabled kinds. Resolves to `{ error }`. */
export const syncDevice =
  () =>
  async (dispatch, getState, { credentials, pushService }) => {
    if (selectIsUnlinkPending(getState())) {
      const { error } = await pushService.unregister();
      if (error) return { error };
      dispatch(deviceUnlinked());
    }
    const accessToken = credentials.getAccessToken();
    const { error } = await pushService.register({
      language: selectLanguage(getState()),
      enabledKinds: selectEnabledKinds(getState()),
    });
    if (error?.status === 401 && accessToken === credentials.getAccessToken())
      dispatch(accessTokenRejected());
    return { error };
  };
