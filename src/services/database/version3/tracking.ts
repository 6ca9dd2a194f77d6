export const TRACKING = `
  -- A jump in price that may be a split, until the user answers. A price from before a recorded split is not shown.
  ALTER TABLE quotes ADD COLUMN jumpedFrom REAL;
  ALTER TABLE quotes ADD COLUMN jumpedTo REAL;
  ALTER TABLE quotes ADD COLUMN jumpedAt TEXT;
  ALTER TABLE quotes ADD COLUMN isBeforeSplit INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE alerts ADD COLUMN jumpedFrom REAL;

  -- A held or alerted stock keeps a price of its own, to compare the next one with.
  INSERT OR IGNORE INTO quotes (ticker, price, currency, quotedAt, fetchedAt)
    SELECT ticker, price, currency, quotedAt, scannedAt FROM newestScans WHERE ticker IN trackedTickers;
`;
