import { withoutContradictions } from '@/features/rating/contradictions';
import { buildScan, type Scan } from '@/features/saved-scans/scanRecord';
import { failureKindOf } from '@/services/market-data/failures';
import type { Quote } from '@/services/market-data/types';
import { evaluate } from '@/services/provider/profile/expressions';
import type { ProviderProfile } from '@/services/provider/profile/profileSchema';
import { fundamentalsFrom, quoteFrom } from '@/services/provider/profile/readFields';
import type { FieldName, Replies } from '@/services/provider/set-up/findings/types';
import { strictNumber } from '@/utils/reportedValues';

export type Figures = {
  values: Partial<Record<FieldName, number | string | null>>;
  /** Null without a price and its currency. It is never saved. */
  preview: Scan | null;
  /** Why a scan would not use figures that are there. It often points to a wrong unit. */
  setAside: string[];
};

type Fields = ProviderProfile['fields'];

function quoteOrNull(fields: Fields, replies: Replies): Quote | null {
  try {
    return quoteFrom(fields, replies);
  } catch (error) {
    if (failureKindOf(error) === null) throw error;
    return null;
  }
}

/** What a scan would read from these replies, and the rating that it would give. */
export function readFigures(given: Partial<Fields>, replies: Replies, ticker: string, now: Date): Figures {
  const fields = { price: '`null`', currency: '`null`', ...given };
  const fundamentals = fundamentalsFrom(fields, replies);
  const quote = quoteOrNull(fields, replies);
  if (quote) {
    const data = { ...quote, ...fundamentals };
    return {
      values: data,
      setAside: [...new Set(Object.values(withoutContradictions(data, now.toISOString()).setAside))].map(
        (reason) => `${reason}.`,
      ),
      preview: buildScan({ id: '', ticker, scannedAt: now.toISOString(), source: '' }, data),
    };
  }
  // A quote needs both its parts, so each is read with a stand-in for the other to see which one is at fault.
  const price = strictNumber(evaluate(fields.price, replies));
  const rest = quoteOrNull({ ...fields, price: '`1`' }, replies);
  const quotedAt = quoteOrNull({ ...fields, price: '`1`', currency: "'USD'" }, replies)?.quotedAt;
  return {
    values: { ...fundamentals, price: price && price > 0 ? price : null, currency: rest?.currency, quotedAt },
    preview: null,
    setAside: [],
  };
}
