import { useCallback } from 'react';

import { describeError } from '../api/errorMessages';
import { useToast } from './ToastProvider';

/** Reports the failure of a write that has no form in which to show it. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return useCallback(error => showToast({ message: describeError(error) }), [showToast]);
}
