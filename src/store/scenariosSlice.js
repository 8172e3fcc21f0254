import { createSlice } from '@reduxjs/toolkit';

export const scenariosSlice = createSlice({ name: 'scenarios', initialState: {}, reducers: {} });
