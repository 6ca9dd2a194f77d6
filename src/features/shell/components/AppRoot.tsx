import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { NoticeGate } from '@/features/disclaimer/components/NoticeGate';
import { forgetEarlierInstall } from '@/services/secrets/secrets';

import { takeClient } from '../appClient';
import { useFontsReady } from '../useFontsReady';
import { AcceptedApp } from './AcceptedApp';
import { PageFrame } from './PageFrame';

// Queries refresh whenever the app returns to the foreground.
focusManager.setEventListener((onFocus) => {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && onFocus());
  return () => subscription.remove();
});

export function AppRoot() {
  const [client] = useState(takeClient);
  const fontsReady = useFontsReady();
  useEffect(() => () => client.clear(), [client]);
  useEffect(() => void forgetEarlierInstall(), []);
  // The router hides it once per process, but iOS shows it again for each scene that connects.
  useEffect(() => {
    if (fontsReady) SplashScreen.hide();
  }, [fontsReady]);
  return (
    <QueryClientProvider client={client}>
      <StatusBar style="light" />
      <PageFrame>
        {fontsReady && (
          <NoticeGate>
            <AcceptedApp />
          </NoticeGate>
        )}
      </PageFrame>
    </QueryClientProvider>
  );
}
