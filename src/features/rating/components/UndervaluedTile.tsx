import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Wrap } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

import type { RatedStock } from '../rateStock';
import { undervaluedPriceText, undervaluedText } from '../undervalued';
import { Tile } from './Tile';

/** The mark that the stock was given, and which condition decided it. */
export function UndervaluedReason({ stock }: { stock: RatedStock }) {
  const { verdict, reason } = undervaluedText(stock);
  return (
    <Tile tone={stock.undervalued ? 'action' : 'neutral'}>
      <Text tone="neutral">
        <Text variant="strong" tone={stock.undervalued ? 'action' : undefined}>
          {verdict}
        </Text>
        {`: ${reason}`}
      </Text>
    </Tile>
  );
}

/** Undervalued, or the price at which it would be, with `action` beside that price. */
export function UndervaluedTile({ stock, action }: { stock: RatedStock; action?: ReactNode }) {
  const text = undervaluedPriceText(stock);
  if (!text) return <UndervaluedReason stock={stock} />;
  return (
    <Tile>
      <Wrap>
        <Column style={styles.words}>
          <Text variant="small" tone="neutral">
            <Text variant="strong">{text.price}</Text>
            {text.proviso.replace('if ', 'if\u00A0')}
          </Text>
        </Column>
        {action}
      </Wrap>
    </Tile>
  );
}

const styles = StyleSheet.create({
  words: { flexBasis: 140, flexGrow: 1 },
});
