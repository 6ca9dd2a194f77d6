import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { TickerListCard } from '@/features/ticker-lists/components/TickerListCard';

import type { AddStocksForm } from '../useAddStocks';

export function AddStocksCard({ report, ...form }: AddStocksForm) {
  return (
    form.isOpen && (
      <TickerListCard form={form} hint="Adding uses no scan." action="Add">
        {report && (
          <Callout tone="caution" message={`${report.summary}.`}>
            {report.leftOut.map((line) => (
              <Text key={line}>{line}</Text>
            ))}
          </Callout>
        )}
      </TickerListCard>
    )
  );
}
