import { Component, type ReactNode } from 'react';

import { i18n } from '../../i18n';
import { EmptyState } from '../ui';

interface State {
  hasError: boolean;
}

/** Replaces a crash of the app with a screen from which it can start again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle"
        tone="alarm"
        title={i18n.t('common.states.crashTitle')}
        message={i18n.t('common.states.crashMessage')}
        action={{
          label: i18n.t('common.retry'),
          onPress: () => this.setState({ hasError: false }),
        }}
      />
    );
  }
}
