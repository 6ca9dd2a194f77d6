import { leftToday } from '@/services/provider/gateway/budget';
import { isLongWait } from '@/services/provider/gateway/job';
import { services } from '@/services/wiring';
import { causeOf } from '@/utils/explainedError';
import { isSampleTicker } from '@/utils/ticker';

import { askPrice, noteMissedPrices, priceJobFor } from './refreshPrices';
import type { RoundList, RoundProgress } from './round';
import { deleteRound, markStock, readTally, readToAsk } from './roundStore';
import { roundScanner } from './scanInRound';
import { msLeftAt, readPace } from './timeLeft';
import { AT_A_TIME, workThrough, type Work } from './workThrough';

// Reading the list at every turn would make a quick provider wait for the disk.
const READ_AGAIN_MS = 5000;

// With fewer scans left today, a wrong key or a restart must not cost several stocks' requests at once.
const FEW_SCANS = 25;

const STATE_AFTER = { own: 'failed', unanswered: 'unanswered', halt: 'left' } as const;

/** Each running round of scans, told of every stock that any of them saves. */
const savedListeners = new Set<(ticker: string) => void>();

type Options = { isPremium: boolean; stopping: AbortController; onProgress: (now: RoundProgress) => void };

/** Works through what a stored round has left. Rejects with the failure that ended it early. */
export async function runRound(list: RoundList, { isPremium, stopping, onProgress }: Options): Promise<void> {
  const tickers = await readToAsk(list);
  const { total } = await readTally(list);
  const budget = tickers.every(isSampleTicker) ? null : await services.readBudget();
  const pace = await readPace(list, tickers, isPremium, budget);
  const requestsLeft = budget && leftToday(budget);
  const isScarce = budget !== null && (requestsLeft ?? Infinity) < FEW_SCANS * budget.costs.scan;
  const left = new Set(tickers);
  // Read again at the first turn, since a scan from before Stop may land while this run starts.
  let readAt = -Infinity;
  let reading = Promise.resolve();
  let waitSeconds = 0;

  const report = () => {
    const msLeft = msLeftAt(services.now(), pace, tickers.length - left.size, left.size);
    onProgress({ done: total - left.size, total, msLeft, waitSeconds });
  };
  const finish = (ticker: string) => void (left.delete(ticker) && report());

  /** Stocks are removed from their list, or scanned by hand, while a round runs. */
  async function dropUnwanted(): Promise<void> {
    const wanted = new Set(await readToAsk(list));
    left.forEach((ticker) => wanted.has(ticker) || left.delete(ticker));
    report();
  }

  const work: Omit<Work, 'ask'> = {
    stop: stopping.signal,
    // A free user's requests end exactly at the day's last scan.
    atATime: isPremium && !isScarce ? AT_A_TIME : 1,
    async isWanted(ticker) {
      const now = services.now().getTime();
      if (Math.abs(now - readAt) >= READ_AGAIN_MS) [readAt, reading] = [now, dropUnwanted()];
      await reading;
      return left.has(ticker);
    },
    onWait(ms) {
      const seconds = isLongWait(ms) ? Math.ceil(ms / 1000) : 0;
      if (seconds === waitSeconds) return;
      waitSeconds = seconds;
      report();
    },
    async onFailure(ticker, error, reach) {
      await markStock(list, ticker, STATE_AFTER[reach], reach === 'halt' ? null : causeOf(error));
      if (reach !== 'halt') finish(ticker);
    },
  };

  report();
  if (list === 'prices') {
    const job = await priceJobFor('portfolio');
    const end = await workThrough(tickers, {
      ...work,
      async ask(ticker, turn) {
        await askPrice(ticker, { ...turn, ...job });
        finish(ticker);
        return true;
      },
    });
    await noteMissedPrices(end);
    // Each holding's row names its own failure, so a refresh that reached them all leaves no summary.
    if ((await readTally(list)).left === 0) await deleteRound(list);
    if (end.error) throw end.error;
    return;
  }

  const scanner = roundScanner({
    isPremium,
    isCounted: !isPremium || requestsLeft !== null,
    onSaved: (ticker) => savedListeners.forEach((listener) => listener(ticker)),
    onFreeLimit: () => stopping.abort(),
  });
  savedListeners.add(finish);
  const { error } = await workThrough(tickers, { ...work, ask: scanner.ask });
  await scanner.allSaved().finally(() => savedListeners.delete(finish));
  if (error) throw error;
}
