import { Component, type PropsWithChildren } from 'react';
import { ErrorState } from './EmptyState';
import { Screen } from './Screen';

type ErrorBoundaryProps = PropsWithChildren<{ onError(error: unknown): void }>;

interface ErrorBoundaryState {
  failure: { error: unknown } | null;
}

/** Replaces a crashed tree with an error state; Retry mounts it again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { failure: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { failure: { error } };
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    const { failure } = this.state;
    return failure ? (
      <Screen>
        <ErrorState error={failure.error} onRetry={() => this.setState({ failure: null })} />
      </Screen>
    ) : (
      this.props.children
    );
  }
}
