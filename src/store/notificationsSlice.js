import { MESSAGE_KINDS } from '@banyan/domain/messageKinds';
import { createSelector, createSlice } from '@reduxjs/toolkit';

import { memberRemoved } from './sessionSlice';

// Twice the API's page size. Only the messages of an unacknowledged page are delivered again.
const MAX_HANDLED_MESSAGE_COUNT = 200;

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: {
    permission: 'undetermined',
    disabledKinds: [],
    handledMessageKeys: [],
    // True from the member's removal until the server has unlinked the device.
    isUnlinkPending: false,
  },
  reducers: {
    permissionChanged(state, { payload: permission }) {
      state.permission = permission;
    },
    kindToggled(state, { payload: kind }) {
      state.disabledKinds = state.disabledKinds.includes(kind)
        ? state.disabledKinds.filter((disabledKind) => disabledKind !== kind)
        : [...state.disabledKinds, kind];
    },
    messageHandled(state, { payload: messageKey }) {
      state.handledMessageKeys = [...state.handledMessageKeys, messageKey].slice(-MAX_HANDLED_MESSAGE_COUNT);
    },
    deviceUnlinked(state) {
      state.isUnlinkPending = false;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(memberRemoved, (state) => {
      state.isUnlinkPending = true;
    }),
  selectors: {
    selectPermission: (state) => state.permission,
    selectIsKindEnabled: (state, kind) => !state.disabledKinds.includes(kind),
    selectEnabledKinds: createSelector(
      (state) => state.disabledKinds,
      (disabledKinds) => MESSAGE_KINDS.filter((kind) => !disabledKinds.includes(kind)),
    ),
    selectIsMessageHandled: (state, messageKey) => state.handledMessageKeys.includes(messageKey),
    selectIsUnlinkPending: (state) => state.isUnlinkPending,
  },
});

export const { permissionChanged, kindToggled, messageHandled, deviceUnlinked } = notificationsSlice.actions;
export const {
  selectPermission,
  selectIsKindEnabled,
  selectEnabledKinds,
  selectIsMessageHandled,
  selectIsUnlinkPending,
} = notificationsSlice.selectors;
