import { Component, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { i18n } from '@/locales';

interface ErrorBoundaryProps {
  onBack?: () => void;
  children: ReactNode;
}

/** Keeps a fault in one screen from blanking the whole app. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  { hasFailed: boolean }
> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;

    return (
      <Screen title={i18n.t('common.appName')} onBack={this.props.onBack}>
        <EmptyState
          icon="alert-triangle"
          tone="danger"
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.message')}
          action={{
            label: i18n.t('common.crash.action'),
            onPress: () => this.setState({ hasFailed: false }),
          }}
        />
      </Screen>
    );
  }
}
