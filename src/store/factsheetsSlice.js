import { createSlice } from '@reduxjs/toolkit';

export const factsheetsSlice = createSlice({ name: 'factsheets', initialState: {}, reducers: {} });
