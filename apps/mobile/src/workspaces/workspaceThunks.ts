import { api, type Workspace } from '../api/api.generated';
import type { AppThunk } from '../state/store';
import { workspaceSelected } from '../state/workspaceSlice';

/** Switches to a workspace that the user has just created or joined, without waiting for the list. */
export function enterWorkspace(workspace: Workspace): AppThunk<void> {
  return dispatch => {
    dispatch(
      api.util.updateQueryData('listWorkspaces', undefined, ({ items }) => {
        if (!items.some(({ id }) => id === workspace.id)) items.push(workspace);
      })
    );
    dispatch(workspaceSelected(workspace.id));
  };
}
