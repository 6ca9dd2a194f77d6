// Every list is filtered and sorted here, so that they cannot disagree.
import { selectAll, selectFirst } from '@/services/database/database';
import type { PageRange } from '@/services/queries/useStored';

import type { ListView, Sort } from './listView';
import { withFlags, type ScanSummary } from './scanSummary';

export type NewestScan = ScanSummary & { scanCount: number };

/** Rows of `stocks` beside each one's newest `scan`, with what they are called and the order they come in. */
type Source = { from: string; params: string[]; ticker: string; ownOrder: string };

const NEWEST_SCAN = 'comparedScans scan ON scan.seq = stocks.newestSeq';
const ALL_SCANNED: Source = {
  from: `stocks LEFT JOIN ${NEWEST_SCAN}`,
  params: [],
  ticker: 'stocks.ticker',
  ownOrder: 'stocks.newestSeq DESC',
};

const given = (tickers: string[]): Source => ({
  from: `json_each(?) given LEFT JOIN stocks ON stocks.ticker = given.value LEFT JOIN ${NEWEST_SCAN}`,
  params: [JSON.stringify(tickers)],
  ticker: 'given.value',
  ownOrder: 'given.key',
});

const IS_COMPLIANT = "halalStatus IS 'COMPLIANT'";

function conditionOf({ ratings, changedOnly, undervaluedOnly, halalOnly, seesHalal }: ListView): string {
  const halalChange = seesHalal ? 'OR previousHalalStatus != halalStatus' : '';
  return [
    'TRUE',
    ratings.length > 0 && `rating IN (${ratings.map((rating) => `'${rating}'`)})`,
    undervaluedOnly && 'undervalued',
    halalOnly && seesHalal && IS_COMPLIANT,
    changedOnly && `(previousRating != rating OR wasUndervalued != undervalued ${halalChange})`,
  ]
    .filter(Boolean)
    .join(' AND ');
}

/** A missing figure is NULL, which a descending order puts last. */
function orderOf(sort: Sort, { ticker, ownOrder }: Source): string {
  return {
    own: ownOrder,
    upside: `upsidePct DESC, ${ticker}`,
    score: `iif(insufficientData, NULL, score) DESC, ${ticker}`,
    name: ticker,
  }[sort];
}

/** Each ticker's newest scan. Its own order is the most recent first. */
export async function readNewestScans({ limit, offset }: PageRange, view: ListView): Promise<NewestScan[]> {
  const order = orderOf(view.sort, ALL_SCANNED);
  // The page is chosen first, so that only its rows are compared with the scans before them.
  const rows = await selectAll<NewestScan>(
    `SELECT scan.*, scanCount FROM ${ALL_SCANNED.from} WHERE stocks.ticker IN (
       SELECT stocks.ticker FROM ${ALL_SCANNED.from} WHERE ${conditionOf(view)} ORDER BY ${order} LIMIT ? OFFSET ?
     ) ORDER BY ${order}`,
    [limit, offset],
  );
  return rows.map(withFlags);
}

/** Those of `tickers` that the view shows, in its order. */
export async function pickTickers(tickers: string[], view: ListView): Promise<string[]> {
  const source = given(tickers);
  const rows = await selectAll<{ picked: string }>(
    `SELECT ${source.ticker} AS picked FROM ${source.from} WHERE ${conditionOf(view)} ORDER BY ${orderOf(view.sort, source)}`,
    source.params,
  );
  return rows.map(({ picked }) => picked);
}

/** How many of `tickers`, or of all scanned stocks, pass every filter but "Halal only". */
export async function countHiddenByHalal(view: ListView, tickers?: string[]): Promise<number> {
  const { from, params } = tickers ? given(tickers) : ALL_SCANNED;
  const row = await selectFirst<{ count: number }>(
    `SELECT COUNT(*) AS count FROM ${from} WHERE ${conditionOf({ ...view, halalOnly: false })} AND NOT ${IS_COMPLIANT}`,
    params,
  );
  return row?.count ?? 0;
}

/** The newest scan of each of `tickers` that has one. */
export async function readNewestOf(tickers: string[]): Promise<Record<string, ScanSummary | undefined>> {
  const { from, params } = given(tickers);
  const rows = await selectAll<ScanSummary>(`SELECT scan.* FROM ${from} WHERE scan.seq IS NOT NULL`, params);
  return Object.fromEntries(rows.map((row) => [row.ticker, withFlags(row)]));
}
