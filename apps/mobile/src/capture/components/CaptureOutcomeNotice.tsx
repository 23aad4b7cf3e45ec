import { useEffect, type ReactElement } from 'react';

import { useCurrentUser } from '../../auth/signedInScope';
import { ConfirmDialog, useToast } from '../../design';
import { navigateWhenReady } from '../../navigation/navigationRef';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { outcomeDismissed } from '../captureSlice';
import { getUnsavedMessage, SAVED_NOTICES } from '../captureTexts';

/** Tells the user why a capture ended by itself, or why it was not kept. */
export function CaptureOutcomeNotice(): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const user = useCurrentUser();
  const outcome = useAppSelector(state =>
    state.capture.outcomes.find(({ userId }) => userId === user.id)
  );
  const notice = outcome?.isSaved ? SAVED_NOTICES[outcome.reason] : undefined;

  useEffect(() => {
    if (!outcome || outcome.isSaved) return;
    showToast({ message: getUnsavedMessage(outcome.reason) });
    dispatch(outcomeDismissed(outcome.contextId));
  }, [dispatch, outcome, showToast]);

  return (
    <ConfirmDialog
      isVisible={notice !== undefined}
      onClose={() => outcome && dispatch(outcomeDismissed(outcome.contextId))}
      title={notice?.title ?? ''}
      message={notice?.message ?? ''}
      confirmLabel="View conversation"
      cancelLabel="Dismiss"
      onConfirm={() => outcome && navigateWhenReady('Context', { contextId: outcome.contextId })}
    />
  );
}
