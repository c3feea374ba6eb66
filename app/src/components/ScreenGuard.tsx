import { Component, type ReactNode } from 'react';
import { WaitingScreen } from './Waiting';

interface Props {
  navigation: { canGoBack(): boolean; goBack(): void };
  children: ReactNode;
}

class ScreenGuard extends Component<Props, { error: Error | null }> {
  state = { error: null };

  static getDerivedStateFromError = (error: Error) => ({ error });

  render() {
    const { navigation, children } = this.props;
    const { error } = this.state;
    return error ? (
      <WaitingScreen
        title="Your work is safe"
        read={{ error, refetch: () => this.setState({ error: null }) }}
        onBack={navigation.canGoBack() ? navigation.goBack : undefined}
      />
    ) : (
      children
    );
  }
}

/** A navigator's `screenLayout`: a screen that fails to draw leaves the rest of the app, and its syncing, running. */
export const guarded = ({ navigation, children }: Props) => (
  <ScreenGuard navigation={navigation}>{children}</ScreenGuard>
);
