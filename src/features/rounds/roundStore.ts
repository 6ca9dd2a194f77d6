import { selectSummaries, type ScanSummary } from '@/features/saved-scans/scanSummary';
import { change, selectAll, selectFirst, transaction } from '@/services/database/database';
import { MINUTE_MS } from '@/utils/time';

import { FRESH_MINUTES, type RoundList, type StockState } from './round';

const HELD = 'SELECT ticker FROM holdings';
const MEMBERS: Partial<Record<RoundList, string>> = {
  watchlist: 'SELECT ticker FROM watchItems ORDER BY sortOrder',
  portfolio: HELD,
  prices: HELD,
};

/** A stock that leaves its list leaves the round, and an Undo brings it back. */
const stocksOf = (list: RoundList) =>
  `roundStocks WHERE list = ?1 ${MEMBERS[list] ? `AND ticker IN (${MEMBERS[list]})` : ''}`;

const tickersOf = (rows: { ticker: string }[]) => rows.map(({ ticker }) => ticker);

export async function readListed(list: RoundList): Promise<string[]> {
  return MEMBERS[list] ? tickersOf(await selectAll(MEMBERS[list])) : [];
}

/** In their order, with those that went unanswered last. */
export async function readToAsk(list: RoundList): Promise<string[]> {
  return tickersOf(
    await selectAll(
      `SELECT ticker FROM ${stocksOf(list)} AND state IN ('left', 'unanswered') ORDER BY state, place`,
      [list],
    ),
  );
}

export type Tally = Record<StockState, number> & { total: number };

export async function readTally(list: RoundList): Promise<Tally> {
  const rows = await selectAll<{ state: StockState; count: number }>(
    `SELECT state, COUNT(*) AS count FROM ${stocksOf(list)} GROUP BY state`,
    [list],
  );
  return rows.reduce(
    (tally, { state, count }) => ({ ...tally, [state]: count, total: tally.total + count }),
    {
      left: 0,
      done: 0,
      fresh: 0,
      failed: 0,
      unanswered: 0,
      total: 0,
    },
  );
}

export type StockFailure = { ticker: string; failure: string };

export function readFailures(list: RoundList): Promise<StockFailure[]> {
  return selectAll(`SELECT ticker, failure FROM ${stocksOf(list)} AND failure IS NOT NULL ORDER BY ticker`, [
    list,
  ]);
}

const scansOf = (list: RoundList) => `comparedScans WHERE id IN (SELECT scanId FROM ${stocksOf(list)})`;

/** How many of a round's scans are still saved, and how many of those have a rating before them. */
export async function countRoundScans(list: RoundList): Promise<{ saved: number; compared: number }> {
  const counts = await selectFirst<{ saved: number; compared: number }>(
    `SELECT COUNT(*) AS saved, COUNT(previousRating) AS compared FROM ${scansOf(list)}`,
    [list],
  );
  return counts ?? { saved: 0, compared: 0 };
}

/** Only those with something to tell, since a round may have thousands. */
export function readNotableScans(list: RoundList): Promise<ScanSummary[]> {
  return selectSummaries(
    'own',
    `SELECT seq FROM ${scansOf(list)} AND (insufficientData
       OR previousRating != rating OR wasUndervalued != undervalued OR previousHalalStatus != halalStatus)`,
    [list],
  );
}

export type PlannedStock = { ticker: string; state: StockState; isCarriedOver: boolean };

/**
 * The round that these tickers would make: the never scanned first, then the oldest. When it shares stocks
 * that the list's unfinished round has left, it carries that round on, so that nothing done is asked for again.
 */
export async function planRound(list: RoundList, tickers: string[], now: Date): Promise<PlannedStock[]> {
  const rows = await selectAll<{
    ticker: string;
    stored: StockState | null;
    askedAt: string | null;
    needsRecheck: number | null;
  }>(
    `SELECT value AS ticker, (SELECT state FROM roundStocks WHERE ticker = value AND list = ?1) AS stored,
       (SELECT needsRecheck FROM stocks WHERE ticker = value) AS needsRecheck,
       iif(?1 = 'prices',
         (SELECT attemptedAt FROM priceChecks WHERE ticker = value),
         (SELECT scannedAt FROM scans WHERE ticker = value AND NOT isEntered ORDER BY seq DESC LIMIT 1)) AS askedAt
     FROM json_each(?2) ORDER BY askedAt, key`,
    [list, JSON.stringify([...new Set(tickers)])],
  );
  // A tapped price refresh always asks anew.
  const isNew = list === 'prices' || !rows.some(({ stored }) => stored === 'left');
  return rows.map(({ ticker, stored, askedAt, needsRecheck }) => {
    if (stored && !isNew) return { ticker, state: stored, isCarriedOver: true };
    // A scan dated ahead of the clock is of unknown age.
    const age = now.getTime() - Date.parse(askedAt ?? '');
    const isFresh = list !== 'prices' && !needsRecheck && age >= 0 && age < FRESH_MINUTES * MINUTE_MS;
    return { ticker, state: isFresh ? 'fresh' : 'left', isCarriedOver: false };
  });
}

export function saveRound(list: RoundList, stocks: PlannedStock[]): Promise<void> {
  const carriedOver = tickersOf(stocks.filter(({ isCarriedOver }) => isCarriedOver));
  return transaction(async (sql) => {
    await sql.runAsync(
      'DELETE FROM roundStocks WHERE list = ? AND ticker NOT IN (SELECT value FROM json_each(?))',
      [list, JSON.stringify(carriedOver)],
    );
    await sql.runAsync(
      `INSERT OR IGNORE INTO roundStocks (ticker, list, place, state)
       SELECT value ->> 0, ?, key, value ->> 1 FROM json_each(?)`,
      [list, JSON.stringify(stocks.map(({ ticker, state }) => [ticker, state]))],
    );
  });
}

/** The stock also goes last, in case a fault of its own would stop every Continue too. */
export async function markStock(
  list: RoundList,
  ticker: string,
  state: StockState,
  failure: string | null = null,
): Promise<void> {
  await change(
    `UPDATE roundStocks SET state = ?3, failure = ?4, place = (SELECT MAX(place) + 1 FROM roundStocks WHERE list = ?1)
     WHERE list = ?1 AND ticker = ?2 AND state != 'done'`,
    [list, ticker, state, failure],
  );
}

export async function deleteRound(list: RoundList): Promise<void> {
  await change('DELETE FROM roundStocks WHERE list = ?', [list]);
}
