import { createSlice } from '@reduxjs/toolkit';

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: { permission: 'undetermined', disabledKinds: [] },
  reducers: {
    permissionChanged(state, { payload: permission }) {
      state.permission = permission;
    },
    kindToggled(state, { payload: kind }) {
      state.disabledKinds = state.disabledKinds.includes(kind)
        ? state.disabledKinds.filter((disabledKind) => disabledKind !== kind)
        : [...state.disabledKinds, kind];
    },
  },
  selectors: {
    selectPermission: (state) => state.permission,
    selectIsKindEnabled: (state, kind) => !state.disabledKinds.includes(kind),
  },
});

export const { permissionChanged, kindToggled } = notificationsSlice.actions;
export const { selectPermission, selectIsKindEnabled } = notificationsSlice.selectors;
