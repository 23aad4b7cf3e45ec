import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { api, type Workspace } from '../api/api.generated';
import { signedIn, signedOut } from '../auth/authSlice';
import type { RootState } from './store';

interface WorkspaceState {
  /** True until the selection stored for the signed-in user has been read. */
  isRestoring: boolean;
  selectedId: string | null;
}

const initialState: WorkspaceState = { isRestoring: true, selectedId: null };

const workspaceSlice = createSlice({
  name: 'workspace',
  initialState,
  reducers: {
    /** Null means that the user has not used this device before. */
    workspaceSelected: (_state, { payload: selectedId }: PayloadAction<string | null>) => ({
      isRestoring: false,
      selectedId,
    }),
  },
  extraReducers: builder => builder.addMatcher(isAnyOf(signedIn, signedOut), () => initialState),
});

export const workspaceReducer = workspaceSlice.reducer;
export const { workspaceSelected } = workspaceSlice.actions;

const selectWorkspacesResult = api.endpoints.listWorkspaces.select();

/**
 * The selected workspace or, on a new device, the user's first team. When that membership has
 * ended, the personal workspace. Null while signed out or loading.
 */
export function selectCurrentWorkspace(state: RootState): Workspace | null {
  const { isRestoring, selectedId } = state.workspace;
  if (isRestoring || state.auth.session === null) return null;

  const workspaces = selectWorkspacesResult(state).data?.items ?? [];
  const preferredWorkspace = workspaces.find(workspace =>
    selectedId === null ? !workspace.isPersonal : workspace.id === selectedId
  );
  return preferredWorkspace ?? workspaces.find(workspace => workspace.isPersonal) ?? null;
}
