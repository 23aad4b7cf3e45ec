import {
  api,
  useUpdateContextMutation,
  useUpdatePointMutation,
  type ContextChanges,
  type PointChanges,
} from '../api/api.generated';
import { useAppDispatch } from '../state/hooks';

export const MAX_POINT_LENGTH = 1000;

/** Writes the response to the cache, so the old value does not show until the refetch ends. */
export function useSaveContext(id: string): (contextChanges: ContextChanges) => Promise<void> {
  const dispatch = useAppDispatch();
  const [updateContext] = useUpdateContextMutation();
  return async contextChanges => {
    const context = await updateContext({ id, contextChanges }).unwrap();
    dispatch(api.util.updateQueryData('getContext', { id }, () => context));
  };
}

/** Like `useSaveContext`, for one point. */
export function useSavePoint(): (id: string, pointChanges: PointChanges) => Promise<void> {
  const dispatch = useAppDispatch();
  const [updatePoint] = useUpdatePointMutation();
  return async (id, pointChanges) => {
    const savedPoint = await updatePoint({ id, pointChanges }).unwrap();
    dispatch(
      api.util.updateQueryData('getContext', { id: savedPoint.contextId }, context => {
        context.points = context.points.map(point => (point.id === id ? savedPoint : point));
      })
    );
  };
}
