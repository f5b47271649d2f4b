import { Component } from 'react';
import type { ReactNode } from 'react';

type ErrorBoundaryProps = {
  children: ReactNode;
  fallback: (retry: () => void) => ReactNode;
};

type ErrorBoundaryState = { hasCrashed: boolean };

/** Nothing is reported anywhere: the app has no tracking. */
export default class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  constructor(props: ErrorBoundaryProps) {
    super(props);
    this.state = { hasCrashed: false };
  }

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    const { children, fallback } = this.props;
    const { hasCrashed } = this.state;
    return hasCrashed
      ? fallback(() => this.setState({ hasCrashed: false }))
      : children;
  }
}
