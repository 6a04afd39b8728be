import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { Toast } from './components/common/Toast';
import { DARK_COLORS } from './constants/colors';
import { AppProviders } from './contexts/AppProviders';
import { useStartup } from './hooks/useStartup';
import { PrivacyOverlays } from './navigation/PrivacyOverlays';
import { RootNavigator } from './navigation/RootNavigator';
import type { PlatformAdapters } from './platform/adapters';
import { FailureScreen } from './screens/emergency/FailureScreen';

interface AppProps {
  platform: PlatformAdapters;
}

function AppContent({ platform }: AppProps): ReactElement | null {
  const services = useStartup(platform);
  if (!services) return null;
  return (
    <AppProviders services={services}>
      <PrivacyOverlays>
        <RootNavigator />
      </PrivacyOverlays>
      <Toast />
    </AppProviders>
  );
}

export function App({ platform }: AppProps): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.root}>
      <ErrorBoundary
        renderFallback={(retry) => <FailureScreen links={platform.links} onRetry={retry} />}
      >
        <AppContent platform={platform} />
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ root: { backgroundColor: DARK_COLORS.background } });
