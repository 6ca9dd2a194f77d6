import { BACKUP } from './version3/backup';
import { FIGURES } from './version3/figures';
import { ROUNDS } from './version3/rounds';
import { SCAN_LISTS } from './version3/scanLists';
import { TRACKING } from './version3/tracking';

/** Migration N is item N − 1. Released ones are never edited: add a new one. */
export const MIGRATIONS: readonly string[] = [
  `
  -- Lists read these narrow rows. seq orders them, whatever the clock did.
  CREATE TABLE scans (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    ticker TEXT NOT NULL,
    companyName TEXT NOT NULL,
    scannedAt TEXT NOT NULL,
    quotedAt TEXT,
    price REAL NOT NULL,
    currency TEXT NOT NULL,
    score INTEGER NOT NULL,
    rating TEXT NOT NULL,
    insufficientData INTEGER NOT NULL,
    undervalued INTEGER NOT NULL,
    halalStatus TEXT NOT NULL
  );
  CREATE INDEX scansByTicker ON scans (ticker, seq, insufficientData, score);

  -- The whole Scan, as JSON.
  CREATE TABLE scanRecords (seq INTEGER PRIMARY KEY, record TEXT NOT NULL);

  -- One row per scanned ticker, kept by the triggers below, so that no list has to group the scans.
  CREATE TABLE stocks (
    ticker TEXT PRIMARY KEY,
    newestSeq INTEGER NOT NULL,
    scanCount INTEGER NOT NULL
  );
  CREATE INDEX stocksByRecency ON stocks (newestSeq);
  CREATE VIEW newestScans AS
    SELECT stocks.*, id, companyName, scannedAt, quotedAt, price, currency, score, rating,
      insufficientData, undervalued, halalStatus
    FROM stocks JOIN scans ON scans.seq = stocks.newestSeq;

  CREATE TABLE usage (date TEXT PRIMARY KEY, scansUsed INTEGER NOT NULL);

  CREATE TABLE watchItems (ticker TEXT PRIMARY KEY, addedAt TEXT NOT NULL, sortOrder INTEGER NOT NULL);

  CREATE TABLE holdings (
    id TEXT PRIMARY KEY,
    ticker TEXT NOT NULL,
    shares TEXT NOT NULL,
    avgCost TEXT NOT NULL,
    currency TEXT NOT NULL,
    boughtOn TEXT NOT NULL,
    note TEXT
  );
  CREATE INDEX holdingsByTicker ON holdings (ticker);

  CREATE TABLE alerts (
    id TEXT PRIMARY KEY,
    ticker TEXT NOT NULL,
    direction TEXT NOT NULL,
    target TEXT NOT NULL,
    currency TEXT NOT NULL,
    state TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    triggeredAt TEXT,
    triggeredPrice REAL,
    needsBanner INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX alertsByTicker ON alerts (ticker);

  -- The last price of each held or alerted ticker.
  CREATE TABLE quotes (
    ticker TEXT PRIMARY KEY,
    price REAL NOT NULL,
    currency TEXT NOT NULL,
    quotedAt TEXT,
    fetchedAt TEXT NOT NULL
  );
  CREATE VIEW trackedTickers AS SELECT ticker FROM holdings UNION ALL SELECT ticker FROM alerts;

  CREATE TRIGGER scanAdded AFTER INSERT ON scans BEGIN
    INSERT INTO stocks VALUES (NEW.ticker, NEW.seq, 1)
      ON CONFLICT (ticker) DO UPDATE SET newestSeq = NEW.seq, scanCount = scanCount + 1;
    UPDATE quotes SET price = NEW.price, currency = NEW.currency, quotedAt = NEW.quotedAt, fetchedAt = NEW.scannedAt
      WHERE ticker = NEW.ticker;
  END;
  CREATE TRIGGER scanDeleted AFTER DELETE ON scans BEGIN
    DELETE FROM scanRecords WHERE seq = OLD.seq;
    DELETE FROM stocks WHERE ticker = OLD.ticker AND scanCount = 1;
    UPDATE stocks SET scanCount = scanCount - 1, newestSeq = (SELECT MAX(seq) FROM scans WHERE ticker = OLD.ticker)
      WHERE ticker = OLD.ticker;
  END;
  `,
  `
  -- Lists show and sort by upside. A damaged record leaves its row without one.
  ALTER TABLE scans ADD COLUMN analystTarget REAL;
  ALTER TABLE scans ADD COLUMN upsidePct REAL;
  UPDATE scans SET
      analystTarget = iif(json_type(record, '$.analystTarget') IN ('integer', 'real'), record ->> 'analystTarget', NULL),
      upsidePct = iif(json_type(record, '$.upsidePct') IN ('integer', 'real'), record ->> 'upsidePct', NULL)
    FROM scanRecords WHERE scanRecords.seq = scans.seq AND json_valid(record);

  -- Each scan beside the verdicts before it. One with insufficient data has no rating to compare.
  CREATE VIEW comparedScans AS
    SELECT *,
      (SELECT rating FROM scans earlier WHERE earlier.ticker = scans.ticker AND earlier.seq < scans.seq
        AND NOT earlier.insufficientData AND NOT scans.insufficientData ORDER BY earlier.seq DESC LIMIT 1) AS previousRating,
      (SELECT undervalued FROM scans earlier WHERE earlier.ticker = scans.ticker AND earlier.seq < scans.seq
        AND NOT earlier.insufficientData AND NOT scans.insufficientData ORDER BY earlier.seq DESC LIMIT 1) AS wasUndervalued,
      (SELECT halalStatus FROM scans earlier WHERE earlier.ticker = scans.ticker AND earlier.seq < scans.seq
        ORDER BY earlier.seq DESC LIMIT 1) AS previousHalalStatus
    FROM scans;

  -- When each held or alerted ticker's price was last asked for, and why that failed.
  CREATE TABLE priceChecks (ticker TEXT PRIMARY KEY, attemptedAt TEXT, failure TEXT);

  -- A scan's quote is stored as it arrives, like any other, and no longer when the scan is saved.
  DROP TRIGGER scanAdded;
  CREATE TRIGGER scanAdded AFTER INSERT ON scans BEGIN
    INSERT INTO stocks VALUES (NEW.ticker, NEW.seq, 1)
      ON CONFLICT (ticker) DO UPDATE SET newestSeq = NEW.seq, scanCount = scanCount + 1;
  END;
  `,
  [SCAN_LISTS, ROUNDS, FIGURES, TRACKING, BACKUP].join('\n'),
];
