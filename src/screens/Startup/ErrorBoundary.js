import { Component } from 'react';

import { SplashView } from './SplashView';

/** Catches a render error, which would otherwise close a release build. Retry mounts `children` again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <SplashView errorCode="unknown" onRetry={() => this.setState({ hasError: false })} />;
  }
}
