import { toMainUnits, toMinorUnits } from '@/utils/money';
import type { Reading, Readings } from '@/utils/reading';
import { readTicker } from '@/utils/ticker';
import { readCurrency } from '@/utils/typedCurrency';
import { readDay } from '@/utils/typedDay';
import { readNonNegative, readPositive } from '@/utils/typedNumber';

const MAX_NOTE_LENGTH = 500;

export type Holding = {
  id: string;
  ticker: string;
  shares: string;
  /** Per share, in minor units. It may have a fraction. */
  avgCost: string;
  currency: string;
  boughtOn: string;
  note: string | null;
};

export type HoldingValues = Omit<Holding, 'id'>;
type TypedHolding = Record<keyof HoldingValues, string>;

function readNote(typed: string): Reading<string | null> {
  // SQLite ends a text at its first NUL, which pasting can bring.
  const note = typed.replaceAll('\0', '').trim();
  return note.length > MAX_NOTE_LENGTH
    ? { problem: `A note can have at most ${MAX_NOTE_LENGTH} characters.` }
    : { value: note || null };
}

/** The cost is typed in the currency's main unit. */
export function readHolding(typed: TypedHolding, latestDay: string): Readings<HoldingValues> {
  const currency = readCurrency(typed.currency);
  const cost = readNonNegative(typed.avgCost);
  return {
    ticker: readTicker(typed.ticker),
    shares: readPositive(typed.shares),
    avgCost: cost.value && currency.value ? { value: toMinorUnits(cost.value, currency.value) } : cost,
    currency,
    boughtOn: readDay(typed.boughtOn, latestDay),
    note: readNote(typed.note),
  };
}

export function asTyped({ ticker, shares, avgCost, currency, boughtOn, note }: Holding): TypedHolding {
  return {
    ticker,
    shares,
    avgCost: toMainUnits(avgCost, currency).toFixed(),
    currency,
    boughtOn,
    note: note ?? '',
  };
}
