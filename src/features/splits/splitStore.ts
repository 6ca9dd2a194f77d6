import type { PriceAlert } from '@/features/alert-triggers/priceAlert';
import { transaction, type Sql } from '@/services/database/database';

import { jumpOf, type PriceJump } from './priceJump';
import { alertAfter, lotAfter, type Lot, type Split } from './split';

/** All that a split of one stock can change, and the jump in its price that is waiting for an answer. */
export type Position = {
  lots: Lot[];
  alerts: PriceAlert[];
  jump: (PriceJump & { currency: string }) | null;
};

async function positionIn(sql: Sql, ticker: string): Promise<Position> {
  const quote = await sql.getFirstAsync<NonNullable<Position['jump']>>(
    'SELECT * FROM quotes WHERE ticker = ?',
    [ticker],
  );
  return {
    lots: await sql.getAllAsync('SELECT * FROM holdings WHERE ticker = ? ORDER BY boughtOn, id', [ticker]),
    alerts: await sql.getAllAsync('SELECT * FROM alerts WHERE ticker = ? ORDER BY createdAt, id', [ticker]),
    jump: quote && jumpOf(quote) && quote,
  };
}

export function readPosition(ticker: string): Promise<Position> {
  return transaction((sql) => positionIn(sql, ticker));
}

async function endJump(sql: Sql, ticker: string): Promise<void> {
  await sql.runAsync(
    'UPDATE quotes SET jumpedFrom = NULL, jumpedTo = NULL, jumpedAt = NULL WHERE ticker = ?',
    [ticker],
  );
  await sql.runAsync('UPDATE alerts SET jumpedFrom = NULL WHERE ticker = ?', [ticker]);
}

/** The user says that the jump was no split. */
export function dismissJump(ticker: string): Promise<void> {
  return transaction((sql) => endJump(sql, ticker));
}

/** Scales the holdings and alerts with these ids, all or none. */
export function recordSplit(ticker: string, split: Split, ids: string[]): Promise<void> {
  const isChosen = ({ id }: { id: string }) => ids.includes(id);
  return transaction(async (sql) => {
    const { lots, alerts, jump } = await positionIn(sql, ticker);
    for (const lot of lots.filter(isChosen)) {
      const { shares, avgCost, id } = lotAfter(lot, split);
      await sql.runAsync('UPDATE holdings SET shares = ?, avgCost = ? WHERE id = ?', [shares, avgCost, id]);
    }
    for (const alert of alerts.filter(isChosen)) {
      const { target, state, triggeredAt, triggeredPrice, id } = alertAfter(alert, split);
      await sql.runAsync(
        `UPDATE alerts SET target = ?1, state = ?2, triggeredAt = ?3, triggeredPrice = ?4,
           needsBanner = needsBanner AND ?2 = 'TRIGGERED' WHERE id = ?5`,
        [target, state, triggeredAt, triggeredPrice, id],
      );
    }
    await endJump(sql, ticker);
    if (jump) return;
    // With no jump seen, the stored price may be for the old shares. A new one is due at once.
    await sql.runAsync('UPDATE quotes SET isBeforeSplit = 1 WHERE ticker = ?', [ticker]);
    await sql.runAsync('DELETE FROM priceChecks WHERE ticker = ?', [ticker]);
  });
}
