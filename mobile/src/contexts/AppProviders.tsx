import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { DARK_COLORS, LIGHT_COLORS } from '../constants/colors';
import type { Services } from '../services/createServices';
import { ServicesContext } from './ServicesContext';
import { ThemeContext } from './ThemeContext';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

function createQueryClient(): QueryClient {
  // Queries read SQLite, so they neither wait for a network nor gain from a retry.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const { database, deviceStore, platform } = services;
  const [queryClient] = useState(createQueryClient);
  const appearance = useStore(deviceStore, (state) => state.appearance);
  const systemScheme = useColorScheme();
  const isLight = (appearance === 'system' ? systemScheme : appearance) === 'light';

  useEffect(
    () => database.subscribe(() => void queryClient.invalidateQueries()),
    [database, queryClient],
  );
  useEffect(() => platform.display.setAppearance(appearance), [platform, appearance]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ThemeContext value={isLight ? LIGHT_COLORS : DARK_COLORS}>
          <StatusBar style={isLight ? 'dark' : 'light'} />
          {children}
        </ThemeContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}
