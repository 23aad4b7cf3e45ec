import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppThunk } from '../state/store';

const STORAGE_KEY = 'capture/preferences';

/** Settings of this device, shared by its accounts. */
interface CapturePreferences {
  isStartNotificationEnabled: boolean;
  isFirstCaptureNoticeDismissed: boolean;
}

const initialState: CapturePreferences = {
  isStartNotificationEnabled: false,
  isFirstCaptureNoticeDismissed: false,
};

const capturePreferencesSlice = createSlice({
  name: 'capturePreferences',
  initialState,
  reducers: {
    preferencesChanged(state, { payload }: PayloadAction<Partial<CapturePreferences>>) {
      Object.assign(state, payload);
    },
  },
});

export const capturePreferencesReducer = capturePreferencesSlice.reducer;
const { preferencesChanged } = capturePreferencesSlice.actions;

export function restoreCapturePreferences(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { captureShortcuts, keyValueStore }) => {
    const json = await keyValueStore.getItem(STORAGE_KEY);
    if (json) dispatch(preferencesChanged(JSON.parse(json) as CapturePreferences));
    // The system removes the notification when the phone restarts.
    if (getState().capturePreferences.isStartNotificationEnabled) {
      await captureShortcuts.setStartNotificationEnabled(true);
    }
  };
}

export function saveCapturePreferences(changes: Partial<CapturePreferences>): AppThunk {
  return (dispatch, getState, { keyValueStore, reportError }) => {
    dispatch(preferencesChanged(changes));
    const json = JSON.stringify(getState().capturePreferences);
    keyValueStore.setItem(STORAGE_KEY, json).catch(reportError);
  };
}

/** Resolves to false when the notification permission is denied. */
export function setStartNotificationEnabled(isEnabled: boolean): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { captureShortcuts, permissions }) => {
    if (isEnabled && (await permissions.requestNotifications()) === 'denied') return false;
    await captureShortcuts.setStartNotificationEnabled(isEnabled);
    dispatch(saveCapturePreferences({ isStartNotificationEnabled: isEnabled }));
    return true;
  };
}
