import { useState, type PropsWithChildren } from 'react';

import { Chip } from '@/components/ui/Choices';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Column, Wrap } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TopicNotice } from '@/features/disclaimer/components/ShortNotice';
import { openPaywall } from '@/features/premium/components/PremiumGate';
import { useIsPremium } from '@/features/premium/usePlan';
import { countText } from '@/utils/numberText';

import type { StockFilter } from '../scanStore';

export const NO_FILTER: StockFilter = { halalOnly: false, undervaluedOnly: false };

/** After a lapse, "Halal only" stops applying: which rows it hid would give the verdicts away. */
export function useStockFilter() {
  const [chosen, setFilter] = useState(NO_FILTER);
  const isPremium = useIsPremium();
  return [{ ...chosen, halalOnly: chosen.halalOnly && isPremium }, setFilter] as const;
}

type Props = PropsWithChildren<{
  filter: StockFilter;
  onChange: (filter: StockFilter) => void;
  hiddenByHalal?: number;
}>;

export function StockFilters({ filter, onChange, hiddenByHalal, children }: Props) {
  const isPremium = useIsPremium();
  return (
    <Column gap="xs">
      <Wrap gap="xs">
        <Chip
          label="Halal only"
          icon={isPremium ? undefined : 'lock'}
          checked={filter.halalOnly}
          onPress={isPremium ? () => onChange({ ...filter, halalOnly: !filter.halalOnly }) : openPaywall}
        />
        <Chip
          label="Undervalued"
          checked={filter.undervaluedOnly}
          onPress={() => onChange({ ...filter, undervaluedOnly: !filter.undervaluedOnly })}
        />
        {children}
      </Wrap>
      {filter.halalOnly && hiddenByHalal !== undefined && (
        <Text role="status" variant="small" muted>
          {`Halal only hides ${countText(hiddenByHalal, 'stock')} not found compliant.`}
        </Text>
      )}
      {filter.halalOnly && <TopicNotice topic="halal" />}
    </Column>
  );
}

export function NoMatch({ onClear }: { onClear: () => void }) {
  return (
    <EmptyCard
      icon="search"
      message="No stock matches these filters."
      action={{ label: 'Clear filters', onPress: onClear }}
    />
  );
}
