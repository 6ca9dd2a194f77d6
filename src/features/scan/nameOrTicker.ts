// Whether typed text is a company's name or a ticker. Its case never decides, since keyboards change that.
import type { SymbolMatch } from '@/services/market-data/types';
import { tidyTyping } from '@/utils/reading';
import { readTicker } from '@/utils/ticker';

/** "Tesla", "Coca-Cola" or "Amazon.com": a possible ticker, but longer than most. */
const LONG_WORD = /^(?:[A-Z]{5,}|[A-Z]+-[A-Z]{3,}|[A-Z]+\.COM)$/i;
/** FORD or GAP can be said as a word, as AAPL and NVDA cannot. */
const SAYABLE =
  /^(?=[A-Z]{3,}$)(?:(?:[BCFGP][LR]|[DT]R|S[CKLMNPTW]|[CSTW]H|[^AEIOU])?[AEIOUY](?:[CLNRS]?[^AEIOU])?)+$/i;

export const isSayable = (query: string) => SAYABLE.test(query);

/** Phones type a curly apostrophe, which providers' names do not have. */
export const tidyQuery = (typed: string) => tidyTyping(typed.replace(/[‘’ʼ´`]/g, "'"));

const wordsOf = (text: string) =>
  ` ${tidyQuery(text)
    .toUpperCase()
    .split(/[\s,.]+/)
    .join(' ')} `;

const isNamed =
  (query: string) =>
  ({ name }: SymbolMatch) =>
    wordsOf(name).startsWith(wordsOf(query));

export function ownMatch(query: string, matches: SymbolMatch[]): SymbolMatch | undefined {
  const ticker = readTicker(query).value;
  return matches.find((match) => match.ticker === ticker);
}

/** Such text is not scanned unasked when its search fails. */
export function isLikelyName(query: string, saved: SymbolMatch[]): boolean {
  return LONG_WORD.test(query) && !ownMatch(query, saved);
}

/** Whether one search is worth sending before a scan's several requests, which might rate the wrong company. */
export function needsSearchFirst(query: string, saved: SymbolMatch[]): boolean {
  const own = ownMatch(query, saved);
  if (!own) return isLikelyName(query, saved) || (query.length > 1 && saved.some(isNamed(query)));
  // The earlier scan may itself have been a slip for another company's name.
  return isSayable(query) && !wordsOf(own.name).includes(wordsOf(query).trimEnd());
}

/** True for text that cannot be a ticker, or that the matches show to be some other stock's name. */
export function isCompanyName(
  query: string,
  saved: SymbolMatch[] = [],
  provided: SymbolMatch[] = [],
): boolean {
  if (!readTicker(query).value) return query.replace(/[\s.-]/g, '') !== '';
  if (query.length === 1) return false;
  const matches = [...provided, ...saved];
  const isNamedSo = isNamed(query);
  const own = ownMatch(query, matches);
  if (own) return !isNamedSo(own) && matches.some(isNamedSo);
  return provided.some(({ name }) => LONG_WORD.test(query) || wordsOf(name).includes(wordsOf(query)));
}
