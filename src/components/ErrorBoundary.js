import { Component } from 'react';

/** Shows `Fallback`, with an `onRetry` prop, after a child fails to render. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.logger?.logError('renderScreen', error);
  }

  render() {
    const { Fallback, children } = this.props;
    return this.state.hasError ? (
      <Fallback onRetry={() => this.setState({ hasError: false })} />
    ) : (
      children
    );
  }
}
