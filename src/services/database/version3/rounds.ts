export const ROUNDS = `
  -- Each list's latest round, a row per stock, kept until its summary is closed.
  CREATE TABLE roundStocks (
    ticker TEXT NOT NULL,
    list TEXT NOT NULL,
    place INTEGER NOT NULL,
    state TEXT NOT NULL,
    scanId TEXT,
    failure TEXT,
    PRIMARY KEY (ticker, list)
  ) WITHOUT ROWID;
  CREATE INDEX roundStocksInOrder ON roundStocks (list, place);

  -- In the scan's own transaction, so that no restart can repeat it. A scan by hand counts too.
  CREATE TRIGGER roundStockScanned AFTER INSERT ON scans WHEN NOT NEW.isEntered BEGIN
    UPDATE roundStocks SET state = 'done', scanId = NEW.id, failure = NULL
      WHERE ticker = NEW.ticker AND list != 'prices' AND state NOT IN ('done', 'fresh');
  END;
`;
