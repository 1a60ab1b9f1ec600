import { Component, type ReactNode } from 'react';
import { CrashScreen } from '../screens/recovery/CrashScreen';

interface ErrorBoundaryProps {
  onRestart(): void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  private restartApp = () => {
    this.props.onRestart();
    this.setState({ hasCrashed: false });
  };

  override render() {
    return this.state.hasCrashed ? <CrashScreen onRestart={this.restartApp} /> : this.props.children;
  }
}
