import { readLastPrices } from '@/features/prices/lastPrices';
import { refreshPrices } from '@/features/prices/refreshPrices';
import { notifications } from '@/services/notifications/notifications';

import { addAlert, readAlerts } from './alertStore';
import { isMet, type AlertTerms } from './priceAlert';

/** Saves the alert, and asks for notification permission if it is the first. */
export async function createAlert(terms: AlertTerms): Promise<void> {
  const isFirst = (await readAlerts()).length === 0;
  await addAlert(terms);
  // Whatever the answer, the alert stands: without permission it shows as a banner.
  if (isFirst) await notifications.askPermission().catch(() => undefined);
}

/** What a new alert's owner needs to know about it, from a fresh price; null when it is simply waiting. */
export async function remarkOnAlert(terms: AlertTerms): Promise<string | null> {
  const failure = (await refreshPrices([terms.ticker]))[terms.ticker];
  if (failure) return `The alert is saved, but its price could not be checked. ${failure}`;
  const price = (await readLastPrices([terms.ticker])).get(terms.ticker);
  return price && isMet(terms, price)
    ? `The ${terms.ticker} alert is already met, so the next check may trigger it.`
    : null;
}
