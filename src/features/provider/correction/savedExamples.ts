import type { ProviderAddress } from '@/services/provider/gateway/fetchReply';
import type { ProviderProfile } from '@/services/provider/profile/profileSchema';
import { MAX_REQUESTS } from '@/services/provider/profile/profileSchema';
import { SLOWEST_USUAL_PACE } from '@/services/provider/set-up/draftProvider';
import { NAMED_ERRORS, OTHER_ERROR } from '@/services/provider/set-up/errorRules';
import { ExampleProblem, readExamples, type Examples } from '@/services/provider/set-up/readExamples';
import { isSampleTicker, readTicker } from '@/utils/ticker';

/** The part of `baseUrl` that stands before every path. Examples hold it in their paths. */
export function basePathOf({ baseUrl }: ProviderProfile): string {
  return new URL(baseUrl).pathname.replace(/\/+$/, '');
}

/** Where examples for a saved provider are sent. */
export function addressOfSaved({ baseUrl, key, errors, limits }: ProviderProfile): ProviderAddress {
  const { origin } = new URL(baseUrl);
  return {
    baseUrl: origin,
    key,
    errors: [...errors, ...NAMED_ERRORS, OTHER_ERROR],
    limits: { ...SLOWEST_USUAL_PACE, ...limits },
  };
}

function examplesFor(saved: ProviderProfile, ticker: string): Examples {
  const { origin } = new URL(saved.baseUrl);
  return {
    origin,
    ticker,
    key: '',
    keyPlace: saved.key,
    classSeparator: saved.classSeparator,
    requests: [],
    leftOut: [],
  };
}

/** One saved request as an example, so that its figures can be picked again. It throws an `ExampleProblem`. */
export function exampleOfSaved(saved: ProviderProfile, name: string, typedTicker: string): Examples {
  const { value: ticker, problem } = readTicker(typedTicker);
  if (typedTicker.trim() === '' || (ticker && isSampleTicker(ticker)))
    throw new ExampleProblem('ticker', 'Enter a real stock whose figures you can check.');
  if (problem !== undefined) throw new ExampleProblem('ticker', problem);
  const { path, cost } = saved.requests[name]!;
  const request = {
    number: Object.keys(saved.requests).indexOf(name) + 1,
    name,
    path: basePathOf(saved) + path,
    cost,
  };
  return { ...examplesFor(saved, ticker), requests: [request] };
}

function freeName(name: string, saved: ProviderProfile): string {
  let free = name;
  for (let count = 2; free in saved.requests; count += 1) free = `${name}_${count}`;
  return free;
}

/** Pasted addresses as examples that a saved provider could take on. It throws an `ExampleProblem`. */
export function examplesToAdd(saved: ProviderProfile, addresses: string, typedTicker: string): Examples {
  const { origin, host } = new URL(saved.baseUrl);
  const refuse = (message: string) => new ExampleProblem('addresses', message);
  // A search alone holds no ticker, which a set of examples must. This address supplies one, and is never sent.
  const ticker = readTicker(typedTicker).value;
  const standIn = ticker ? `\n${origin}/unsent?symbol=${ticker}` : '';
  const { examples, problem } = readExamples({
    addresses: addresses + standIn,
    ticker: typedTicker,
    key: '',
  });
  if (!examples) throw problem;
  if (examples.origin !== origin) throw refuse(`That address does not go to ${host}, your saved provider.`);

  const savedPaths = Object.values(saved.requests).map(({ path }) => basePathOf(saved) + path);
  const savedName = (path: string) => Object.keys(saved.requests)[savedPaths.indexOf(path)];
  const pasted = examples.requests.filter(({ path }) => !path.startsWith('/unsent?'));
  const added = pasted.filter(({ path }) => !savedPaths.includes(path));
  if (added.length === 0 && !examples.search)
    throw refuse(
      pasted.length > 0
        ? 'That address is saved already.'
        : examples.leftOut.join(' ') || 'Paste an address that starts with https://.',
    );
  if (added.length + savedPaths.length > MAX_REQUESTS)
    throw refuse(`A provider can have at most ${MAX_REQUESTS} addresses. Drop one first.`);
  return {
    ...examplesFor(saved, examples.ticker),
    // A saved address that is pasted beside a new one is sent too, for the figures that need both.
    requests: pasted.map((request) => ({
      ...request,
      name: savedName(request.path) ?? freeName(request.name, saved),
    })),
    search: examples.search,
    leftOut: examples.leftOut,
  };
}
