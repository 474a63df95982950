import { Component, type ReactNode } from 'react';

interface Props {
  /** Given the way to try the children again. */
  fallback(reset: () => void): ReactNode;
  children: ReactNode;
}

export class CrashGuard extends Component<Props, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    return this.state.hasCrashed
      ? this.props.fallback(() => this.setState({ hasCrashed: false }))
      : this.props.children;
  }
}
