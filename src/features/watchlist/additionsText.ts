import { countText } from '@/utils/numberText';
import { namedList } from '@/utils/words';

import { WATCHLIST_LIMIT, type Additions } from './watchStore';

export function additionsText({ added, duplicates, pastLimit }: Additions) {
  const leftOut: [string[], string][] = [
    [duplicates, 'Already on the watchlist'],
    [pastLimit, `Watchlist is full (${WATCHLIST_LIMIT}), so these did not fit`],
  ];
  return {
    summary: `${countText(added.length, 'stock')} added`,
    leftOut: leftOut.flatMap(([items, line]) => (items.length > 0 ? [`${line}: ${namedList(items)}.`] : [])),
  };
}
