// Every list is filtered and sorted here, so that they cannot disagree.
import { FACTORS } from '@/features/rating/factors';
import { selectAll } from '@/services/database/database';
import type { PageRange } from '@/services/queries/useStored';
import { services } from '@/services/wiring';
import { readTicker } from '@/utils/ticker';

import { marksBegin } from './changeMarks';
import type { ListView } from './listView';
import { selectListed, selectSummaries, STANDING_CHANGES, type ScanSummary } from './scanSummary';
import { SEARCHED, searchPatterns } from './searchPatterns';

type Clause = [sql: string, ...params: string[]];

const IS_COMPLIANT = "(halalStatus IS 'COMPLIANT' AND NOT needsRecheck)";
const UNSCANNED_LAST = 'newestSeq IS NULL, ';
const NO_HALAL_CHANGE = "AND kind != 'halal'";

/** The tickers of the one parameter, each beside its row of `stocks` if it has one. */
const GIVEN = '(SELECT value AS ticker, key AS place FROM json_each(?)) LEFT JOIN stocks USING (ticker)';

function conditionOf(view: ListView): Clause {
  const { ratings, industry, seesHalal } = view;
  const changed = `EXISTS (SELECT 1 FROM ${STANDING_CHANGES} AND changedAt > ? ${seesHalal ? '' : NO_HALAL_CHANGE})`;
  const tests: [boolean, Clause][] = [
    [true, ['TRUE']],
    [industry !== '', ['industry = ?', industry]],
    [ratings.length > 0, [`rating IN (${ratings.map(() => '?')})`, ...ratings]],
    [view.undervaluedOnly, ['undervalued']],
    [view.halalOnly && seesHalal, [IS_COMPLIANT]],
    [view.changedOnly, [changed, marksBegin(services.now())]],
  ];
  const clauses = [
    ...tests.filter(([applies]) => applies).map(([, clause]) => clause),
    ...searchPatterns(view.search).map((pattern): Clause => [`${SEARCHED} GLOB ?`, pattern]),
  ];
  return [clauses.map(([sql]) => sql).join(' AND '), ...clauses.flatMap(([, ...params]) => params)];
}

/** The sound stocks, then the doubtful; in each, the best first and a missing figure last. */
function rankingBy(sort: Exclude<ListView['sort'], 'own' | 'name'>): string {
  // A doubtful target says nothing against the other five factors.
  const isDoubtful =
    sort === 'upside' || sort === 'score' ? 'doubt IS NOT NULL' : "ifnull(doubt, 'target') != 'target'";
  const best =
    sort === 'score'
      ? 'iif(insufficientData, NULL, score) DESC'
      : sort === 'peRatio'
        ? 'iif(peRatio > 0, -peRatio, NULL) DESC'
        : `${FACTORS[sort].field} DESC`;
  return `${isDoubtful}, ${best}, ticker`;
}

function orderOf({ sort }: ListView, ownOrder: string, rankedFirstBy = ''): string {
  return sort === 'own' ? ownOrder : sort === 'name' ? 'ticker' : rankedFirstBy + rankingBy(sort);
}

/** Selects `column` from the scanned stocks that the view shows. Their own order is the most recent first. */
function matching(column: string, view: ListView): Clause {
  const [condition, ...params] = conditionOf(view);
  // A short ticker is part of many names, and its own stock must not be lost among them.
  const sought = view.sort === 'own' ? readTicker(view.search).value : undefined;
  const order = orderOf(view, `${sought ? 'ticker = ? DESC,' : ''} newestSeq DESC`);
  return [
    `SELECT ${column} FROM stocks WHERE ${condition} ORDER BY ${order}`,
    ...params,
    ...(sought ? [sought] : []),
  ];
}

export function readNewestScans({ limit, offset }: PageRange, view: ListView): Promise<ScanSummary[]> {
  const [query, ...params] = matching('newestSeq', view);
  return selectSummaries('latest', `${query} LIMIT ? OFFSET ?`, [...params, limit, offset]);
}

async function selectValues([query, ...params]: Clause): Promise<string[]> {
  return (await selectListed<{ value: string }>(query, params)).map(({ value }) => value);
}

export function readMatchingTickers(view: ListView): Promise<string[]> {
  return selectValues(matching('ticker AS value', view));
}

/** The id of each matching stock's newest scan. */
export function readMatchingIds(view: ListView): Promise<string[]> {
  return selectValues(matching('(SELECT id FROM scans WHERE seq = newestSeq) AS value', view));
}

/** Those of `tickers` that the view shows, in its order. */
export function pickTickers(tickers: string[], view: ListView): Promise<string[]> {
  const [condition, ...params] = conditionOf(view);
  return selectValues([
    `SELECT ticker AS value FROM ${GIVEN} WHERE ${condition} ORDER BY ${orderOf(view, 'place', UNSCANNED_LAST)}`,
    JSON.stringify(tickers),
    ...params,
  ]);
}

async function countWhere([condition, ...params]: Clause, tickers?: string[]): Promise<number> {
  const [row] = await selectListed<{ count: number }>(
    `SELECT COUNT(*) AS count FROM ${tickers ? GIVEN : 'stocks'} WHERE ${condition}`,
    tickers ? [JSON.stringify(tickers), ...params] : params,
  );
  return row?.count ?? 0;
}

export function countMatches(view: ListView): Promise<number> {
  return countWhere(conditionOf(view));
}

/** How many of `tickers`, or of all scanned stocks, pass every filter but "Halal only". */
export function countHiddenByHalal(view: ListView, tickers?: string[]): Promise<number> {
  const [condition, ...params] = conditionOf({ ...view, halalOnly: false });
  return countWhere([`${condition} AND NOT ${IS_COMPLIANT}`, ...params], tickers);
}

/** The industries of the scanned stocks, the largest first. */
export function readIndustries(): Promise<{ industry: string; count: number }[]> {
  return selectAll(
    "SELECT industry, COUNT(*) AS count FROM stocks WHERE industry != '' GROUP BY industry ORDER BY count DESC, industry",
  );
}
