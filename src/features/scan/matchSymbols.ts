import { SAMPLE_SYMBOLS } from '@/services/market-data/sampleCompanies';
import type { SymbolMatch } from '@/services/market-data/types';
import { isSampleTicker, readTicker } from '@/utils/ticker';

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

const wordsOf = (text: string) =>
  ` ${text
    .toUpperCase()
    .split(/[\s,.]+/)
    .join(' ')} `;

/** "Ford", "Coca-Cola" or "NVIDIA": a possible ticker, but written as a name is, or longer than most tickers. */
export const looksLikeName = (query: string) =>
  /^(?:[A-Z][a-z]{2,}(?:[.-][A-Za-z]{3,})?|[A-Za-z]{6,})$/.test(query) && !isSampleTicker(query);

/** True for text that cannot be a ticker, or that the provider's matches show to be some other stock's name. */
export function isCompanyName(query: string, provided: SymbolMatch[] = []): boolean {
  const ticker = readTicker(query).value;
  if (!ticker) return query.replace(/[\s.-]/g, '') !== '';
  const isNamedSo = ({ name }: SymbolMatch) => wordsOf(name).startsWith(wordsOf(query));
  const own = provided.find((match) => match.ticker === ticker);
  if (own) return !isNamedSo(own) && provided.some(isNamedSo);
  return provided.some(({ name }) => looksLikeName(query) || wordsOf(name).includes(wordsOf(query)));
}
