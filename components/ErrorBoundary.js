import { Component } from 'react';

import { CrashNotice } from './CrashNotice';

/** Catches a render error. A restart mounts the children again, which reloads the cart and the outbox from storage. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    const restart = () => this.setState({ hasFailed: false });
    return this.state.hasFailed ? <CrashNotice onRestart={restart} /> : this.props.children;
  }
}
