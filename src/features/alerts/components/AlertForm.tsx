import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { showToast } from '@/components/ui/Toasts';
import { CurrencyField, TickerField } from '@/features/prices/components/TickerFields';
import { useStockDraft } from '@/features/prices/useStockDraft';

import { createAlert, remarkOnAlert } from '../createAlert';
import { DIRECTIONS, readAlertTerms, type AlertTerms } from '../priceAlert';

export function AlertForm({ ticker }: { ticker: string }) {
  const draft = useStockDraft<AlertTerms>(
    { ticker, direction: 'ABOVE', target: '', currency: '' },
    readAlertTerms,
  );
  const remark = useMutation({ mutationFn: remarkOnAlert });
  const creation = useMutation({
    mutationFn: createAlert,
    onSuccess: (_result, terms) => {
      draft.reset();
      showToast('Alert created', 'action');
      remark.mutate(terms);
    },
  });
  // A ref, so that a second tap in the same frame is seen.
  const isSaving = useRef(false);
  const create = () => {
    const terms = draft.submit();
    if (!terms || isSaving.current) return;
    isSaving.current = true;
    creation.mutate(terms, { onSettled: () => (isSaving.current = false) });
  };

  return (
    <Card title="New alert">
      <TickerField {...draft.field('ticker')} />
      <Choices
        label="Direction"
        options={DIRECTIONS as Record<string, string>}
        value={draft.typed.direction}
        onChange={draft.field('direction').onChangeText}
      />
      <Field label="Target price" inputMode="decimal" onSubmitEditing={create} {...draft.field('target')} />
      <CurrencyField {...draft.field('currency')} />
      <Button kind="filled" label="Create alert" onPress={create} />
      {remark.data && <Callout tone="caution" message={remark.data} />}
    </Card>
  );
}
