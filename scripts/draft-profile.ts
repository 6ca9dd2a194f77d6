// Drafts a provider profile from example addresses, with the guided set-up's own code. It stores nothing.
import { parseArgs } from 'node:util';

import { MarketDataError } from '@/services/market-data/failures';
import { ProviderHost } from '@/services/provider/gateway/ProviderHost';
import { assembleProfile } from '@/services/provider/set-up/assembleProfile';
import { addressOfExamples, draftProvider, noAttempts } from '@/services/provider/set-up/draftProvider';
import { readExamples } from '@/services/provider/set-up/readExamples';
import { ExplainedError, explainFailure } from '@/utils/explainedError';

import { terminalQueue } from './terminalProvider';

const USAGE = 'Usage: npm run -s draft-profile -- --ticker TICKER ADDRESS...   (key in PROVIDER_KEY)';

async function main() {
  const { values, positionals } = await explainFailure(USAGE, async () =>
    parseArgs({ options: { ticker: { type: 'string' } }, allowPositionals: true }),
  );
  if (positionals.length === 0) throw new ExplainedError(USAGE);
  const { examples, problem } = readExamples({
    addresses: positionals.join('\n'),
    ticker: values.ticker ?? '',
    key: process.env.PROVIDER_KEY ?? '',
  });
  if (!examples) throw problem;
  if (examples.keyPlace && !examples.key)
    throw new ExplainedError('These addresses need your key in PROVIDER_KEY.');

  const host = new ProviderHost(addressOfExamples(examples), examples.key, terminalQueue());
  const draft = await draftProvider(examples, { now: new Date(), attempts: noAttempts(), host });
  for (const note of draft.leftOut) console.error(note);
  const findings = Object.entries(draft.findings);
  const likeliest = Object.fromEntries(findings.map(([field, { choices }]) => [field, choices[0]]));
  if (!likeliest.price)
    throw new MarketDataError('notFound', 'No reply holds a price. Add the address of a quote.');

  const fields = findings.map(([field, { sure, choices }]) => [
    field,
    { sure, choices: choices.map(({ expression, value }) => ({ expression, value })) },
  ]);
  const profile = assembleProfile(draft, likeliest);
  console.log(JSON.stringify({ profile, fields: Object.fromEntries(fields) }, null, 2));
}

main().catch((error) => {
  console.error(error instanceof ExplainedError ? error.message : error);
  process.exitCode = error instanceof MarketDataError ? 1 : 2;
});
