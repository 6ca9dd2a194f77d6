import { router } from 'expo-router';

import { GlyphButton } from '@/components/ui/Button';
import { Wrap } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { LastPriceNote } from '@/features/prices/components/LastPriceNote';
import type { Priced } from '@/features/prices/lastPrices';
import { ratingBadge } from '@/features/rating/verdictText';
import { TitleLine, VerdictLine } from '@/features/saved-scans/components/StockLines';
import type { ScanSummary } from '@/features/saved-scans/scanSummary';
import { useNow } from '@/services/queries/Clock';
import { exactPriceText, priceTextFor, toMainUnits } from '@/utils/money';
import { numberText } from '@/utils/numberText';
import { ageText, dayText } from '@/utils/time';

import type { Holding } from '../holding';
import { valueHolding } from '../valuation';
import { GainText, ValueText } from './ValuationText';

type Props = {
  holding: Priced<Holding>;
  scan?: ScanSummary;
  failure?: string;
  onScan: (ticker: string) => void;
};

/** Opens the stock's result, or scans it when there is none or it needs a re-check. */
export function HoldingRow({ holding, scan, failure, onScan }: Props) {
  const { id, ticker, shares, avgCost, currency, boughtOn, note, lastPrice } = holding;
  const now = useNow();
  const valuation = valueHolding(holding);
  const cost = exactPriceText(toMainUnits(avgCost, currency), currency);
  return (
    <Row
      dense
      edge={scan && ratingBadge(scan).tone}
      onPress={() => (scan && !scan.needsRecheck ? router.navigate(`/result/${scan.id}`) : onScan(ticker))}
      control={
        <GlyphButton
          label={`Edit ${ticker} holding`}
          icon="edit"
          onPress={() => router.navigate({ pathname: '/holding', params: { id } })}
        />
      }
    >
      <TitleLine title={ticker} name={scan?.companyName}>
        <ValueText valuation={valuation} currency={currency} />
      </TitleLine>
      <VerdictLine scan={scan} />
      <Wrap spread gap="xs">
        <Text variant="small" muted>
          {`${numberText(shares)} ${shares === '1' ? 'share' : 'shares'} at ${cost}`}
        </Text>
        <GainText valuation={valuation} currency={currency} />
      </Wrap>
      <LastPriceNote
        lastPrice={lastPrice}
        failure={failure}
        showPrice={(price, code) => priceTextFor(shares, price, code)}
      />
      {lastPrice && lastPrice.currency !== currency && (
        <Text variant="small" tone="caution">
          {`The price is in ${lastPrice.currency} and this holding is in ${currency}, so it has no value or gain.`}
        </Text>
      )}
      <Text variant="small" muted>
        {[scan && `Scanned ${ageText(scan.scannedAt, now)}`, `Bought ${dayText(boughtOn)}`, note]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    </Row>
  );
}
