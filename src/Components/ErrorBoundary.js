import { Component } from 'react';

/** Shows renderFallback(retry) after a render error; retry mounts the children again. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { renderFallback, children } = this.props;
    return this.state.hasError
      ? renderFallback(() => this.setState({ hasError: false }))
      : children;
  }
}

export default ErrorBoundary;
