import { Component, type ReactNode } from 'react';

import { EmptyState } from '../ui/EmptyState';
import { Screen, ScreenScrollView } from '../ui/Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Recovery remounts the children, so the navigator restarts at Home. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ScreenScrollView>
          <EmptyState
            icon="circle-alert"
            title="This screen could not be shown"
            message="Your progress and notes are not affected."
            action={{ label: 'Back to Home', onPress: () => this.setState({ hasError: false }) }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
}
