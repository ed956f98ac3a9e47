import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/theme';
import { Button } from './button';
import { EmptyState } from './empty-state';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a subtree that threw while rendering. Resetting remounts it; the stores above keep their state. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <ErrorFallback onReset={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function ErrorFallback({ onReset }: { onReset: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState illustration="warning" title="Something went wrong" message="Your saved recipes are safe.">
        <Button label="Back to recipes" onPress={onReset} />
      </EmptyState>
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({ screen: { flex: 1, backgroundColor: colours.background } }));
