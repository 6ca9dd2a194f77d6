import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, type BadgeContent } from '@/components/ui/Badge';
import { Wrap } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { finePrint, space } from '@/constants/theme';
import { PremiumGate } from '@/features/premium/components/PremiumGate';
import { useNow } from '@/services/queries/Clock';
import { isSampleTicker, SAMPLE_LABEL } from '@/utils/ticker';

import { marksOf } from '../changeMarks';
import type { ScanSummary } from '../scanSummary';

type TitleProps = PropsWithChildren<{ title: string; name?: string }>;

/** A row's first line. The name gives way to the figures, and is whole on Result and to a screen reader. */
export function TitleLine({ title, name, children }: TitleProps) {
  return (
    <Wrap style={styles.line}>
      <Text variant="strong">{title}</Text>
      {isSampleTicker(title) && <RowMark label={SAMPLE_LABEL} tone="caution" />}
      <Text variant="small" muted numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Wrap style={[styles.line, styles.figures]}>{children}</Wrap>
    </Wrap>
  );
}

/** A badge's words with no pill around them. */
export function RowMark({ label, tone, detail }: BadgeContent) {
  return (
    <Text variant="badge" tone={tone} style={finePrint}>
      {detail ? (
        <>
          <Text variant="badge" tone={tone} style={finePrint}>
            {label}
          </Text>{' '}
          <Text tone={tone} style={finePrint}>
            {detail}
          </Text>
        </>
      ) : (
        label
      )}
    </Text>
  );
}

type VerdictProps = PropsWithChildren<{ scan?: ScanSummary | null; keepsMarks?: boolean }>;

/** A row's rating and Halal verdict, with `children` across from them. */
export function VerdictLine({ scan, keepsMarks, children }: VerdictProps) {
  const now = useNow();
  const marks = scan && marksOf(scan, keepsMarks ? null : now);
  return (
    <Wrap gap="xs" style={styles.verdicts}>
      {marks ? (
        <>
          <Badge dense {...marks.rating} />
          <PremiumGate>
            <Badge dense {...marks.halal} />
          </PremiumGate>
        </>
      ) : (
        <Wrap>
          <Text variant="small" muted>
            Not scanned
          </Text>
          <Text variant="small" tone="action">
            Tap to scan
          </Text>
        </Wrap>
      )}
      <Wrap style={[styles.line, styles.figures]}>{children}</Wrap>
    </Wrap>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: space.xs + space.xxs, rowGap: 0 },
  verdicts: { rowGap: space.xxs },
  name: { flex: 1, minWidth: 0 },
  figures: { justifyContent: 'flex-end', marginLeft: 'auto' },
});
