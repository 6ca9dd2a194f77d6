import { useState } from 'react';

import { useDraft } from '@/components/ui/useDraft';
import { readLastPrices } from '@/features/prices/lastPrices';
import { readNewestOf } from '@/features/saved-scans/scanStore';
import { currencyOfSuffix } from '@/features/ticker-lists/exchanges';
import { useStored } from '@/services/queries/useStored';
import { DEFAULT_CURRENCY } from '@/utils/money';
import type { Readings } from '@/utils/reading';
import { exchangeSuffixOf, readTicker } from '@/utils/ticker';

type Typed<Values> = Record<keyof Values, string>;

async function readKnownCurrency(ticker: string): Promise<string | null> {
  const lastPrice = (await readLastPrices([ticker])).get(ticker);
  return (lastPrice ?? (await readNewestOf([ticker]))[ticker])?.currency ?? null;
}

/** A form about one stock. Until it is edited, a blank starting currency follows the ticker's price or exchange. */
export function useStockDraft<Values extends { ticker: string; currency: string }>(
  initial: Typed<Values>,
  read: (typed: Typed<Values>) => Readings<Values>,
) {
  const [typedTicker, setTypedTicker] = useState(initial.ticker);
  const ticker = readTicker(typedTicker).value ?? '';
  const { data: known } = useStored(['currency', ticker], () => readKnownCurrency(ticker), ticker !== '');
  const currency =
    initial.currency || (known ?? currencyOfSuffix(exchangeSuffixOf(ticker)) ?? DEFAULT_CURRENCY);
  const draft = useDraft<Values>({ ...initial, currency }, read);
  // The draft needs the currency before it exists, so its ticker is mirrored here.
  if (draft.typed.ticker !== typedTicker) setTypedTicker(draft.typed.ticker);
  return draft;
}
