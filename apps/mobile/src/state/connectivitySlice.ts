import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isNetworkAvailable: true, isServerReachable: true },
  reducers: {
    networkAvailabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isNetworkAvailable = payload;
    },
    /** Whether the last request got a response from the API. */
    serverReachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isServerReachable = payload;
    },
  },
  selectors: {
    selectIsOffline: state => !state.isNetworkAvailable || !state.isServerReachable,
  },
});

export const connectivityReducer = connectivitySlice.reducer;
export const { networkAvailabilityChanged, serverReachabilityChanged } = connectivitySlice.actions;
export const { selectIsOffline } = connectivitySlice.selectors;
