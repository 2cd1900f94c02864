// Replaces the app with a way to export when a screen fails to render.

import { Component, type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { Button } from '../../components/Button';
import { LAST_ROUTES_PREFERENCE } from '../../core/lock/lastScreen';
import { useAppCore } from '../../hooks/useAppCore';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { ExportFlow } from '../backup/ExportFlow';
import { RecoveryLayout } from './RecoveryLayout';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return <ErrorScreen onRetry={() => this.setState({ hasFailed: false })} />;
  }
}

function ErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { preferences } = useAppCore();
  // Reopening the screen that failed would fail again, also after a relaunch.
  useEffect(() => preferences.setValue(LAST_ROUTES_PREFERENCE, []), [preferences]);

  const [isExporting, setIsExporting] = useState(false);
  useHardwareBack(isExporting, () => setIsExporting(false));
  if (isExporting) return <ExportFlow onClose={() => setIsExporting(false)} />;

  return (
    <RecoveryLayout
      icon="alert-circle-outline"
      tint="red"
      title="Something went wrong"
      message="Vitrine couldn’t show this screen. Everything you saved is still on this phone, and you can export it."
    >
      <Button label="Try again" onPress={onRetry} />
      <Button
        label="Export all data (JSON)"
        icon="share-outline"
        variant="secondary"
        onPress={() => setIsExporting(true)}
      />
    </RecoveryLayout>
  );
}
