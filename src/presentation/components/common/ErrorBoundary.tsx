import { Component, type ReactNode } from 'react';
import { recoveryMessages } from '../../i18n/recoveryMessages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { PlainScreen } from './PlainScreen';
import { ScrollContent } from './ScrollContent';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    const { title, message, action } = recoveryMessages.crash;
    return (
      <PlainScreen>
        <ScrollContent>
          <EmptyState illustration="mountain" title={title} message={message}>
            <Button
              label={action}
              onPress={() => this.setState({ hasError: false })}
            />
          </EmptyState>
        </ScrollContent>
      </PlainScreen>
    );
  }
}
