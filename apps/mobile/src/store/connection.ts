import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

export const connection = createSlice({
  name: 'connection',
  initialState: { hasNetwork: true, serverAnswers: true },
  reducers: {
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasNetwork = payload;
    },
    serverAnswered(state, { payload }: PayloadAction<boolean>) {
      state.serverAnswers = payload;
    },
  },
  selectors: { isOnline: (state) => state.hasNetwork && state.serverAnswers },
});

/** False when the device has no network or the server does not answer. */
export const useOnline = (): boolean => useSelector(connection.selectors.isOnline);
