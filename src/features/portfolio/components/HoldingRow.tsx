import { router } from 'expo-router';

import { Fact } from '@/components/ui/Figure';
import { Wrap } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { SampleBadge } from '@/components/ui/SampleBadge';
import { Text } from '@/components/ui/Text';
import { LastPriceNote } from '@/features/prices/components/LastPriceNote';
import type { Priced } from '@/features/prices/lastPrices';
import { exactPriceText, priceText, toMainUnits } from '@/utils/money';
import { numberText, toneOfSign } from '@/utils/numberText';
import { dayText } from '@/utils/time';

import type { Holding } from '../holding';
import { valueHolding } from '../valuation';
import { ValuationFacts } from './ValuationFacts';

export function HoldingRow({ holding, failure }: { holding: Priced<Holding>; failure?: string }) {
  const { id, ticker, shares, avgCost, currency, boughtOn, note, lastPrice } = holding;
  const valuation = valueHolding(holding);
  return (
    <Row
      edge={toneOfSign(valuation?.gain ?? null)}
      onPress={() => router.navigate({ pathname: '/holding', params: { id } })}
    >
      <Wrap spread>
        <Text variant="lead">{ticker}</Text>
        <SampleBadge ticker={ticker} />
      </Wrap>
      <Fact label="Shares" value={numberText(shares)} />
      <Fact label="Average cost" value={exactPriceText(toMainUnits(avgCost, currency), currency)} />
      <ValuationFacts valuation={valuation} currency={currency} />
      <LastPriceNote lastPrice={lastPrice} failure={failure} showPrice={priceText} />
      {lastPrice && !valuation && (
        <Text variant="small" tone="caution">
          {`The price is in ${lastPrice.currency} and this holding is in ${currency}, so it has no value or gain.`}
        </Text>
      )}
      <Text variant="small" muted>
        {[`Bought ${dayText(boughtOn)}`, note].filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}
