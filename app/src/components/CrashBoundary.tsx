import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { reportCrash } from '@/services/crash-reports';
import { queryClient } from '@/services/query-cache';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface CrashBoundaryProps {
  children: ReactNode;
  /** Leads away from what crashed, before the children are drawn again. */
  onRecover?(): void;
}

/** Reports a crash in its children, and offers a way back. */
export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  private recover = (): void => {
    // What the crashed screen had read may be the cause.
    queryClient.removeQueries({ type: 'inactive' });
    this.props.onRecover?.();
    this.setState({ hasCrashed: false });
  };

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <View className="flex-1 bg-page">
        <EmptyState
          icon="bandage-outline"
          tone="warning"
          title={t('kit.crash.title')}
          hint={t('kit.crash.hint')}
          action={<Button variant="tonal" label={t('kit.crash.recover')} onPress={this.recover} />}
        />
      </View>
    );
  }
}
