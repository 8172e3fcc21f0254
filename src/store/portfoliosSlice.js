import { createSlice } from '@reduxjs/toolkit';

export const portfoliosSlice = createSlice({ name: 'portfolios', initialState: {}, reducers: {} });
