import { FIGURE_ORDER } from '@/features/figures/figureNames';
import type { JobOptions } from '@/services/provider/gateway/job';
import { readProfileText } from '@/services/provider/gateway/providerSetup';
import { readKey } from '@/services/provider/gateway/readKey';
import { openTrialHost } from '@/services/provider/gateway/savedGateway';
import { fieldsFor } from '@/services/provider/profile/oneExchange';
import { readProfile, readSavedProfile } from '@/services/provider/profile/readProfile';
import { tryProfile } from '@/services/provider/set-up/tryProfile';
import { services } from '@/services/wiring';
import { ExplainedError } from '@/utils/explainedError';
import type { Reading } from '@/utils/reading';
import { isSampleTicker, readTicker } from '@/utils/ticker';

import { readFigures } from './readFigures';

export type TestInput = { profileText: string; typedKey: string; symbol: string };

function valueOf<T>({ value, problem }: Reading<T>): T {
  if (problem !== undefined) throw new ExplainedError(problem);
  return value;
}

/** Tries the profile and the key as they stand in the form, saved or not. */
export async function testProvider({ profileText, typedKey, symbol }: TestInput, job: JobOptions) {
  const read = profileText === (await readProfileText()) ? readSavedProfile : readProfile;
  const profile = valueOf(read(profileText));
  const ticker = valueOf(readTicker(symbol));
  if (isSampleTicker(ticker))
    throw new ExplainedError('Sample tickers never reach a provider. Try a real one.');
  const key = profile.key && typedKey.trim() ? valueOf(readKey(typedKey)) : '';
  const host = await openTrialHost(profile, key, services.now);

  const now = services.now();
  const { replies, faults, failsScan, search } = await tryProfile({ profile, host, ticker, now, job });
  const figures = readFigures(fieldsFor(profile, ticker), replies, ticker, now);
  const empty = FIGURE_ORDER.filter(
    (field) => profile.fields[field] && (figures.values[field] ?? null) === null,
  );
  // Behind a failed request, empty fields are no news.
  const emptyFaults = failsScan
    ? []
    : empty.map((field) => `fields.${field}: ${profile.fields[field]} reads nothing usable.`);
  return {
    figures: failsScan ? { ...figures, preview: null } : figures,
    empty,
    faults: [...faults, ...emptyFaults],
    search,
  };
}
