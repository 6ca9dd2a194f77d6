import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Wrap } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { finePrint, type Tone } from '@/constants/theme';
import type { LastPrice } from '@/features/prices/lastPrices';
import type { FactorKey } from '@/features/rating/bands';
import { useIsRoomy } from '@/features/rating/components/useIsRoomy';
import { FACTORS, factorValueText, valueOf } from '@/features/rating/factors';
import { scoreText } from '@/features/rating/verdictText';
import { useNow } from '@/services/queries/Clock';
import { toneOfSign } from '@/utils/numberText';

import { marksOf } from '../changeMarks';
import { rowText } from '../rowText';
import type { ScanSummary } from '../scanSummary';
import { RowMark, TitleLine, VerdictLine } from './StockLines';

type Props = {
  scan: ScanSummary;
  /** In place of the ticker and the name, where the list is about one stock. Its marks then never lapse. */
  heading?: { title: string; name?: string };
  /** After the scan's age. */
  aside?: string;
  /** Shown in place of the upside, where the list is ranked by it. */
  factor?: FactorKey;
  /** Shown in place of the scan's price when it has moved since. */
  lastPrice?: LastPrice | null;
  control?: ReactNode;
  onPress?: () => void;
};

/** A scan in any list. It opens its result unless told otherwise. */
export function ScanRow({ scan, heading, aside, factor = 'upside', lastPrice, control, onPress }: Props) {
  const now = useNow();
  const isRoomy = useIsRoomy();
  const { price, warning, priceAge, ratedAt, origin } = rowText(scan, lastPrice, now);
  const marks = marksOf(scan, heading ? null : now);
  // On the narrowest phones these take the name's room, since the badges fill their own line.
  const notes = (
    <>
      {marks.undervalued && <RowMark {...marks.undervalued} />}
      {warning && <RowMark label={warning} tone="caution" />}
    </>
  );
  const value = valueOf(factor, scan);
  const saysScanned = isRoomy && !scan.isEntered && !ratedAt;
  return (
    <Row
      dense
      edge={marks.rating.tone}
      control={control}
      onPress={onPress ?? (() => router.navigate(`/result/${scan.id}`))}
    >
      <TitleLine title={scan.ticker} name={scan.companyName} {...heading}>
        {!isRoomy && notes}
        {priceAge && (
          <Text muted style={finePrint}>
            {priceAge}
          </Text>
        )}
        <Text tabular variant="strong">
          {price}
        </Text>
      </TitleLine>
      <VerdictLine scan={scan} keepsMarks={heading !== undefined}>
        {isRoomy && notes}
      </VerdictLine>
      <Wrap gap="xs" style={styles.figures}>
        <Text muted style={finePrint}>
          Score <Figure text={scoreText(scan)} /> · {FACTORS[factor].tag}{' '}
          <Figure
            text={factorValueText(factor, value)}
            tone={
              factor === 'upside' && scan.doubt
                ? 'caution'
                : FACTORS[factor].isChange
                  ? toneOfSign(value)
                  : undefined
            }
          />
          {ratedAt}
        </Text>
        <Text
          muted
          numberOfLines={scan.isEntered ? 1 : undefined}
          style={[styles.origin, scan.isEntered && styles.shortens]}
        >
          {[saysScanned ? `Scanned ${origin}` : origin, aside].filter(Boolean).join(' · ')}
        </Text>
      </Wrap>
    </Row>
  );
}

function Figure({ text, tone }: { text: string; tone?: Tone }) {
  return (
    <Text variant="badge" tone={tone}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  figures: { rowGap: 0 },
  origin: { ...finePrint, flexGrow: 1, textAlign: 'right' },
  // A file's name can be any length. This much keeps the day whole.
  shortens: { flexBasis: 72, minWidth: 72 },
});
