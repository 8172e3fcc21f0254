import { selectIsKindEnabled } from './notificationsSlice';
import { updateRegistrations } from './seminarCache';
import { selectMemberId } from './sessionSlice';
import { selectLanguage } from './settingsSlice';
import { buildReminders } from '../utils/seminarReminders';
import { createSerialQueue } from '../utils/serialQueue';

const enqueue = createSerialQueue();

/**
 * Makes the scheduled reminders those of `seminars`. With `seminarId`, the reminders of other seminars stay.
 * A reminder that the system refuses is tried again on the next call.
 */
export const replaceReminders =
  (seminars, seminarId) =>
  (_dispatch, getState, { platform: { notifications } }) =>
    enqueue(async () => {
      const scheduledNotifications = await notifications.listScheduled();
      const state = getState();
      const isEnabled = selectMemberId(state) !== null && selectIsKindEnabled(state, 'seminar');
      const reminders = isEnabled ? buildReminders(seminars, selectLanguage(state), Date.now()) : [];
      const obsoleteNotifications = scheduledNotifications
        .filter(
          ({ data }) => data?.kind === 'seminar' && (!seminarId || data.payload.seminarId === seminarId),
        )
        .filter(({ id }) => !reminders.some((reminder) => reminder.id === id));
      await Promise.allSettled([
        ...obsoleteNotifications.map(({ id }) => notifications.cancel(id)),
        ...reminders.map((reminder) => notifications.schedule(reminder)),
      ]);
    });

/** Corrects the reminders and the stored registration from a push message's `payload`. It needs no session. */
export const applySeminarMessage =
  ({ seminarId, event, revision, isSilent, ...fields }) =>
  async (dispatch) => {
    const seminar = { ...fields, id: seminarId };
    await Promise.all([
      dispatch(replaceReminders([seminar], seminarId)),
      dispatch(updateRegistrations(seminar)),
    ]);
  };
