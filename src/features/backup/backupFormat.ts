// A backup is lines of JSON, so that neither making nor restoring one holds it all as text: a heading, one line for
// each record, and a last line with the checksum of those before it.
import { str as crcOf } from 'crc-32';

import { isMoment, isNumber, isText, oneOf, orNull, type Check } from '@/utils/shape';
import { readTicker } from '@/utils/ticker';

export const BACKUP_OF = 'stock-rating-screener';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 250e6;
export const BACKUP_LIMIT = 'the limit of 250 MB for a backup';

const isTicker: Check = (value) => typeof value === 'string' && readTicker(value).value === value;
const isDecimal: Check = (value) => typeof value === 'string' && /^\d+(?:\.\d+)?(?:e[-+]?\d+)?$/.test(value);
const isPrice: Check = (value) => isNumber(value) && (value as number) > 0;
const isBit = oneOf([0, 1]);

/** The rows that a backup holds beside scans, in the order that they are restored. Each key is a table or a column. */
export const TABLES = {
  watchItems: { ticker: isTicker, addedAt: isMoment, sortOrder: isNumber },
  holdings: {
    ...{ id: isText, ticker: isTicker, shares: isDecimal, avgCost: isDecimal, currency: isText },
    ...{ boughtOn: isMoment, note: orNull(isText) },
  },
  alerts: {
    ...{
      id: isText,
      ticker: isTicker,
      direction: oneOf(['ABOVE', 'BELOW']),
      target: isDecimal,
      currency: isText,
    },
    ...{
      state: oneOf(['ACTIVE', 'TRIGGERED', 'PAUSED']),
      createdAt: isMoment,
      triggeredAt: orNull(isMoment),
    },
    ...{ triggeredPrice: orNull(isPrice), jumpedFrom: orNull(isPrice), needsBanner: isBit },
  },
  // Without the last prices, a split just before or after the backup would go unnoticed.
  quotes: {
    ...{
      ticker: isTicker,
      price: isPrice,
      currency: isText,
      quotedAt: orNull(isMoment),
      fetchedAt: isMoment,
    },
    ...{
      jumpedFrom: orNull(isPrice),
      jumpedTo: orNull(isPrice),
      jumpedAt: orNull(isMoment),
      isBeforeSplit: isBit,
    },
  },
};

export type Table = keyof typeof TABLES;

export const TABLE_NAMES = Object.keys(TABLES) as Table[];

export type BackupCounts = Record<Table | 'scans' | 'rechecks' | 'profile', number>;

export const noCounts = (): BackupCounts => ({
  scans: 0,
  watchItems: 0,
  holdings: 0,
  alerts: 0,
  quotes: 0,
  rechecks: 0,
  profile: 0,
});

/** A record's line holds its JSON as it was stored, under the name of its kind. */
export const lineOf = (kind: keyof BackupCounts, json: string) => `{"${kind}":${json}}`;

/** Every line counts as ending in LF, since mail and sync tools change line ends. */
export const withLine = (checksum: number, line: string) => crcOf(`${line}\n`, checksum);
