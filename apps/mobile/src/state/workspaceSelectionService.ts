import { selectUserId } from '../auth/authSlice';
import { createService, type Service, type ServiceContext } from './service';
import { watchState } from './watchState';
import { selectCurrentWorkspace, workspaceSelected } from './workspaceSlice';

/** Remembers each user's last workspace on this device. */
export function startWorkspaceSelectionService({ store, dependencies }: ServiceContext): Service {
  const { keyValueStore, reportError } = dependencies;

  async function restoreSelection(userId: string): Promise<void> {
    const workspaceId = await keyValueStore.getItem(getStorageKey(userId)).catch(reportError);
    const state = store.getState();
    if (selectUserId(state) === userId && state.workspace.isRestoring) {
      store.dispatch(workspaceSelected(workspaceId ?? null));
    }
  }

  return createService([
    watchState(store, selectUserId, userId => {
      if (userId !== null) void restoreSelection(userId);
    }),
    watchState(store, selectCurrentWorkspace, workspace => {
      const state = store.getState();
      const userId = selectUserId(state);
      if (workspace === null || userId === null) return;
      // Selecting the default keeps it current when the user later joins a team.
      if (state.workspace.selectedId === null) store.dispatch(workspaceSelected(workspace.id));
      keyValueStore.setItem(getStorageKey(userId), workspace.id).catch(reportError);
    }),
  ]);
}

function getStorageKey(userId: string): string {
  return `workspace/${userId}`;
}
