import { useEffect, useEffectEvent, useState } from 'react';

import { describeError } from '../../api/errorMessages';
import { useIsMountedRef, useToast } from '../../design';
import { useDependencies } from '../../state/hooks';
import { useEditingState } from './useEditingState';

interface InlineEditOptions {
  value: string;
  onSave: (text: string) => Promise<void>;
  /** By default, empty text reverts to `value`. */
  allowsEmpty?: boolean;
}

interface InlineEdit {
  /** The unsaved draft if there is one, or else `value`. */
  text: string;
  isEditing: boolean;
  isSaving: boolean;
  errorMessage: string | null;
  startEditing: () => void;
  changeText: (text: string) => void;
  /** Also saves the draft. */
  stopEditing: () => void;
  saveDraft: () => void;
}

/** A draft that is kept until it is saved, and that is also saved on leaving the screen or the app. */
export function useInlineEdit({ value, onSave, allowsEmpty }: InlineEditOptions): InlineEdit {
  const { appLifecycle } = useDependencies();
  const showToast = useToast();
  const [isEditing, setIsEditing] = useEditingState();
  const [draft, setDraft] = useState<string | null>(null);
  const [submittedDraft, setSubmittedDraft] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isMounted = useIsMountedRef();

  async function submitDraft(text: string): Promise<void> {
    setSubmittedDraft(text);
    try {
      await onSave(text.trim());
      setDraft(currentDraft => (currentDraft === text ? null : currentDraft));
    } catch (error) {
      setErrorMessage(describeError(error));
      if (!isMounted.current) {
        const action = { label: 'Retry', onPress: () => void submitDraft(text) };
        showToast({ message: 'Your edit wasn’t saved', action });
      }
    } finally {
      setSubmittedDraft(latestDraft => (latestDraft === text ? null : latestDraft));
    }
  }

  function saveDraft(): void {
    if (draft === null || draft === submittedDraft) return;
    setErrorMessage(null);
    // A pending save is about to replace `value`, so a return to `value` needs a request too.
    const isUnchanged = draft.trim() === value && submittedDraft === null;
    if (isUnchanged || (draft.trim() === '' && !allowsEmpty)) setDraft(null);
    else void submitDraft(draft);
  }

  const saveLatestDraft = useEffectEvent(saveDraft);
  useEffect(() => {
    const unsubscribe = appLifecycle.subscribe(isForeground => {
      if (!isForeground) saveLatestDraft();
    });
    return () => {
      unsubscribe();
      saveLatestDraft();
    };
  }, [appLifecycle]);

  return {
    text: draft ?? value,
    isEditing,
    isSaving: submittedDraft !== null,
    errorMessage,
    startEditing: () => setIsEditing(true),
    changeText: setDraft,
    stopEditing() {
      setIsEditing(false);
      saveDraft();
    },
    saveDraft,
  };
}
