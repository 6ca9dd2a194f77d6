import { isSampleTicker, readTicker, respellShareClass } from '@/utils/ticker';

import type { SymbolMatch } from '../market-data/types';
import { evaluate } from './expressions';
import type { ProviderProfile } from './profileSchema';
import { requestJson } from './providerRequest';
import { plainText } from './replyValues';

export async function searchProvider(
  profile: ProviderProfile,
  key: string,
  query: string,
): Promise<SymbolMatch[]> {
  // Dots alone would walk up the URL's path.
  if (!profile.search || /^\.*$/.test(query)) return [];
  const reply = await requestJson(
    profile,
    key,
    profile.search.path.replaceAll('{query}', encodeURIComponent(query)),
  );
  const rows = evaluate(profile.search.rows, reply);
  return (Array.isArray(rows) ? rows : []).flatMap((row) => {
    const symbol = respellShareClass(String(row?.symbol ?? ''), profile.classSeparator, '.');
    const ticker = readTicker(symbol).value;
    return ticker && !isSampleTicker(ticker) ? [{ ticker, name: plainText(row.name) ?? '' }] : [];
  });
}
