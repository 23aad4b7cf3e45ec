import { useRef, useState } from 'react';

import { describeError } from '../api/errorMessages';
import { useErrorToast } from './useErrorToast';
import { useIsMountedRef } from './useIsMountedRef';

interface Submission {
  isSubmitting: boolean;
  /** The display text of the last failure. */
  errorMessage: string | null;
  /** Runs `write`, unless an earlier one is still pending. A rejection sets `errorMessage`. */
  submit: (write: () => Promise<unknown>) => void;
  clearError: () => void;
}

/** The progress and failure of a write that the user started. After unmount, a failure is a toast. */
export function useSubmission(): Submission {
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const showError = useErrorToast();
  const isPending = useRef(false);
  const isMounted = useIsMountedRef();

  async function runWrite(write: () => Promise<unknown>): Promise<void> {
    if (isPending.current) return;
    isPending.current = true;
    setIsSubmitting(true);
    setErrorMessage(null);
    try {
      await write();
    } catch (error) {
      if (isMounted.current) setErrorMessage(describeError(error));
      else showError(error);
    } finally {
      isPending.current = false;
      setIsSubmitting(false);
    }
  }

  return {
    isSubmitting,
    errorMessage,
    submit: write => void runWrite(write),
    clearError: () => setErrorMessage(null),
  };
}
