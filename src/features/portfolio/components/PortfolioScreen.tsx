import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { GlyphButton } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Inline } from '@/components/ui/Layout';
import { ListScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { finePrint, space } from '@/constants/theme';
import { ShortNotice } from '@/features/disclaimer/components/ShortNotice';
import { PremiumScreen } from '@/features/premium/components/PremiumGate';
import { SplitQuestions } from '@/features/prices/components/SplitQuestions';
import { usePriceFailures } from '@/features/prices/usePriceFailures';
import { RoundStatus } from '@/features/rounds/components/RoundStatus';
import { ScanAllButton } from '@/features/rounds/components/ScanAllButton';
import { HalalOnlyChip, HalalOnlyNote } from '@/features/saved-scans/components/HalalOnly';
import { NoMatch } from '@/features/saved-scans/components/ListFilters';
import { readNewestOf } from '@/features/saved-scans/scanStore';
import { isCompliantNow } from '@/features/saved-scans/scanSummary';
import { useListView } from '@/features/saved-scans/useListView';
import { useShownRows } from '@/features/saved-scans/useShownRows';
import { ScanStatus } from '@/features/scan/components/ScanStatus';
import { waitText } from '@/features/scan/components/WaitNote';
import { useScanner } from '@/features/scan/useScanner';
import { useStored } from '@/services/queries/useStored';
import { causeOf } from '@/utils/explainedError';
import { countText } from '@/utils/numberText';

import { complianceText } from '../complianceText';
import type { Holding } from '../holding';
import { readHoldings } from '../holdingStore';
import { useHeldPrices } from '../useHeldPrices';
import { totalsOf } from '../valuation';
import { HoldingRow } from './HoldingRow';
import { TotalRow } from './TotalRow';

const HEADER = { tab: true, dense: true, title: 'Portfolio' };
const ADD = { label: 'Add holding', onPress: () => router.navigate('/holding') };

const tickerOf = ({ ticker }: Holding) => ticker;

async function readPortfolio() {
  const holdings = await readHoldings();
  return { holdings, scans: await readNewestOf(holdings.map(tickerOf)) };
}

export function PortfolioScreen() {
  return (
    <PremiumScreen {...HEADER} feature="Portfolio tracking">
      <HoldingList />
    </PremiumScreen>
  );
}

function HoldingList() {
  const query = useStored(['portfolio'], readPortfolio);
  const { holdings, scans = {} } = query.data ?? {};
  const controls = useListView();
  const { shown, tickers, error } = useShownRows(holdings, tickerOf, controls);
  const prices = useHeldPrices(tickers);
  const failures = usePriceFailures();
  const scanner = useScanner('push');
  const failed = tickers.filter((ticker) => failures[ticker]).length;
  const { halalOnly } = controls.view;
  const totalled = holdings?.filter(({ ticker }) => !halalOnly || isCompliantNow(scans[ticker]));
  const hasHoldings = tickers.length > 0;

  return (
    <ListScreen
      {...HEADER}
      subtitle={holdings && countText(holdings.length, 'holding')}
      control={
        hasHoldings && (
          <>
            <ScanAllButton list="portfolio" />
            <GlyphButton {...ADD} icon="add" />
          </>
        )
      }
      query={{ data: shown, error: query.error ?? error, refetch: query.refetch }}
      empty={
        hasHoldings ? (
          <NoMatch controls={controls} />
        ) : (
          <EmptyCard icon="portfolio" message="Add your first holding." action={ADD} />
        )
      }
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <HoldingRow
          holding={item}
          scan={scans[item.ticker]}
          failure={failures[item.ticker]}
          onScan={scanner.start}
        />
      )}
    >
      {hasHoldings && (
        <>
          <Inline gap="xs">
            <GlyphButton
              label={prices.isRefreshing ? 'Refreshing…' : 'Refresh prices'}
              icon="refresh"
              disabled={prices.isRefreshing}
              onPress={prices.refresh}
            />
            <HalalOnlyChip controls={controls} />
            <Text muted style={styles.compliance}>
              {complianceText(tickers.map((ticker) => scans[ticker]))}
            </Text>
          </Inline>
          <HalalOnlyNote view={controls.view} tickers={tickers} />
        </>
      )}
      <ShortNotice />
      {totalsOf(totalled ?? []).map((total) => (
        <TotalRow key={`${total.currency} ${total.isSample}`} total={total} halalOnly={halalOnly} />
      ))}
      {prices.isWaiting && (
        <Text role="status" variant="small" muted>
          {waitText()}
        </Text>
      )}
      {failed > 0 && (
        <Text
          role="status"
          variant="small"
          tone="caution"
        >{`${countText(failed, 'price')} could not be refreshed.`}</Text>
      )}
      <SplitQuestions records={holdings} />
      {prices.error && <Callout message={causeOf(prices.error)} />}
      <RoundStatus list="prices" />
      <RoundStatus list="portfolio" />
      <ScanStatus scanner={scanner} rows={tickers.filter((ticker) => scans[ticker]?.needsRecheck ?? true)} />
    </ListScreen>
  );
}

const styles = StyleSheet.create({ compliance: { ...finePrint, flex: 1, marginLeft: space.xs } });
