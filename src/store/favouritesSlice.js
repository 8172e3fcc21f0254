import { createSlice } from '@reduxjs/toolkit';

export const favouritesSlice = createSlice({ name: 'favourites', initialState: {}, reducers: {} });
