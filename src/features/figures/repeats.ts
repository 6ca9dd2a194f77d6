import { startOfDay } from 'date-fns/startOfDay';

import { selectAll } from '@/services/database/database';
import type { StockData } from '@/services/market-data/types';
import { localDay } from '@/utils/time';

import type { EnteredScan } from './rateEntry';
import { STOCK_FIELDS } from './typedStock';

type SavedEntry = { id: string; ticker: string; scannedAt: string; entered: string };

function areSameFigures(a: StockData, b: StockData): boolean {
  return (
    a.quotedAt === b.quotedAt && STOCK_FIELDS.every((field) => (a[field] ?? null) === (b[field] ?? null))
  );
}

/** For each of `scans` whose latest entry is of today, with the same figures and "as of" day, that one's id, by ticker. */
export async function findRepeats(scans: EnteredScan[], now: Date): Promise<Map<string, string>> {
  const figures = new Map(scans.map(({ ticker, entered }) => [ticker, entered]));
  const saved = await selectAll<SavedEntry>(
    `SELECT id, ticker, scannedAt, record ->> '$.entered' AS entered FROM scans JOIN scanRecords USING (seq)
     WHERE ticker IN (SELECT value FROM json_each(?)) AND scannedAt >= ?
       AND seq = (SELECT MAX(seq) FROM scans later WHERE later.ticker = scans.ticker AND later.isEntered)
       AND iif(json_valid(record), json_type(record, '$.entered') = 'object', FALSE)`,
    [JSON.stringify([...figures.keys()]), startOfDay(now).toISOString()],
  );
  const repeats = saved.filter(
    ({ ticker, scannedAt, entered }) =>
      localDay(new Date(scannedAt)) === localDay(now) &&
      areSameFigures(JSON.parse(entered), figures.get(ticker)!),
  );
  return new Map(repeats.map(({ ticker, id }) => [ticker, id]));
}
