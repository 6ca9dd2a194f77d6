import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Column, Wrap } from '@/components/ui/Layout';
import { ListScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ShortNotice } from '@/features/disclaimer/components/ShortNotice';
import { PremiumScreen } from '@/features/premium/components/PremiumGate';
import { causeOf } from '@/utils/explainedError';
import { countText } from '@/utils/numberText';
import { SAMPLE_LABEL } from '@/utils/ticker';

import { usePortfolio } from '../usePortfolio';
import { totalsOf, type CurrencyTotal } from '../valuation';
import { HoldingRow } from './HoldingRow';
import { ValuationFacts } from './ValuationFacts';

const HEADER = { tab: true, title: 'Portfolio', subtitle: 'Your holdings at their last known prices.' };
const ADD = { label: 'Add holding', onPress: () => router.navigate('/holding') };

export function PortfolioScreen() {
  return (
    <PremiumScreen {...HEADER} feature="Portfolio tracking">
      <HoldingList />
    </PremiumScreen>
  );
}

function HoldingList() {
  const { holdings, refresh } = usePortfolio();
  const totals = totalsOf(holdings.data ?? []);
  const failures = Object.keys(refresh.data ?? {}).length;
  return (
    <ListScreen
      {...HEADER}
      query={holdings}
      empty={<EmptyCard icon="portfolio" message="Add your first holding." action={ADD} />}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <HoldingRow holding={item} failure={refresh.data?.[item.ticker]} />}
    >
      <ShortNotice />
      {refresh.error && <Callout message={causeOf(refresh.error)} />}
      {failures > 0 && (
        <Callout tone="caution" message={`${countText(failures, 'price')} could not be refreshed.`} />
      )}
      {totals.map((total) => (
        <TotalCard key={`${total.currency} ${total.isSample}`} {...total} />
      ))}
      {totals.length > 0 && (
        <Wrap>
          <Button kind="filled" {...ADD} />
          <Button
            label={refresh.isFetching ? 'Refreshing…' : 'Refresh prices'}
            onPress={() => refresh.refetch({ cancelRefetch: false })}
          />
        </Wrap>
      )}
    </ListScreen>
  );
}

function TotalCard({ currency, isSample, valuation, leftOut }: CurrencyTotal) {
  return (
    <Card
      title={`Total in ${currency}${isSample ? ` (${SAMPLE_LABEL})` : ''}`}
      stripe={isSample ? 'caution' : 'action'}
    >
      <Column gap="xs">
        <ValuationFacts valuation={valuation} currency={currency} />
        {leftOut > 0 && (
          <Text
            variant="small"
            tone="caution"
          >{`Leaves out ${countText(leftOut, 'holding')} with no price in ${currency}.`}</Text>
        )}
      </Column>
    </Card>
  );
}
