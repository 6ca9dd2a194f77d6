import { plainText } from '@/utils/reportedValues';
import { isSampleTicker, readTicker, respellShareClass } from '@/utils/ticker';

import type { SymbolMatch } from '../../market-data/types';
import { evaluate } from '../profile/expressions';
import type { ProviderProfile } from '../profile/profileSchema';

export type SearchResult = {
  matches: SymbolMatch[];
  /** Symbols that were found, but that the ticker rule refuses. */
  refused: number;
};

/** Null when the profile has no search. */
export async function searchProvider(
  profile: ProviderProfile,
  query: string,
  send: (path: string) => Promise<unknown>,
): Promise<SearchResult | null> {
  if (!profile.search) return null;
  // Dots alone would walk up the URL's path.
  if (/^\.*$/.test(query)) return { matches: [], refused: 0 };
  const path = profile.search.path.replaceAll('{query}', encodeURIComponent(query));
  const found = evaluate(profile.search.rows, await send(path));
  const rows = (Array.isArray(found) ? found : []).filter((row) => row?.symbol);
  const matches = rows.flatMap((row) => {
    const ticker = readTicker(respellShareClass(String(row.symbol), profile.classSeparator, '.')).value;
    return ticker && !isSampleTicker(ticker) ? [{ ticker, name: plainText(row.name) ?? '' }] : [];
  });
  return { matches, refused: rows.length - matches.length };
}
