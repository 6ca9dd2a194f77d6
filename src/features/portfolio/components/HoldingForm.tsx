import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DayField } from '@/components/ui/DayField';
import { Field } from '@/components/ui/Field';
import { goBack } from '@/components/ui/ScreenHeader';
import { showToast } from '@/components/ui/Toasts';
import { useConfirm } from '@/components/ui/useConfirm';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useStockDraft } from '@/features/figures/useStockDraft';
import { CurrencyField, TickerField } from '@/features/prices/components/TickerFields';
import { RecordSplitButton } from '@/features/splits/components/RecordSplitButton';
import { useNow } from '@/services/queries/Clock';
import { useAction } from '@/services/queries/useAction';
import { services } from '@/services/wiring';
import { localDay } from '@/utils/time';

import { asTyped, readHolding, type Holding, type HoldingValues } from '../holding';
import { deleteHolding, saveHolding } from '../holdingStore';

export function HoldingForm({ saved, ticker }: { saved: Holding | null; ticker: string }) {
  const today = localDay(useNow());
  // A date saved as today further east must still be editable after travelling west.
  const latestDay = saved && saved.boughtOn > today ? saved.boughtOn : today;
  const draft = useStockDraft<HoldingValues>(
    saved ? asTyped(saved) : { ticker, shares: '', avgCost: '', currency: '', boughtOn: today, note: '' },
    (typed) => readHolding(typed, latestDay),
  );
  const [id] = useState(() => saved?.id ?? services.newId());
  const write = useAction({
    mutationFn: (values: HoldingValues | null) =>
      values ? saveHolding({ id, ...values }) : deleteHolding(id),
    onSuccess: (_result, values) => showToast(values ? 'Holding saved' : 'Holding deleted', 'action'),
  });
  const { ask, dialog } = useConfirm();
  useDiscardGuard(draft.edited && !write.isSuccess, ask);
  // Leaves only after the guard above has been lifted.
  useEffect(() => {
    if (write.isSuccess) goBack();
  }, [write.isSuccess]);

  const save = () => {
    const values = draft.submit();
    if (values) write.run(values);
  };
  const askToDelete = () =>
    ask({
      title: 'Delete this holding?',
      message: 'It cannot be brought back.',
      confirmLabel: 'Delete',
      onConfirm: () => write.run(null),
    });

  return (
    <Card>
      <TickerField {...draft.field('ticker')} />
      <Field label="Shares" inputMode="decimal" {...draft.field('shares')} />
      <Field label="Average cost" hint="Per share." inputMode="decimal" {...draft.field('avgCost')} />
      <CurrencyField {...draft.field('currency')} />
      <DayField label="Bought on" latest={latestDay} {...draft.field('boughtOn')} />
      <Field label="Note" multiline autoCapitalize="sentences" {...draft.field('note')} />
      <Button kind="filled" label="Save holding" onPress={save} />
      {/* In place of this form, whose shares and cost the split would outdate. */}
      {saved && <RecordSplitButton ticker={saved.ticker} replacesScreen />}
      {saved && <Button kind="danger" label="Delete holding" onPress={askToDelete} />}
      {dialog}
    </Card>
  );
}
