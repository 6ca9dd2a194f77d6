import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { GlyphButton } from '@/components/ui/Button';
import { Wrap } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { finePrint } from '@/constants/theme';
import { LastPriceNote } from '@/features/prices/components/LastPriceNote';
import type { Priced } from '@/features/prices/lastPrices';
import { briefPriceAge, oldPriceAge } from '@/features/prices/priceAge';
import { useIsRoomy } from '@/features/rating/components/useIsRoomy';
import { ratingBadge } from '@/features/rating/verdictText';
import { RowMark, TitleLine, VerdictLine } from '@/features/saved-scans/components/StockLines';
import type { ScanSummary } from '@/features/saved-scans/scanSummary';
import { lotText } from '@/features/splits/lotText';
import { useNow } from '@/services/queries/Clock';
import type { Numeric } from '@/utils/decimal';
import { priceTextFor } from '@/utils/money';
import { ageText, DAY_MS, HOUR_MS } from '@/utils/time';

import type { Holding } from '../holding';
import { mayHaveSplit, valueHolding } from '../valuation';
import { GainText, ValueText } from './ValuationText';

// A younger rating's age would cost every row a line.
const OLD_SCAN_MS = 30 * DAY_MS;

type Props = {
  holding: Priced<Holding>;
  scan?: ScanSummary;
  failure?: string;
  onScan: (ticker: string) => void;
};

/** Opens the stock's result, or scans it when there is none or it needs a re-check. */
export function HoldingRow({ holding, scan, failure, onScan }: Props) {
  const { id, ticker, shares, currency, note, lastPrice } = holding;
  const now = useNow();
  const isRoomy = useIsRoomy();
  const valuation = valueHolding(holding);
  const showPrice = (price: Numeric, code: string) => priceTextFor(shares, price, code);
  // A price that needs no warning is set among the other figures.
  const fresh = lastPrice && !failure && !oldPriceAge(lastPrice, now) ? lastPrice : null;
  const price = fresh && <FinePrint>{`at ${showPrice(fresh.price, fresh.currency)}`}</FinePrint>;
  const showsAge =
    fresh && (isRoomy || now.getTime() - Date.parse(fresh.quotedAt ?? fresh.fetchedAt) >= HOUR_MS);
  const isOldScan = scan && now.getTime() - Date.parse(scan.scannedAt) > OLD_SCAN_MS;
  const aside = [isOldScan && `Scanned ${ageText(scan.scannedAt, now)}`, note].filter(Boolean).join(' · ');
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
      <TitleLine title={ticker} name={isRoomy ? scan?.companyName : undefined}>
        {!isRoomy && price}
        {showsAge && <FinePrint>{briefPriceAge(fresh, now)}</FinePrint>}
        <ValueText valuation={valuation} currency={currency} />
      </TitleLine>
      <VerdictLine scan={scan}>{isRoomy && price}</VerdictLine>
      <Wrap spread gap="xs" style={styles.figures}>
        <FinePrint>{lotText(holding, { isBrief: !isRoomy })}</FinePrint>
        {mayHaveSplit(holding) ? (
          <RowMark label="May have split" tone="caution" />
        ) : (
          <GainText valuation={valuation} currency={currency} />
        )}
      </Wrap>
      {!fresh && <LastPriceNote lastPrice={lastPrice} failure={failure} showPrice={showPrice} />}
      {lastPrice && lastPrice.currency !== currency && (
        <Text tone="caution" style={finePrint}>
          {`The price is in ${lastPrice.currency} and this holding is in ${currency}, so it has no value or gain.`}
        </Text>
      )}
      {aside !== '' && (
        <Text muted numberOfLines={1} style={finePrint}>
          {aside}
        </Text>
      )}
    </Row>
  );
}

function FinePrint({ children }: { children: string }) {
  return (
    <Text muted style={finePrint}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ figures: { rowGap: 0 } });
