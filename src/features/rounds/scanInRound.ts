import { freeScansLeft } from '@/features/premium/freeTier';
import { saveScan } from '@/features/saved-scans/scanStore';
import { scanTicker } from '@/features/scan/runScan';
import { refreshStoredSoon } from '@/services/queries/queryClient';
import { services } from '@/services/wiring';
import { localDay } from '@/utils/time';

import type { Turn } from './workThrough';

const MOST_UNSAVED = 16;

/** Scans that some round has asked for, until they are saved. Each gives whether it was. */
const underWay = new Map<string, Promise<boolean>>();

/** `isCounted` when each scan draws on a day's or a month's allowance. */
type Needs = {
  isPremium: boolean;
  isCounted: boolean;
  onSaved: (ticker: string) => void;
  onFreeLimit: () => void;
};

/** The turns of one round of scans. A stock that another round is already scanning is not asked for again. */
export function roundScanner({ isPremium, isCounted, onSaved, onFreeLimit }: Needs) {
  const saves: Promise<boolean>[] = [];
  let saveFailure: unknown;

  async function ask(ticker: string, turn: Turn): Promise<boolean> {
    if (saveFailure) throw saveFailure;
    if (!isPremium && (await freeScansLeft(localDay(services.now()))) === 0) {
      onFreeLimit();
      return false;
    }
    const shared = underWay.get(ticker);
    if (shared && (await shared)) return false;

    const fetched = scanTicker(ticker, { ...turn, purpose: 'round' });
    const saved = fetched.then(async (scan) => {
      if (!(await saveScan(scan, isPremium))) return false;
      onSaved(ticker);
      refreshStoredSoon();
      return true;
    });
    underWay.set(
      ticker,
      saved.catch(() => false).finally(() => underWay.delete(ticker)),
    );
    await fetched;
    saves.push(saved);
    saved.catch((error) => (saveFailure = error));
    // The next request waits for the disk only when that falls behind, or when a lost reply would cost allowance.
    await saves.at(isCounted ? -1 : -MOST_UNSAVED);
    return true;
  }

  return { ask, allSaved: () => Promise.all(saves) };
}
