import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { showToast, Toasts } from '@/components/ui/Toasts';
import { NoticeGate } from '@/features/disclaimer/components/NoticeGate';
import { createQueryClient } from '@/services/queries/queryClient';
import { causeOf } from '@/utils/explainedError';

import { AcceptedApp } from './AcceptedApp';
import { PageFrame } from './PageFrame';

// Queries refresh whenever the app returns to the foreground.
focusManager.setEventListener((onFocus) => {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && onFocus());
  return () => subscription.remove();
});

export function AppRoot() {
  const [client] = useState(() => createQueryClient((error) => showToast(causeOf(error), 'negative')));
  const [fontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_800ExtraBold });
  useEffect(() => () => client.clear(), [client]);
  return (
    <QueryClientProvider client={client}>
      <StatusBar style="light" />
      <PageFrame>
        {(fontsLoaded || fontError) && (
          <NoticeGate>
            <AcceptedApp />
          </NoticeGate>
        )}
      </PageFrame>
      <Toasts />
    </QueryClientProvider>
  );
}
