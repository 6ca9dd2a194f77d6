import { Column, Wrap } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { SampleBadge } from '@/components/ui/SampleBadge';
import { Heading, Text } from '@/components/ui/Text';

import { useSymbolMatches } from '../useSymbolMatches';

type Props = { query: string; askProvider: boolean; onPick: (ticker: string) => void };

export function SymbolMatches({ query, askProvider, onPick }: Props) {
  const matches = useSymbolMatches(query, askProvider);
  if (matches.length === 0) return null;
  return (
    <Column>
      <Heading>Matching symbols</Heading>
      {matches.map(({ ticker, name }) => (
        <Row key={ticker} onPress={() => onPick(ticker)}>
          <Wrap spread>
            <Text variant="lead">{ticker}</Text>
            <SampleBadge ticker={ticker} />
          </Wrap>
          {name !== '' && <Text muted>{name}</Text>}
        </Row>
      ))}
    </Column>
  );
}
