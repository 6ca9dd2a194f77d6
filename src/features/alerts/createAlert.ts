import { termsText, type AlertTerms } from '@/features/alert-triggers/priceAlert';
import { readLastPrices } from '@/features/prices/lastPrices';
import { refreshPriceNow } from '@/features/rounds/refreshPrices';
import { notifications } from '@/services/notifications/notifications';
import { ExplainedError } from '@/utils/explainedError';

import { addAlert, deleteAlert, hasSameTerms, readAlerts, setAlertActive } from './alertStore';

export class TwinAlertError extends ExplainedError {}

/** Why an alert can never trigger, or null. */
export function currencyClash({ ticker, currency }: AlertTerms, pricedIn = currency): string | null {
  return pricedIn === currency
    ? null
    : `${ticker} is priced in ${pricedIn}, so an alert in ${currency} cannot trigger.`;
}

async function pricedIn(ticker: string): Promise<string | undefined> {
  return (await readLastPrices([ticker])).get(ticker)?.currency;
}

/** Saves the alert, or turns an identical one back on, and gives its id. The first asks to send notifications. */
export async function createAlert(terms: AlertTerms): Promise<string> {
  const clash = currencyClash(terms, await pricedIn(terms.ticker));
  if (clash) throw new ExplainedError(clash);
  const saved = await readAlerts();
  const twin = saved.find((alert) => hasSameTerms(alert, terms));
  if (twin?.state === 'ACTIVE')
    throw new TwinAlertError(`You already have an alert for ${terms.ticker} ${termsText(terms)}.`);
  if (twin) await setAlertActive(twin.id, true);
  const id = twin?.id ?? (await addAlert(terms));
  // Whatever the answer, the alert stands: without permission it shows as a banner.
  if (saved.length === 0) await notifications.askPermission().catch(() => undefined);
  return id;
}

/** Fetches one alert's price, which triggers it if it is already met. Gives the time of that, or null. */
export async function checkAlertNow({ id, ticker }: { id: string; ticker: string }): Promise<string | null> {
  await refreshPriceNow(ticker);
  return (await readAlerts()).find((alert) => alert.id === id)?.triggeredAt ?? null;
}

/**
 * Creates an alert and starts its first check. With no price yet the currency is a guess, so this waits for the
 * check, and keeps no alert that the price rules out.
 */
export async function createAndCheckAlert(terms: AlertTerms) {
  const { ticker } = terms;
  const id = await createAlert(terms);
  const isGuess = (await pricedIn(ticker)) === undefined;
  const metAt = checkAlertNow({ id, ticker });
  if (!isGuess) return { id, metAt };
  await Promise.allSettled([metAt]);
  const clash = currencyClash(terms, await pricedIn(ticker));
  if (!clash) return { id, metAt };
  await deleteAlert(id);
  throw new ExplainedError(clash);
}
