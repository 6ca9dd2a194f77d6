import { countText } from '@/utils/numberText';
import { TICKER_RULE } from '@/utils/ticker';
import { shortened } from '@/utils/words';

import type { TickerList } from './readTickerList';
import { WATCHLIST_LIMIT, type Additions } from './watchStore';

const MOST_NAMED = 20;
const MOST_CHARACTERS = 30;

function named(items: string[]): string {
  const all = [...new Set(items)];
  const shown = all.slice(0, MOST_NAMED).map((item) => shortened(item, MOST_CHARACTERS));
  return shown.join(', ') + (all.length > MOST_NAMED ? ` and ${all.length - MOST_NAMED} more` : '');
}

export function additionsText({ added, duplicates, pastLimit, invalid, heading }: Additions & TickerList) {
  const leftOut: [string[], string][] = [
    [duplicates, `Duplicates: ${named(duplicates)}.`],
    [invalid, `Not valid: ${named(invalid)}. ${TICKER_RULE}`],
    [pastLimit, `Watchlist is full (${WATCHLIST_LIMIT}), so these did not fit: ${named(pastLimit)}.`],
  ];
  return {
    summary: `${countText(added.length, 'stock')} added${heading ? ` from under “${named([heading])}”` : ''}`,
    leftOut: leftOut.flatMap(([items, line]) => (items.length > 0 ? [line] : [])),
  };
}
