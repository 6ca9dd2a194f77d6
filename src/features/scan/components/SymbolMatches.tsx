import { Column, Wrap } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { SampleBadge } from '@/components/ui/SampleBadge';
import { Heading, Text } from '@/components/ui/Text';
import type { SymbolMatch } from '@/services/market-data/types';

type Props = { matches: SymbolMatch[]; onPick: (ticker: string) => void };

export function SymbolMatches({ matches, onPick }: Props) {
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
