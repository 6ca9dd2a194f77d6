const FACTOR_COLUMNS = ['revenueGrowthPct', 'profitMarginPct', 'peRatio', 'roePct', 'momentum6mPct'];

/** What lists filter and sort by. Copied from each stock's newest scan, so that no filter reads the scans. */
const COPIED = `companyName, industry, scannedAt, score, rating, insufficientData, undervalued, halalStatus, doubt,
  upsidePct, ${FACTOR_COLUMNS}`;

const numberAt = (path: string) =>
  `iif(json_type(record, '$.${path}') IN ('integer', 'real'), record ->> '$.${path}', NULL)`;
const textAt = (path: string) => `iif(json_type(record, '$.${path}') = 'text', record ->> '$.${path}', '')`;

/** Writes the row of each stock that `counted` gives as (symbol, newestSeq, scanCount). */
const writeStocks = (counted: string) => `
  REPLACE INTO stocks (ticker, newestSeq, scanCount, needsRecheck, ${COPIED})
    SELECT symbol, newestSeq, scanCount, EXISTS (SELECT 1 FROM underHalalPrice WHERE seq = newestSeq), ${COPIED}
    FROM (${counted}) JOIN scans ON seq = newestSeq`;

const COUNTED = 'SELECT ticker AS symbol, MAX(seq) AS newestSeq, COUNT(*) AS scanCount FROM scans';

const writeChanges = (condition: string) => `
  INSERT INTO verdictChanges (ticker, kind, seq, changedAt, was, became)
    SELECT ticker, kind, seq, changedAt, was, became FROM foundChanges WHERE ${condition}`;

const flagRecheck = (event: string, name: string) => `
  CREATE TRIGGER ${name} AFTER ${event} ON quotes BEGIN
    UPDATE stocks SET needsRecheck = TRUE
      WHERE ticker = NEW.ticker AND EXISTS (SELECT 1 FROM underHalalPrice WHERE seq = newestSeq);
  END`;

export const SCAN_LISTS = `
  DROP TRIGGER scanAdded;
  DROP TRIGGER scanDeleted;
  DROP VIEW newestScans;
  DROP VIEW comparedScans;
  DROP TABLE stocks;

  ALTER TABLE scans ADD COLUMN source TEXT NOT NULL DEFAULT '';
  -- Figures that a person gave, which set no last price.
  ALTER TABLE scans ADD COLUMN isEntered INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE scans ADD COLUMN sector TEXT NOT NULL DEFAULT '';
  ALTER TABLE scans ADD COLUMN industry TEXT NOT NULL DEFAULT '';
  ALTER TABLE scans ADD COLUMN halalAbove REAL;
  -- Why the scan ranks after the sound ones.
  ALTER TABLE scans ADD COLUMN doubt TEXT;
  ${FACTOR_COLUMNS.map((column) => `ALTER TABLE scans ADD COLUMN ${column} REAL;`).join('\n')}

  -- A damaged record leaves its row without labels, so that it cannot show as compliant.
  UPDATE scans SET
      source = ${textAt('source')}, sector = ${textAt('sector')}, industry = ${textAt('industry')},
      ${FACTOR_COLUMNS.map((column) => `${column} = ${numberAt(column)}`)},
      halalAbove = iif(halalStatus = 'COMPLIANT',
        price * max(${numberAt('halal.debtRatio')}, ${numberAt('halal.cashInterestRatio')}) / 0.3, NULL)
    FROM scanRecords WHERE scanRecords.seq = scans.seq AND json_valid(record);
  UPDATE scans SET doubt = CASE
      WHEN insufficientData THEN 'insufficient'
      WHEN julianday(scannedAt) - julianday(quotedAt) > 10 THEN 'oldQuote'
      WHEN analystTarget > price * 2 OR analystTarget * 4 < price THEN 'target'
    END;

  -- The version of the rules that the labels of compliant scans were last held to.
  CREATE TABLE labelCheck (rulesVersion INTEGER NOT NULL);
  INSERT INTO labelCheck (rulesVersion) VALUES (0);

  CREATE TABLE stocks (
    ticker TEXT PRIMARY KEY,
    newestSeq INTEGER NOT NULL,
    scanCount INTEGER NOT NULL,
    needsRecheck INTEGER NOT NULL,
    companyName TEXT NOT NULL,
    industry TEXT NOT NULL COLLATE NOCASE,
    scannedAt TEXT NOT NULL,
    score INTEGER NOT NULL,
    rating TEXT NOT NULL,
    insufficientData INTEGER NOT NULL,
    undervalued INTEGER NOT NULL,
    halalStatus TEXT NOT NULL,
    doubt TEXT,
    upsidePct REAL,
    ${FACTOR_COLUMNS.map((column) => `${column} REAL`)}
  ) WITHOUT ROWID;
  -- Each holds all that its queries read, since in a browser a page of the file costs more than the work on it.
  CREATE INDEX stocksByRecency
    ON stocks (newestSeq, scanCount, companyName, rating, insufficientData, undervalued, halalStatus, needsRecheck);
  CREATE INDEX stocksByIndustry ON stocks (industry, newestSeq, scannedAt, doubt, upsidePct, ${FACTOR_COLUMNS});
  CREATE INDEX stocksByUpside ON stocks (doubt IS NOT NULL, upsidePct DESC, ticker, newestSeq);
  CREATE INDEX stocksByScore ON stocks (doubt IS NOT NULL, iif(insufficientData, NULL, score) DESC, ticker, newestSeq);

  CREATE VIEW newestScans AS
    SELECT scans.*, newestSeq, scanCount FROM stocks JOIN scans ON seq = newestSeq AND scans.ticker = stocks.ticker;

  CREATE VIEW underHalalPrice AS
    SELECT seq FROM scans JOIN quotes USING (ticker, currency)
    WHERE quotes.price <= halalAbove
      AND quotes.fetchedAt >= min(ifnull(scans.quotedAt, scans.scannedAt), scans.scannedAt);

  -- The one definition of "the scan before": a rated scan passes over those with insufficient data, if it can.
  CREATE VIEW comparedScans AS
    SELECT scans.*, previous.seq AS previousSeq, previous.halalStatus AS previousHalalStatus,
      iif(scans.insufficientData OR previous.insufficientData, NULL, previous.rating) AS previousRating,
      iif(scans.insufficientData OR previous.insufficientData, NULL, previous.undervalued) AS wasUndervalued
    FROM scans LEFT JOIN scans previous ON previous.seq = coalesce(
      iif(scans.insufficientData, NULL, (SELECT seq FROM scans earlier
        WHERE earlier.ticker = scans.ticker AND earlier.seq < scans.seq AND NOT earlier.insufficientData
        ORDER BY seq DESC LIMIT 1)),
      (SELECT MAX(seq) FROM scans earlier WHERE earlier.ticker = scans.ticker AND earlier.seq < scans.seq));

  CREATE VIEW foundChanges AS
    SELECT * FROM (
      SELECT ticker, kind, seq, scannedAt AS changedAt,
        CASE kind WHEN 'rating' THEN previousRating WHEN 'halal' THEN previousHalalStatus ELSE wasUndervalued END AS was,
        CASE kind WHEN 'rating' THEN rating WHEN 'halal' THEN halalStatus ELSE undervalued END AS became
      FROM comparedScans CROSS JOIN (SELECT 'rating' AS kind UNION ALL SELECT 'undervalued' UNION ALL SELECT 'halal')
    ) WHERE was != became;

  -- foundChanges, stored, so that a mark is found without going back through the unchanged scans.
  CREATE TABLE verdictChanges (
    ticker TEXT NOT NULL,
    kind TEXT NOT NULL,
    seq INTEGER NOT NULL,
    changedAt TEXT NOT NULL,
    was NOT NULL,
    became NOT NULL,
    PRIMARY KEY (ticker, kind, seq)
  ) WITHOUT ROWID;

  ${writeStocks(`${COUNTED} GROUP BY ticker`)};
  ${writeChanges('TRUE')};

  CREATE TRIGGER scanAdded AFTER INSERT ON scans BEGIN
    ${writeStocks(`SELECT NEW.ticker AS symbol, NEW.seq AS newestSeq,
      1 + ifnull((SELECT scanCount FROM stocks WHERE ticker = NEW.ticker), 0) AS scanCount`)};
    ${writeChanges('seq = NEW.seq')};
  END;
  CREATE TRIGGER scanDeleted AFTER DELETE ON scans WHEN OLD.ticker IN (SELECT ticker FROM stocks) BEGIN
    DELETE FROM scanRecords WHERE seq = OLD.seq;
    DELETE FROM verdictChanges WHERE ticker = OLD.ticker AND seq >= OLD.seq;
    ${writeChanges('ticker = OLD.ticker AND seq > OLD.seq')};
    UPDATE stocks SET scanCount = scanCount - 1 WHERE ticker = OLD.ticker;
    DELETE FROM stocks WHERE ticker = OLD.ticker AND newestSeq = OLD.seq;
    ${writeStocks(`${COUNTED} WHERE ticker = OLD.ticker AND OLD.ticker NOT IN (SELECT ticker FROM stocks)`)};
  END;
  ${flagRecheck('INSERT', 'quoteAdded')};
  ${flagRecheck('UPDATE', 'quoteChanged')};
`;
