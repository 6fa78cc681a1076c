import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

/** Something suggests that the server has come or gone, so it is asked. */
export const connectionDoubted = createAction('connection/doubted');

export const connection = createSlice({
  name: 'connection',
  initialState: { online: true },
  reducers: {
    probed(state, { payload: answered }: PayloadAction<boolean>) {
      state.online = answered;
    },
  },
  selectors: { isOnline: (state) => state.online },
});

/** False while the server does not answer, whether the device or the server is to blame. */
export const useOnline = (): boolean => useSelector(connection.selectors.isOnline);
