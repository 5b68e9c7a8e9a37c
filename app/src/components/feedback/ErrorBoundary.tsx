import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { i18n } from '../../i18n/i18n';
import { EmptyState } from './EmptyState';
import { TONE_ICONS } from './tone-icons';

/** Redraws after a crash. It never touches storage, so queued punches stay where they are. */
export class ErrorBoundary extends Component<PropsWithChildren, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <EmptyState
        icon={TONE_ICONS.danger}
        tone="danger"
        title={i18n.t('state.crashTitle')}
        message={i18n.t('state.crashMessage')}
        action={{ label: i18n.t('action.retry'), onPress: () => this.setState({ crashed: false }) }}
      />
    );
  }
}
