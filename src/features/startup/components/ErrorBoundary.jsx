import { Component } from 'react';
import CrashScreen from '../screens/CrashScreen';

export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
