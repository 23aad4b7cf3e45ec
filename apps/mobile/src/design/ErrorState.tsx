import type { ReactElement } from 'react';

import { describeError } from '../api/errorMessages';
import { isConnectionError, isGoneError } from '../api/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { GoBackButton } from './GoBackButton';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps): ReactElement {
  if (isGoneError(error)) {
    return (
      <EmptyState
        illustration="search"
        tone="muted"
        title="No longer available"
        message="It was removed, or it’s no longer shared with you."
        action={<GoBackButton />}
      />
    );
  }
  const isOffline = isConnectionError(error);
  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      tone="muted"
      title={isOffline ? 'No connection' : 'Couldn’t load this'}
      message={describeError(error)}
      action={<Button label="Retry" icon="refresh" isLoading={isRetrying} onPress={onRetry} />}
    />
  );
}
