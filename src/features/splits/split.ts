import type { PriceAlert } from '@/features/alert-triggers/priceAlert';
import { Decimal, type Numeric } from '@/utils/decimal';
import type { Reading, Readings } from '@/utils/reading';
import { readPositive } from '@/utils/typedNumber';

import type { PriceJump } from './priceJump';

// A third has no last digit. These keep a holding's whole cost to well under a cent in a million.
const HOLDING_DIGITS = 12;
const TARGET_DIGITS = 8;
const MAX_TIMES = 10_000;

/** So many new shares for so many old ones: 4 for 1, or 1 for 10 in a reverse split. */
export type Split = { newShares: string; oldShares: string };

export type Lot = { id: string; shares: string; avgCost: string; currency: string; boughtOn: string };

function readNewShares(typed: Split, jump: PriceJump | null): Reading<string> {
  const [reading, old] = [readPositive(typed.newShares), readPositive(typed.oldShares).value];
  if (!reading.value || !old) return reading;
  const times = Decimal(reading.value).div(old);
  if (times.eq(1)) return { problem: 'A split changes the number of shares, so the two must differ.' };
  if (times.gt(MAX_TIMES) || times.times(MAX_TIMES).lt(1))
    return { problem: 'The two numbers can be at most 10,000 times apart.' };
  if (!jump || times.gt(1) === jump.jumpedTo < jump.jumpedFrom) return reading;
  return times.gt(1)
    ? { problem: 'The price rose, so a split would leave fewer new shares than old.' }
    : { problem: 'The price fell, so a split would give more new shares than old.' };
}

export function readSplit(typed: Split, jump: PriceJump | null): Readings<Split> {
  return { newShares: readNewShares(typed, jump), oldShares: readPositive(typed.oldShares) };
}

const perNewShare = (amount: Numeric, { newShares, oldShares }: Split) =>
  Decimal(amount).times(oldShares).div(newShares);

/** The shares change, and what they cost in all does not. */
export function lotAfter(lot: Lot, split: Split): Lot {
  const shares = Decimal(lot.shares).times(split.newShares).div(split.oldShares);
  return {
    ...lot,
    shares: shares.prec(HOLDING_DIGITS).toFixed(),
    avgCost: perNewShare(lot.avgCost, split).prec(HOLDING_DIGITS).toFixed(),
  };
}

/** An alert that the jump itself set off was never really met, and is armed again. */
export function alertAfter(alert: PriceAlert, split: Split): PriceAlert {
  const scaled = (price: Numeric) => perNewShare(price, split).prec(TARGET_DIGITS);
  const target = scaled(alert.target).toFixed();
  return alert.jumpedFrom === null
    ? { ...alert, target, triggeredPrice: alert.triggeredPrice && scaled(alert.triggeredPrice).toNumber() }
    : { ...alert, target, state: 'ACTIVE', triggeredAt: null, triggeredPrice: null, jumpedFrom: null };
}
