import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { Outcome } from './Outcome';
import { Screen } from './Screen';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen
        title="Pinnie"
        footer={<Button label="Try again" onPress={() => this.setState({ crashed: false })} />}
      >
        <Outcome
          muted
          icon={TriangleAlert}
          title="Something went wrong"
          message="This screen stopped working. Everything that you saved is safe."
        />
      </Screen>
    );
  }
}
