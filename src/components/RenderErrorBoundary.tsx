import { Component, type ReactNode } from 'react';
import { Platform } from 'react-native';
import Button from './Button';
import EmptyState from './EmptyState';

interface RenderErrorBoundaryState {
  hasError: boolean;
}

export default class RenderErrorBoundary extends Component<
  { children: ReactNode },
  RenderErrorBoundaryState
> {
  state: RenderErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): RenderErrorBoundaryState {
    return { hasError: true };
  }

  // A browser caches a failed `import()` until the page is loaded again.
  retryRendering = (): void =>
    Platform.OS === 'web'
      ? location.reload()
      : this.setState({ hasError: false });

  render(): ReactNode {
    return this.state.hasError ? (
      <EmptyState
        icon="error"
        title="Something went wrong"
        message="This screen could not be shown. Your saved work is still on this device."
      >
        <Button
          variant="tonal"
          icon="retry"
          label="Retry"
          onPress={this.retryRendering}
        />
      </EmptyState>
    ) : (
      this.props.children
    );
  }
}
