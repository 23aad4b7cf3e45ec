import { useEffect, useState } from 'react';

import type { Point } from '../api/api.generated';
import { useSavePoint } from '../contexts/contextEdits';
import { useErrorToast, useToast } from '../design';

interface Completion {
  isDone: boolean;
  setDone: (isDone: boolean) => void;
}

/** The checkbox of a commitment. It changes at once, offers Undo, and reverts when saving fails. */
export function useCompletion({ id, done }: Pick<Point, 'id' | 'done'>): Completion {
  const savePoint = useSavePoint();
  const showToast = useToast();
  const showError = useErrorToast();
  const [isDone, setIsDone] = useState(done);
  useEffect(() => setIsDone(done), [done]);

  function setDone(nextDone: boolean): void {
    setIsDone(nextDone);
    savePoint(id, { done: nextDone }).then(
      () => {
        const action = { label: 'Undo', onPress: () => setDone(false) };
        if (nextDone) showToast({ message: 'Marked as done', action });
      },
      (error: unknown) => {
        setIsDone(!nextDone);
        showError(error);
      }
    );
  }

  return { isDone, setDone };
}
