import { createSlice } from '@reduxjs/toolkit';

/** The result of the latest scan or pick, by cart type. */
export const scanResultsSlice = createSlice({
  name: 'scanResults',
  initialState: {},
  reducers: {
    setScanResult(state, { payload }) {
      state[payload.cartType] = payload.result;
    },
    clearScanResult(state, { payload: cartType }) {
      delete state[cartType];
    },
  },
  selectors: {
    selectScanResult: (state, cartType) => state[cartType],
  },
});

export const { setScanResult, clearScanResult } = scanResultsSlice.actions;

export const { selectScanResult } = scanResultsSlice.selectors;
