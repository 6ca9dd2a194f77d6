import type { ErrorBoundaryProps } from 'expo-router';
import { ScrollView } from 'react-native';

import { EmptyCard } from '@/components/ui/EmptyCard';
import { usePageStyle } from '@/components/ui/usePageStyle';

import { PageFrame } from './PageFrame';

/** The error's own text is not shown, since it could hold part of a provider's reply. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <PageFrame>
      <ScrollView role="main" contentContainerStyle={usePageStyle()}>
        <EmptyCard
          icon="warning"
          message="Something went wrong while showing this screen. Your saved data is untouched."
          action={{ label: 'Try again', onPress: retry }}
        />
      </ScrollView>
    </PageFrame>
  );
}
