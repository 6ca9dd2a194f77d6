import type { Errand } from '@/services/provider/gateway/errand';
import { readKey } from '@/services/provider/gateway/readKey';
import { readProfile } from '@/services/provider/profile/readProfile';
import { tryProfile } from '@/services/provider/set-up/tryProfile';
import { services } from '@/services/wiring';
import { ExplainedError } from '@/utils/explainedError';
import type { Reading } from '@/utils/reading';
import { isSampleTicker, readTicker } from '@/utils/ticker';

import { FIGURE_ORDER } from './figureNames';
import { readFigures } from './readFigures';
import { savedKeyFor } from './savedKeyFor';

export type TestInput = { profileText: string; typedKey: string; symbol: string };

function valueOf<T>({ value, problem }: Reading<T>): T {
  if (problem !== undefined) throw new ExplainedError(problem);
  return value;
}

/** Tries the profile and the key as they stand in the form, saved or not. */
export async function testProvider({ profileText, typedKey, symbol }: TestInput, errand: Errand) {
  const profile = valueOf(readProfile(profileText));
  const ticker = valueOf(readTicker(symbol));
  if (isSampleTicker(ticker))
    throw new ExplainedError('Sample tickers never reach a provider. Try a real one.');
  const key = !profile.key
    ? ''
    : typedKey.trim()
      ? valueOf(readKey(typedKey))
      : await savedKeyFor(profile.baseUrl);

  const now = services.now();
  const { replies, faults, failsScan, search } = await tryProfile({ profile, key, ticker, now, errand });
  const figures = readFigures(profile.fields, replies, ticker, now);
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
