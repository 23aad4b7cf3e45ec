import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '../state/store';
import type { CaptureManifest } from './manifest';

const adapter = createEntityAdapter({
  selectId: (manifest: CaptureManifest) => manifest.contextId,
  sortComparer: (first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt),
});

/** The manifests of every account on this device, newest first. Write through `ManifestStore`. */
const manifestsSlice = createSlice({
  name: 'manifests',
  initialState: adapter.getInitialState(),
  reducers: {
    manifestSaved: (state, action: PayloadAction<CaptureManifest>) => adapter.setOne(state, action),
    manifestRemoved: (state, action: PayloadAction<string>) => adapter.removeOne(state, action),
  },
});

export const manifestsReducer = manifestsSlice.reducer;
export const { manifestSaved, manifestRemoved } = manifestsSlice.actions;

export const { selectAll: selectManifests, selectEntities: selectManifestsById } =
  adapter.getSelectors((state: RootState) => state.manifests);
