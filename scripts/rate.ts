// Rates stocks at the terminal with the app's own sources, readers, rating and Halal code. It stores nothing.
import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';

import { SHORT_NOTICE } from '@/features/disclaimer/wording';
import type { Scan } from '@/features/saved-scans/scanRecord';
import { requestScan } from '@/features/scan/requestScan';
import { leftOutLines } from '@/features/ticker-lists/leftOut';
import { readTickerList } from '@/features/ticker-lists/readTickerList';
import { MarketDataError } from '@/services/market-data/failures';
import type { Sources } from '@/services/market-data/stockRequests';
import type { StockData } from '@/services/market-data/types';
import { tableText } from '@/services/tables/tableText';
import { ExplainedError, explainFailure } from '@/utils/explainedError';
import { readTicker } from '@/utils/ticker';

import { rateFigures } from './rateFigures';
import { scanJson, scanReport } from './scanReport';
import { bytesOf } from './terminalFiles';
import { terminalSources } from './terminalProvider';

const USAGE = `Usage: npm run -s rate -- [--profile FILE] [--json] TICKER...   (key in PROVIDER_KEY)
       npm run -s rate -- [--profile FILE] [--json] --list FILE
       npm run -s rate -- [--json] --figures FILE [--ticker T] [--currency C] [--as-of YYYY-MM-DD]`;

const TEXT = { type: 'string' } as const;
const OPTIONS = {
  json: { type: 'boolean' },
  profile: TEXT,
  list: TEXT,
  figures: TEXT,
  ticker: TEXT,
  currency: TEXT,
  'as-of': TEXT,
} as const;

function printer(isJson = false) {
  (isJson ? console.error : console.log)(SHORT_NOTICE);
  return {
    scan: (scan: Scan, data: StockData) =>
      console.log(isJson ? JSON.stringify(scanJson(scan)) : `\n${scanReport(scan, data)}`),
    failure: (ticker: string, { kind, message }: MarketDataError) =>
      console.log(isJson ? JSON.stringify({ ticker, error: kind }) : `\n${ticker}: ${message}`),
  };
}

async function tickersIn(file: string): Promise<string[]> {
  const { tickers, leftOut } = await readTickerList(tableText(await bytesOf(file)));
  for (const line of leftOutLines(leftOut)) console.error(line);
  return tickers;
}

async function rateTickers(typedTickers: string[], sources: Sources, print: ReturnType<typeof printer>) {
  for (const typed of typedTickers) {
    const ticker = readTicker(typed).value;
    try {
      if (!ticker) throw new MarketDataError('badTicker');
      const { scan, data } = await requestScan(
        { ...sources, now: () => new Date(), newId: randomUUID },
        ticker,
      );
      print.scan(scan, data);
    } catch (error) {
      if (!(error instanceof MarketDataError)) throw error;
      print.failure(ticker ?? typed, error);
      process.exitCode = 1;
    }
  }
}

async function main() {
  const { values, positionals } = await explainFailure(USAGE, async () =>
    parseArgs({ options: OPTIONS, allowPositionals: true }),
  );
  const { json, profile, list, figures, ...ofFigures } = values;
  const inputs = [positionals[0], list, figures].filter((input) => input !== undefined);
  const isMixed = figures === undefined ? Object.keys(ofFigures).length > 0 : profile !== undefined;
  if (inputs.length !== 1 || isMixed) throw new ExplainedError(USAGE);

  if (figures === undefined) {
    const sources = await terminalSources(profile);
    return rateTickers(list === undefined ? positionals : await tickersIn(list), sources, printer(json));
  }
  const scans = await rateFigures(figures, ofFigures, new Date());
  const print = printer(json);
  for (const scan of scans) print.scan(scan, scan.entered);
}

main().catch((error) => {
  console.error(error instanceof ExplainedError ? error.message : error);
  process.exitCode = 2;
});
