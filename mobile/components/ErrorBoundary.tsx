import { Component, type ReactNode } from 'react';
import { strings } from '@/mobile/constants/strings';
import { EmptyState } from './EmptyState';

/** Keeps a fault in one screen from taking the others, and the vouchers in them, down too. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    return (
      <EmptyState
        icon="construct-outline"
        tone="bad"
        {...strings.common.crash}
        action={{ label: strings.common.retry, onPress: () => this.setState({ failed: false }) }}
      />
    );
  }
}
