import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Column, Wrap } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Heading, Text } from '@/components/ui/Text';
import { space, surface } from '@/constants/theme';
import { SAMPLE_SYMBOLS } from '@/services/market-data/sampleCompanies';
import { hasProvider } from '@/services/provider/gateway/providerSetup';
import { useStored } from '@/services/queries/useStored';
import { SAMPLE_LABEL } from '@/utils/ticker';

export function SampleCompanies({ onPick }: { onPick: (ticker: string) => void }) {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const provider = useStored(['hasProvider'], hasProvider);
  if (provider.isPending) return null;
  if (provider.data && !isUnfolded)
    return <Button label="Show sample companies" onPress={() => setIsUnfolded(true)} />;
  return (
    <Column>
      <Wrap spread>
        <Heading>Sample companies</Heading>
        <Badge label={SAMPLE_LABEL} tone="caution" />
      </Wrap>
      <Text muted>Fictional companies that need no provider.</Text>
      <Wrap style={styles.grid}>
        {SAMPLE_SYMBOLS.map(({ ticker, name }) => (
          <Tappable key={ticker} onPress={() => onPick(ticker)} style={styles.tile}>
            <Text variant="strong">{ticker}</Text>
            <Text variant="small" muted>
              {name}
            </Text>
          </Tappable>
        ))}
      </Wrap>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch', rowGap: space.sm },
  tile: {
    ...surface,
    flexBasis: '45%',
    flexGrow: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
