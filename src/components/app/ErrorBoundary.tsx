import { Component, type ReactNode } from 'react';

import { i18n } from '../../i18n';
import { ErrorView } from '../common/ErrorView';
import { Screen } from '../common/Screen';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ErrorView
          title={i18n.t('app.crash.title')}
          message={i18n.t('app.crash.message')}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
