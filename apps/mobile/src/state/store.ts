import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { api } from '../api/api.generated';
import { authReducer } from '../auth/authSlice';
import { capturePreferencesReducer } from '../capture/capturePreferences';
import { captureReducer } from '../capture/captureSlice';
import { manifestsReducer } from '../capture/manifestsSlice';
import { outboxReducer } from '../chat/outbox/outboxSlice';
import type { AppDependencies } from '../dependencies';
import { connectivityReducer } from './connectivitySlice';
import { workspaceReducer } from './workspaceSlice';

/** `api` holds all server data. The other slices hold the state of this device. */
const rootReducer = combineReducers({
  api: api.reducer,
  auth: authReducer,
  capture: captureReducer,
  capturePreferences: capturePreferencesReducer,
  connectivity: connectivityReducer,
  manifests: manifestsReducer,
  outbox: outboxReducer,
  workspace: workspaceReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, AppDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  AppDependencies,
  UnknownAction
>;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;

export function createAppStore(dependencies: AppDependencies): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks would walk whole transcripts on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // The default batches on animation frames, which stop while the app is in the background.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}
