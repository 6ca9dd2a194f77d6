import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Wrap } from '@/components/ui/Layout';
import { RetryButton } from '@/components/ui/RetryButton';
import { Text } from '@/components/ui/Text';
import { failureKindOf } from '@/services/market-data/failures';
import { readTicker } from '@/utils/ticker';

import type { SymbolSearch } from '../useSymbolMatches';
import { ProviderNote } from './FiguresOffer';
import { MissingKey } from './MissingKey';
import { lacksProvider, SetUpButton } from './SetUpButton';
import { WaitNote } from './WaitNote';

type Props = { search: SymbolSearch; onScanAsTicker: () => void };

export const chooseText = (query: string) => `Choose the stock that you mean by “${query}”.`;

/** The answer to a submitted company name. The user picks the stock; a guess is never scanned. */
export function NameStatus({ search, onScanAsTicker }: Props) {
  const { query } = search;
  const { value: ticker, problem } = readTicker(query);
  if (search.isSearching) {
    return (
      <Callout tone="action" message={`Searching for “${query}”…`}>
        <WaitNote seconds={search.waitSeconds} />
      </Callout>
    );
  }
  const hasMatches = search.matches.length > 0;
  return (
    <Callout tone="caution" message={hasMatches ? chooseText(query) : (search.note ?? problem ?? '')}>
      {search.note && (hasMatches || problem) && <Text>{hasMatches ? search.note : problem}</Text>}
      {lacksProvider(search.error) && <ProviderNote />}
      <MissingKey error={search.error} onSaved={search.retry} />
      {(search.error || ticker) && (
        <Wrap>
          {search.error && failureKindOf(search.error) !== 'noProvider' && (
            <RetryButton error={search.error} onRetry={search.retry} />
          )}
          <SetUpButton error={search.error} />
          {ticker && <Button label={`Try ${ticker} as a ticker`} onPress={onScanAsTicker} />}
        </Wrap>
      )}
    </Callout>
  );
}
