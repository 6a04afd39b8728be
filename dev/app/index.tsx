import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

// Loaded on demand, because native modules fail in a browser as soon as they are imported.
const DevApp = lazy(async () => ({
  default:
    Platform.OS === 'web'
      ? (await import('./browser/BrowserApp')).BrowserApp
      : (await import('./PhoneApp')).PhoneApp,
}));

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
