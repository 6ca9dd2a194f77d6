import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Wrap } from '@/components/ui/Layout';
import { RetryButton } from '@/components/ui/RetryButton';
import { Text } from '@/components/ui/Text';
import { failureKindOf } from '@/services/market-data/failures';
import { readTicker } from '@/utils/ticker';

import type { SymbolSearch } from '../useSymbolMatches';
import { SetUpButton } from './SetUpButton';
import { WaitNote } from './WaitNote';

type Props = { query: string; search: SymbolSearch; onScanAsTicker?: () => void };

/** The answer to a submitted company name. The user picks the stock; a guess is never scanned. */
export function NameStatus({ query, search, onScanAsTicker }: Props) {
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
    <Callout
      tone="caution"
      message={hasMatches ? `Choose the stock that you mean by “${query}”.` : (search.note ?? problem ?? '')}
    >
      {search.note && (hasMatches || problem) && <Text>{hasMatches ? search.note : problem}</Text>}
      {(search.error || (ticker && onScanAsTicker)) && (
        <Wrap>
          {search.error && failureKindOf(search.error) !== 'noProvider' && (
            <RetryButton error={search.error} onRetry={search.retry} />
          )}
          <SetUpButton error={search.error} />
          {ticker && onScanAsTicker && (
            <Button label={`Try ${ticker} as a ticker`} onPress={onScanAsTicker} />
          )}
        </Wrap>
      )}
    </Callout>
  );
}
