import { useMutation } from '@tanstack/react-query';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { showToast } from '@/components/ui/Toasts';
import { DIRECTIONS, type AlertTerms, type PriceAlert } from '@/features/alert-triggers/priceAlert';
import { useStockDraft } from '@/features/figures/useStockDraft';
import { CurrencyField, TickerField } from '@/features/prices/components/TickerFields';
import type { Priced } from '@/features/prices/lastPrices';
import { usePriceFailures } from '@/features/prices/usePriceFailures';
import { useAction } from '@/services/queries/useAction';
import { causeOf } from '@/utils/explainedError';

import { hasSameTerms } from '../alertStore';
import { createAndCheckAlert, currencyClash, TwinAlertError } from '../createAlert';
import { readAlertTerms } from '../readAlertTerms';

/** Read from the alert as it is now, so that a remark ends with its cause. */
function remarkOn(alert: Priced<PriceAlert>, metAt: string | null, failure?: string): string | null {
  if (metAt !== null && alert.triggeredAt === metAt)
    return `The ${alert.ticker} alert was already met, so it has triggered.`;
  if (alert.state !== 'ACTIVE') return null;
  if (failure) return `The alert is saved, but its price could not be checked. ${failure}`;
  return currencyClash(alert, alert.lastPrice?.currency);
}

export function AlertForm({ ticker, alerts = [] }: { ticker: string; alerts?: Priced<PriceAlert>[] }) {
  const draft = useStockDraft<AlertTerms>(
    { ticker, direction: 'ABOVE', target: '', currency: '' },
    readAlertTerms,
  );
  const check = useMutation({
    mutationFn: ({ metAt }: { id: string; metAt: Promise<string | null> }) => metAt,
  });
  const creation = useAction({
    meta: { shownInline: true },
    mutationFn: createAndCheckAlert,
    onSuccess: (created) => {
      draft.reset();
      showToast('Alert created', 'action');
      check.mutate(created);
    },
  });
  const create = () => {
    const terms = draft.submit();
    if (terms) creation.run(terms);
  };

  const failures = usePriceFailures();
  const created = check.isSuccess ? alerts.find(({ id }) => id === check.variables.id) : undefined;
  const remark = created && remarkOn(created, check.data ?? null, failures[created.ticker]);
  // A refusal goes with its cause: these terms, or the alert that already has them.
  const { error, variables: refused } = creation;
  const isRefused =
    error &&
    draft.values &&
    refused &&
    hasSameTerms(draft.values, refused) &&
    (!(error instanceof TwinAlertError) ||
      alerts.some((alert) => alert.state === 'ACTIVE' && hasSameTerms(alert, refused)));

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
      <Button kind="filled" label={creation.isPending ? 'Creating…' : 'Create alert'} onPress={create} />
      {isRefused && <Callout message={causeOf(error)} />}
      {remark && <Callout tone="caution" message={remark} />}
    </Card>
  );
}
