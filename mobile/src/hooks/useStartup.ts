import { useEffect, useState } from 'react';
import type { PlatformAdapters } from '../platform/adapters';
import { createServices, type Services } from '../services/createServices';
import { startServices } from '../services/startServices';

/** Null until the database and the fonts are ready. A failure is thrown to the error boundary. */
export function useStartup(platform: PlatformAdapters): Services | null {
  const [services, setServices] = useState<Services | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    const abortController = new AbortController();
    async function startApp(): Promise<void> {
      const [createdServices] = await Promise.all([
        createServices(platform, abortController.signal),
        platform.display.loadFonts(),
      ]);
      if (abortController.signal.aborted) return;
      startServices(createdServices);
      setServices(createdServices);
    }
    startApp().catch(setError).finally(platform.display.hideSplashScreen);
    return () => abortController.abort();
  }, [platform]);

  if (error) throw error;
  return services;
}
