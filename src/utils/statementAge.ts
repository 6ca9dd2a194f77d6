export const STATEMENT_MONTHS = 18;

/** Whether statements ended too long before a price to be set beside it. */
export function isOldStatement(endedAt: Date, pricedAt: Date): boolean {
  const oldest = new Date(pricedAt);
  oldest.setUTCMonth(oldest.getUTCMonth() - STATEMENT_MONTHS);
  return endedAt < oldest;
}
