import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import type { CaptureManifest } from './manifest';

const adapter = createEntityAdapter({
  selectId: (manifest: CaptureManifest) => manifest.contextId,
  sortComparer: (first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt),
});

/** The manifests of every account on this device, newest first. Write through `ManifestStore`. */
const manifestsSlice = createSlice({
  name: 'manifests',
  initialState: adapter.getInitialState(),
  reducers: { manifestSaved: adapter.setOne, manifestRemoved: adapter.removeOne },
});

export const manifestsReducer = manifestsSlice.reducer;
export const { manifestSaved, manifestRemoved } = manifestsSlice.actions;

export const { selectAll: selectManifests, selectEntities: selectManifestsById } =
  adapter.getSelectors(manifestsSlice.selectSlice);
