import { useRef, useState } from 'react';

import { describeError } from '../api/errorMessages';

interface Submission {
  isSubmitting: boolean;
  /** The last failure, worded for the user. */
  errorMessage: string | null;
  /** Runs `write`, unless an earlier one is still pending. A rejection sets `errorMessage`. */
  submit: (write: () => Promise<unknown>) => void;
  clearError: () => void;
}

/** The progress and failure of a write that the user started. */
export function useSubmission(): Submission {
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isPending = useRef(false);

  async function runWrite(write: () => Promise<unknown>): Promise<void> {
    if (isPending.current) return;
    isPending.current = true;
    setIsSubmitting(true);
    setErrorMessage(null);
    try {
      await write();
    } catch (error) {
      setErrorMessage(describeError(error));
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
