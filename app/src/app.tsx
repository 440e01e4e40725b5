import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './api/query-client';
import { ownerSession } from './api/sessions';
import { startApi } from './api/start';
import { startI18n } from './i18n/i18n';
import { AfterFirstScreen } from './navigation/after-first-screen';
import { CrashBoundary } from './navigation/crash-boundary';
import { Navigation } from './navigation/navigation';
import { landOn } from './platform/landing';
import { adoptNewBuild } from './platform/offline-copy';
import { ThemeProvider } from './ui/theme';

async function start() {
  adoptNewBuild();
  await Promise.all([startI18n(), startApi()]);
  if (ownerSession.get()) landOn('/my-kitchen');
}

const started = start();

export function App(): ReactNode {
  const [ready, setReady] = useState(false);
  useEffect(() => void started.then(() => setReady(true)), []);
  if (!ready) return null;
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <StatusBar style="auto" />
        <QueryClientProvider client={queryClient}>
          <CrashBoundary>
            <Navigation />
          </CrashBoundary>
          <AfterFirstScreen />
        </QueryClientProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
