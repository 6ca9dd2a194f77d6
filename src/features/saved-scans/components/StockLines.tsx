import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Wrap } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { PremiumGate } from '@/features/premium/components/PremiumGate';
import { isSampleTicker, SAMPLE_LABEL } from '@/utils/ticker';

import { halalMark, ratingMark } from '../changeMarks';
import type { ScanSummary } from '../scanSummary';

type TitleProps = PropsWithChildren<{ title: string; name?: string }>;

/** A row's first line. The name gives way to the figures, and is whole on Result and to a screen reader. */
export function TitleLine({ title, name, children }: TitleProps) {
  return (
    <Wrap>
      <Text variant="lead">{title}</Text>
      {isSampleTicker(title) && (
        <Text variant="badge" tone="caution">
          {SAMPLE_LABEL}
        </Text>
      )}
      <Text variant="small" muted numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Wrap style={styles.figures}>{children}</Wrap>
    </Wrap>
  );
}

/** A row's rating and Halal verdict, with `children` across from them. */
export function VerdictLine({ scan, children }: PropsWithChildren<{ scan?: ScanSummary | null }>) {
  return (
    <Wrap spread gap="xs">
      {scan ? (
        <Wrap gap="xs">
          <Badge {...ratingMark(scan)} />
          <PremiumGate>
            <Badge {...halalMark(scan)} />
          </PremiumGate>
        </Wrap>
      ) : (
        <Wrap>
          <Text muted>Not scanned</Text>
          <Text tone="action">Tap to scan</Text>
        </Wrap>
      )}
      {children}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, minWidth: 0 },
  figures: { justifyContent: 'flex-end', marginLeft: 'auto' },
});
