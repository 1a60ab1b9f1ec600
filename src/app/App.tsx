import { useState } from 'react';
import { WriteFailureNotice } from '../screens/recovery/WriteFailureNotice';
import { AdhanOverlay } from '../screens/reminders/adhan/AdhanOverlay';
import { useAppSelector } from '../state/hooks';
import { ToastHost } from '../ui/toast';
import { ErrorBoundary } from './ErrorBoundary';
import { Navigation } from './Navigation';
import { ThemedColumn } from './ThemedColumn';

export function App({ launchPath }: { launchPath: string | null }) {
  const language = useAppSelector((state) => state.settings.language);
  const theme = useAppSelector((state) => state.settings.theme);
  const accent = useAppSelector((state) => state.settings.accent);
  const [path, setPath] = useState(launchPath);
  return (
    <ThemedColumn language={language} theme={theme} accent={accent}>
      {/* Restarts on Home, because reopening the screen that crashed could crash again. */}
      <ErrorBoundary onRestart={() => setPath('/')}>
        <Navigation launchPath={path} />
        <AdhanOverlay />
      </ErrorBoundary>
      <WriteFailureNotice />
      <ToastHost />
    </ThemedColumn>
  );
}
