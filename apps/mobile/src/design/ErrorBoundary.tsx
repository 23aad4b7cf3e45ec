import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: (error: unknown) => void;
  /** Shown below the error message. */
  fallbackFooter?: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that failed to render. Recording and uploads run outside React and continue. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          illustration="error"
          tone="muted"
          title="Something went wrong"
          message="Your conversations are safe. If you were recording, it’s still going."
          action={
            <Button label="Back to Home" onPress={() => this.setState({ hasError: false })} />
          }
        />
        {this.props.fallbackFooter}
      </Screen>
    );
  }
}
