import { Component, type ReactNode } from 'react';
import { ErrorState, Logo, PlainScreen, View } from '../design-system';
import { useI18n } from '../i18n';

/** Shows a way back into the app when a screen throws while rendering. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useI18n();
  return (
    <PlainScreen>
      <View px="1" pb="6">
        <Logo />
      </View>
      <ErrorState
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        onRetry={onRetry}
      />
    </PlainScreen>
  );
}
