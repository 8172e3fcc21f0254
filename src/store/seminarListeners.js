import { isAnyOf } from '@reduxjs/toolkit';

import { requestNotificationPermission } from './notificationPermission';
import { kindToggled, permissionChanged, selectIsKindEnabled } from './notificationsSlice';
import { readRegistrations, storeChangedSeminar } from './seminarCache';
import { replaceReminders } from './seminarReminders';
import { memberRemoved, selectIsMember } from './sessionSlice';
import { languageSelected, selectLanguage } from './settingsSlice';
import { changeRegistration, getSeminarRegistrations } from '../services/seminarService';

async function handleRegistrationChange({ payload: seminar }, { dispatch, getState }) {
  if (!selectIsMember(getState())) return;
  await Promise.all([
    dispatch(storeChangedSeminar(seminar)),
    dispatch(replaceReminders([seminar], seminar.id)),
  ]);
  const expectsNotifications = seminar.registered || seminar.waitlistPosition !== null;
  if (expectsNotifications && selectIsKindEnabled(getState(), 'seminar')) {
    await dispatch(requestNotificationPermission());
  }
}

// Every launch selects the stored language again, which changes no reminder.
const isSettingChange = (action, state, previousState) =>
  isAnyOf(kindToggled, permissionChanged)(action) ||
  (languageSelected.match(action) && selectLanguage(state) !== selectLanguage(previousState));

async function handleSettingChange(_action, { dispatch, getState }) {
  const registrations = selectIsKindEnabled(getState(), 'seminar') ? await dispatch(readRegistrations()) : [];
  if (registrations) await dispatch(replaceReminders(registrations));
}

export const SEMINAR_LISTENERS = [
  { matcher: changeRegistration.matchFulfilled, effect: handleRegistrationChange },
  {
    matcher: getSeminarRegistrations.matchFulfilled,
    effect: ({ payload: registrations }, { dispatch }) => dispatch(replaceReminders(registrations)),
  },
  { predicate: isSettingChange, effect: handleSettingChange },
  { actionCreator: memberRemoved, effect: (_action, { dispatch }) => dispatch(replaceReminders([])) },
];
