import { FREE_SCANS_PER_DAY, freeScansLeft } from '@/features/premium/freeTier';
import { forecastOf, type Forecast } from '@/services/provider/gateway/budget';
import { services } from '@/services/wiring';
import { countText, numberText } from '@/utils/numberText';
import { isSampleTicker } from '@/utils/ticker';
import { localDay, MINUTE_MS } from '@/utils/time';

import type { RoundList } from './round';
import { planRound, readListed, readTally, readToAsk, type PlannedStock } from './roundStore';
import { durationText, SKIPPED_AS_FRESH } from './roundText';

const sentences = (...parts: (string | false | null)[]) => parts.filter(Boolean).join(' ');

const toAsk = (planned: PlannedStock[]) =>
  planned.filter(({ state }) => state === 'left' || state === 'unanswered').map(({ ticker }) => ticker);

type Outlook = { stocks: number; plan: Forecast | null; needsProvider: boolean; freeScans: number };

async function readOutlook(list: RoundList, tickers: string[], isPremium: boolean): Promise<Outlook> {
  const real = tickers.filter((ticker) => !isSampleTicker(ticker)).length;
  const budget = real > 0 ? await services.readBudget() : null;
  return {
    stocks: real,
    plan: budget && forecastOf(budget, list === 'prices' ? 'quote' : 'scan', real),
    needsProvider: real > 0 && !budget,
    freeScans: isPremium ? Infinity : await freeScansLeft(localDay(services.now())),
  };
}

const freeDaysFor = (scans: number, freeScans: number) =>
  1 + Math.max(0, Math.ceil((scans - freeScans) / FREE_SCANS_PER_DAY));

function planText(subject: string, { stocks, plan, freeScans }: Outlook): string | null {
  if (!plan) return null;
  const { requests, leftToday, fitNow, days, leastMs } = plan;
  const needs = `${subject} needs ${countText(requests, 'request')}`;
  if (days === null) return `${needs}, and one stock alone takes more than your provider plan allows.`;
  const allDays = Math.max(days, freeDaysFor(stocks, freeScans));
  const length =
    allDays > 1
      ? `That takes ${countText(allDays, 'day')}, counting today.`
      : fitNow < stocks
        ? `This hour’s limit allows ${countText(fitNow, 'stock')}.`
        : leastMs >= MINUTE_MS && `That takes at least ${durationText(leastMs)}.`;
  return sentences(
    `${needs}${leftToday === null ? '' : `, with ${numberText(leftToday)} left today`}.`,
    length,
  );
}

/** For Continue. */
export async function restForecast(list: RoundList, isPremium: boolean): Promise<string | null> {
  const outlook = await readOutlook(list, await readToAsk(list), isPremium);
  if (list !== 'prices') return planText('The rest', outlook);
  return (
    outlook.plan &&
    `The rest needs ${countText(outlook.plan.requests, 'request')}. Prices may use up to half of your plan.`
  );
}

/** For the button of a saved list. A plan that counts no hours, days or months has nothing to run out of. */
export async function scanAllForecast(list: RoundList, isPremium: boolean): Promise<string | null> {
  const planned = await planRound(list, await readListed(list), services.now());
  const outlook = await readOutlook(list, toAsk(planned), isPremium);
  const { plan, stocks } = outlook;
  return plan && (plan.leftToday !== null || plan.fitNow < stocks) ? planText('Scan all', outlook) : null;
}

/** For Scan a list. */
export async function listForecast(tickers: string[], isPremium: boolean): Promise<string> {
  const planned = await planRound('list', tickers, services.now());
  const due = toAsk(planned);
  const outlook = await readOutlook('list', due, isPremium);
  const carried = planned.filter(({ isCarriedOver }) => isCarriedOver);
  const fresh = planned.filter(({ state, isCarriedOver }) => state === 'fresh' && !isCarriedOver).length;
  const done = carried.length - toAsk(carried).length;
  const dropped = (await readTally('list')).left - carried.filter(({ state }) => state === 'left').length;
  return sentences(
    outlook.needsProvider
      ? 'Real stocks need a data provider, and none is set up.'
      : (planText('This list', outlook) ?? 'This list needs no request.'),
    due.length > outlook.freeScans && `You have ${countText(outlook.freeScans, 'free scan')} left today.`,
    fresh > 0 && `${countText(fresh, 'stock')} will be ${SKIPPED_AS_FRESH}.`,
    done > 0 && `It carries on the unfinished list, and leaves out the ${numberText(done)} done there.`,
    dropped > 0 && `${countText(dropped, 'stock')} that the unfinished list has left will be dropped.`,
  );
}
