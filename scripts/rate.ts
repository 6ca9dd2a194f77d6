// Rates tickers at the terminal with the app's own source, rating and Halal code. It stores nothing.
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { SHORT_NOTICE } from '@/features/disclaimer/wording';
import { lookUpStock } from '@/features/scan/lookUpStock';
import { MarketDataError } from '@/services/market-data/failures';
import { FakeMarketDataSource } from '@/services/market-data/FakeMarketDataSource';
import { ProfileMarketDataSource, readProfile } from '@/services/provider/gateway/providerKit';
import { fileText } from '@/services/files/fileText';
import { readKey } from '@/services/provider/gateway/readKey';
import type { NamedSource } from '@/services/market-data/types';
import { BUNDLED_PROFILE } from '@/services/provider/profile/bundledProfile';
import { ExplainedError, explainFailure } from '@/utils/explainedError';
import type { Reading } from '@/utils/reading';
import { readTicker } from '@/utils/ticker';

import { scanJson, scanReport } from './scanReport';

const USAGE = 'Usage: npm run -s rate -- [--profile FILE] [--json] TICKER...   (key in PROVIDER_KEY)';

const now = () => new Date();

function required<T>({ value, problem }: Reading<T>, place: string): T {
  if (problem !== undefined) throw new ExplainedError(`${place}: ${problem}`);
  return value;
}

async function openProvider(file: string | undefined): Promise<NamedSource | null> {
  // npm runs scripts from the project's root; INIT_CWD is where the command was typed.
  const readText = async (path: string) =>
    fileText(await readFile(resolve(process.env.INIT_CWD ?? '.', path)));
  const text = file
    ? await explainFailure(`${file}: the file could not be read.`, () => readText(file))
    : BUNDLED_PROFILE;
  if (text === null) return null;
  const profile = required(readProfile(text), file ?? 'provider-profile.json');
  const typedKey = process.env.PROVIDER_KEY;
  if (profile.key && !typedKey) return null;
  const key = typedKey ? required(readKey(typedKey), 'PROVIDER_KEY') : '';
  return { name: profile.name, source: new ProfileMarketDataSource(profile, key, now) };
}

async function rate(ticker: string | undefined, provider: NamedSource | null) {
  if (!ticker) throw new MarketDataError('badTicker');
  const connectProvider = async () =>
    provider ??
    Promise.reject(new MarketDataError('noProvider', 'A real ticker needs --profile FILE and PROVIDER_KEY'));
  return lookUpStock(ticker, {
    samples: new FakeMarketDataSource(),
    connectProvider,
    now,
    newId: randomUUID,
  });
}

async function main() {
  const { values, positionals } = await explainFailure(USAGE, async () =>
    parseArgs({
      options: { profile: { type: 'string' }, json: { type: 'boolean' } },
      allowPositionals: true,
    }),
  );
  if (positionals.length === 0) throw new ExplainedError(USAGE);
  const provider = await openProvider(values.profile);

  (values.json ? console.error : console.log)(SHORT_NOTICE);
  // One at a time, to stay within a provider's rate limit.
  for (const typed of positionals) {
    const ticker = readTicker(typed).value;
    try {
      const { scan, data } = await rate(ticker, provider);
      console.log(values.json ? JSON.stringify(scanJson(scan)) : `\n${scanReport(scan, data)}`);
    } catch (error) {
      if (!(error instanceof MarketDataError)) throw error;
      const failed = { ticker: ticker ?? typed, error: error.kind };
      console.log(values.json ? JSON.stringify(failed) : `\n${failed.ticker}: ${error.message}`);
      process.exitCode = 1;
    }
  }
}

main().catch((error) => {
  console.error(error instanceof ExplainedError ? error.message : error);
  process.exitCode = 2;
});
