import { Decimal } from '@/utils/decimal';
import { localDay } from '@/utils/time';

const JUMP_TIMES = '1.8';

/** A change between two prices in a row that may be a split. It stands until the user answers. */
export type PriceJump = { jumpedFrom: number; jumpedTo: number; jumpedAt: string };

/** A holding or an alert. */
export type Dated = { boughtOn: string } | { createdAt: string };

export type JumpColumns = { [Name in keyof PriceJump]: PriceJump[Name] | null };

export function jumpOf({ jumpedFrom, jumpedTo, jumpedAt }: JumpColumns): PriceJump | null {
  return jumpedFrom === null || jumpedTo === null || jumpedAt === null
    ? null
    : { jumpedFrom, jumpedTo, jumpedAt };
}

function isJump(from: number, to: number): boolean {
  return Decimal(Math.min(from, to)).times(JUMP_TIMES).lte(Math.max(from, to));
}

/** The jump that stands once `price` follows `previous`. A jump back, as after a wrong quote, ends the question. */
export function jumpAfter(
  standing: PriceJump | null,
  previous: number,
  price: number,
  seenAt: string,
): PriceJump | null {
  if (!isJump(previous, price)) return standing;
  const jumpedFrom = standing?.jumpedFrom ?? previous;
  return isJump(jumpedFrom, price) ? { jumpedFrom, jumpedTo: price, jumpedAt: seenAt } : null;
}

/** What was bought or set after a jump was seen is in today's shares already. */
export function predates(record: Dated, jump: PriceJump): boolean {
  return 'boughtOn' in record
    ? record.boughtOn <= localDay(new Date(jump.jumpedAt))
    : record.createdAt <= jump.jumpedAt;
}
