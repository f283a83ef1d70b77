import { Component, type ReactNode } from 'react';
import type { CrashReporter } from '../ports/crashReporter';
import CrashView from './CrashView';

interface Props {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface State {
  hasError: boolean;
}

export default class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.crashReporter.report(error);
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashView onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
