import { createSlice } from '@reduxjs/toolkit';

export const goalSlice = createSlice({ name: 'goal', initialState: {}, reducers: {} });
