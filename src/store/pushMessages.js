import { messageHandled, selectIsMessageHandled, selectIsUnlinkPending } from './notificationsSlice';
import { syncDevice } from './pushRegistration';
import { applySeminarMessage } from './seminarReminders';
import { selectMemberId } from './sessionSlice';
import { api } from '../services/api';

/**
 * `tags` is the server data that a message makes stale, and `applyPayload` a thunk creator for local changes.
 * The operating system stores a notification's data, so it receives only the payload's `idField`.
 */
const MESSAGE_EFFECTS = {
  seminar: { idField: 'seminarId', isForMember: true, tags: ['Seminars'], applyPayload: applySeminarMessage },
  switch: { idField: 'switchRef', isForMember: true, tags: ['Switches', 'Account'] },
  priceAlert: { idField: 'fundId', tags: ['Funds', 'Alerts'] },
};

const selectIsMemberLinked = (state) => selectMemberId(state) !== null && !selectIsUnlinkPending(state);

/** Refreshes the data that a message concerns and presents it, once however often it is delivered. */
const handleMessage =
  ({ id, kind, title, body, payload, silent, createdAt }) =>
  async (dispatch, getState, { platform: { notifications }, flushState }) => {
    // A database restored from a backup issues the same IDs again.
    const messageKey = `message:${id}:${createdAt}`;
    const effects = MESSAGE_EFFECTS[kind];
    if (!effects || selectIsMessageHandled(getState(), messageKey)) return;
    // A response that was in transit during a sign-out holds the previous member's messages.
    if (effects.isForMember && !selectIsMemberLinked(getState())) return;

    if (effects.applyPayload) await dispatch(effects.applyPayload(payload));
    dispatch(api.util.invalidateTags(effects.tags));
    if (!silent && (await notifications.getPermission()) === 'granted') {
      const data = { kind, payload: { [effects.idField]: payload[effects.idField] } };
      await notifications.present({ id: messageKey, title, body, data });
    }
    dispatch(messageHandled(messageKey));
    // The operating system can end the process as soon as the background task resolves.
    await flushState();
  };

/** Handles messages as they arrive. Returns a function that unsubscribes. */
export const subscribeToMessages =
  () =>
  (dispatch, _getState, { pushService }) =>
    pushService.onMessage((message) => dispatch(handleMessage(message)), {
      prepareDevice: () => dispatch(syncDevice()),
    });

/** Handles the undelivered messages once. Resolves to `{ error }`. */
export const readMessages =
  () =>
  async (dispatch, _getState, { pushService }) => {
    const { error } = await dispatch(syncDevice());
    return error ? { error } : pushService.readMessages((message) => dispatch(handleMessage(message)));
  };
