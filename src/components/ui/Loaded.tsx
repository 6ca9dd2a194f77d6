import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, surface } from '@/constants/theme';
import { causeOf } from '@/utils/explainedError';

import { Callout } from './Callout';
import { RetryButton } from './RetryButton';

export type Loading<T> = { data: T | undefined; error: unknown; refetch: () => unknown };

type Props<T> = { query: Loading<T>; height?: number; children: (data: T) => ReactNode };

/** Exactly one of: the failure with Retry, a still placeholder, or the content. */
export function Loaded<T>({ query, height = size.row, children }: Props<T>) {
  if (query.error) {
    return (
      <Callout message={causeOf(query.error)}>
        <RetryButton error={query.error} onRetry={query.refetch} />
      </Callout>
    );
  }
  if (query.data === undefined) {
    // The key stops React reusing this view for the content, which in a browser would then get no onLayout.
    return (
      <View
        key="placeholder"
        role="progressbar"
        aria-label="Loading"
        style={[styles.placeholder, { height }]}
      />
    );
  }
  return children(query.data);
}

const styles = StyleSheet.create({ placeholder: surface });
