import { termsText, type AlertTerms } from '@/features/alert-triggers/priceAlert';
import { readLastPrices } from '@/features/prices/lastPrices';
import { refreshPrices } from '@/features/prices/refreshPrices';
import { notifications } from '@/services/notifications/notifications';
import { services } from '@/services/wiring';
import { ExplainedError } from '@/utils/explainedError';

import { addAlert, readAlerts, setAlertActive } from './alertStore';

const TERMS = ['ticker', 'direction', 'target', 'currency'] as const;

/** Why an alert can never trigger, or null. */
export function currencyClash({ ticker, currency }: AlertTerms, pricedIn = currency): string | null {
  return pricedIn === currency
    ? null
    : `${ticker} is priced in ${pricedIn}, so an alert in ${currency} cannot trigger.`;
}

/** Saves the alert, or turns an identical one back on, and gives its id. The first asks to send notifications. */
export async function createAlert(terms: AlertTerms): Promise<string> {
  const clash = currencyClash(terms, (await readLastPrices([terms.ticker])).get(terms.ticker)?.currency);
  if (clash) throw new ExplainedError(clash);
  const saved = await readAlerts();
  const twin = saved.find((alert) => TERMS.every((term) => alert[term] === terms[term]));
  if (twin?.state === 'ACTIVE')
    throw new ExplainedError(`You already have an alert for ${terms.ticker} ${termsText(terms)}.`);
  if (twin) await setAlertActive(twin.id, true);
  const id = twin?.id ?? (await addAlert(terms));
  // Whatever the answer, the alert stands: without permission it shows as a banner.
  if (saved.length === 0) await notifications.askPermission().catch(() => undefined);
  return id;
}

/** Fetches one alert's price, which triggers it if it is already met. Gives the time of that, or null. */
export async function checkAlertNow({ id, ticker }: { id: string; ticker: string }): Promise<string | null> {
  await refreshPrices([ticker], services.now().getTime(), { purpose: 'user' });
  return (await readAlerts()).find((alert) => alert.id === id)?.triggeredAt ?? null;
}
