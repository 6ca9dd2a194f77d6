import { SAMPLE_SYMBOLS } from '@/services/market-data/sampleCompanies';
import type { SymbolMatch } from '@/services/market-data/types';

export const MATCHES_SHOWN = 8;
const SAMPLES_SHOWN = 3;

export function matchSamples(query: string): SymbolMatch[] {
  const wanted = query.toUpperCase();
  const byTicker = SAMPLE_SYMBOLS.filter(({ ticker }) => ticker.startsWith(wanted));
  const byName = SAMPLE_SYMBOLS.filter(({ name }) => ` ${name.toUpperCase()}`.includes(` ${wanted}`));
  return [...new Set([...byTicker, ...byName])].slice(0, SAMPLES_SHOWN);
}

/** Earlier lists come first, so that a late reply never moves a row under a finger. */
export function mergeMatches(...lists: SymbolMatch[][]): SymbolMatch[] {
  const byTicker = new Map<string, SymbolMatch>();
  for (const match of lists.flat()) if (!byTicker.has(match.ticker)) byTicker.set(match.ticker, match);
  return [...byTicker.values()].slice(0, MATCHES_SHOWN);
}
