import { createSlice } from '@reduxjs/toolkit';

const connectivitySlice = createSlice({
  name: 'connectivity',
  // Screens assume a connection until the first report, so that "Offline" does not flash at launch.
  initialState: { isOnline: true, isKnown: false },
  reducers: {
    setIsOnline: (_state, { payload: isOnline }) => ({ isOnline, isKnown: true }),
  },
});

export const connectivityReducer = connectivitySlice.reducer;
export const { setIsOnline } = connectivitySlice.actions;

export const selectIsOnline = state => state.connectivity.isOnline;
export const selectIsKnownOnline = state => state.connectivity.isKnown && selectIsOnline(state);
