import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { goBack } from '../navigation/go';
import { reportError } from '../platform/crashReports';
import { t } from '../text/i18n';
import { color } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Column } from './Stack';

/** Reports a screen that failed to draw, and offers a way out of it. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown) {
    reportError(error, 'screen');
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    const retry = () => this.setState({ crashed: false });
    const leave = () => {
      goBack();
      retry();
    };
    return (
      <Column grow gap="none" align="center" justify="center" style={{ backgroundColor: color.surface }}>
        <EmptyState
          icon={TriangleAlert}
          tone="red"
          title={t('trouble.crashed')}
          message={t('trouble.crashedNote')}
          action={{ label: t('common.tryAgain'), onPress: retry }}
        />
        <Button kind="secondary" label={t('trouble.goBack')} onPress={leave} />
      </Column>
    );
  }
}
