import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';
import { Component, type ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { i18n } from '@/lib/i18n';

/** Replaces the app with a recovery screen after a render error. Reload mounts it afresh. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon={WrenchIcon}
          tone="danger"
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.message')}
          action={{
            label: i18n.t('common.crash.action'),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}
