import { ExplainedError } from '@/utils/explainedError';
import type { Reading } from '@/utils/reading';
import { isSampleTicker, readTicker, respellShareClass } from '@/utils/ticker';

import { holdsKey } from '../gateway/keyEchoes';
import { readKey } from '../gateway/readKey';
import { isSafeOrigin, MAX_REQUESTS, type ProviderProfile } from '../profile/profileSchema';
import { PATH_PLACEHOLDERS } from '../profile/requestPath';
import { addressOf, blankName, pathOf, topicsOf, type Address } from './address';
import { placeDates } from './datePlaces';
import { isRealKey, takeKey } from './keyPlace';
import { placeQuery } from './searchPlace';
import { splitExamples } from './splitExamples';
import { classSeparatorIn, placeTicker, tickerShownIn } from './tickerPlace';

const MAX_LENGTH = 20_000;

export type TypedExamples = { addresses: string; ticker: string; key: string };

/** `number` is the address's place among those pasted. Messages use it, since an address may hold a key. */
export type ExampleRequest = { number: number; name: string; path: string };

export type Examples = {
  origin: string;
  ticker: string;
  key: string;
  keyPlace: ProviderProfile['key'];
  classSeparator: string;
  requests: ExampleRequest[];
  search?: { number: number; path: string; text: string };
  /** Why an address will not be sent. */
  leftOut: string[];
};

/** A fault in what was typed, with the box that it is in. */
export class ExampleProblem extends ExplainedError {
  readonly field: keyof TypedExamples;

  constructor(field: keyof TypedExamples, message: string) {
    super(message);
    this.field = field;
  }
}

function valueOr<T>(field: keyof TypedExamples, { value, problem }: Reading<T>): T {
  if (problem !== undefined) throw new ExampleProblem(field, problem);
  return value;
}

function refuse(message: string): never {
  throw new ExplainedError(message);
}

function urlsOf(addresses: string, key: string) {
  if (addresses.length > MAX_LENGTH) refuse('That is too much text. Paste only the example addresses.');
  if (/^\s*\{/.test(addresses)) refuse('That looks like a profile. Paste it under “I have a profile”.');
  const examples = splitExamples(addresses).map(({ url, headers }, index) => {
    if (!URL.canParse(url)) refuse(`Address ${index + 1} is not a whole address.`);
    return { url: new URL(url), headers };
  });
  for (const [index, { url }] of examples.entries()) {
    if (!isSafeOrigin(url))
      refuse(`Address ${index + 1} uses HTTP, which would show your key to others. Change it to https://.`);
    if (url.username || url.password || holdsKey(url.host, key))
      refuse(`Address ${index + 1} holds a sign-in. Use an example that sends a key.`);
  }
  const [origin, other] = new Set(examples.map(({ url }) => url.origin));
  if (!origin) refuse('Paste at least one address that starts with https://.');
  if (other)
    refuse(
      `These addresses go to two hosts, ${new URL(origin).host} and ${new URL(other).host}. Keep those of one.`,
    );
  return { origin, examples };
}

function tickerOf(typed: string, addresses: Address[]): string {
  const shown = addresses
    .filter((address) => !placeQuery(address))
    .map(tickerShownIn)
    .find(Boolean);
  if (typed.trim() === '' && !shown)
    throw new ExampleProblem('ticker', 'Enter the ticker that the examples use.');
  if (typed.includes(':'))
    throw new ExampleProblem('ticker', 'Enter the ticker without its exchange or the colon.');
  const ticker = valueOr('ticker', readTicker(typed.trim() || (shown ?? '')));
  if (isSampleTicker(ticker))
    throw new ExampleProblem('ticker', 'Sample tickers never reach a provider. Use a real one.');
  return ticker;
}

/** A name for expressions to use: the last word that says what the address is for. */
function nameFor(address: Address, taken: ExampleRequest[]): string {
  const topic =
    topicsOf(address)
      .filter((part) => /^[A-Za-z][\w,.-]{2,}$/.test(part))
      .at(-1) ?? 'reply';
  const name = topic
    .replace(/[,.].*/, '')
    .replaceAll('-', '_')
    .toLowerCase()
    .slice(0, 30);
  const isFree = !(name in Object.prototype) && !/^(?:let|null|true|false)$/.test(name);
  return isFree && taken.every((request) => request.name !== name) ? name : `${name}_${taken.length + 1}`;
}

function unfilledBlank({ segments, params }: Address): string | undefined {
  const known = new RegExp([...PATH_PLACEHOLDERS, '{query}'].join('|').replace(/[{}]/g, '\\$&'), 'g');
  return [...segments, ...params.map(([, value]) => value)]
    .map((part) => part.replace(known, '0'))
    .find((part) => blankName(part) !== null || /[{}]/.test(part));
}

function requestsOf(addresses: Address[], ticker: string, classSeparator: string) {
  const found: Pick<Examples, 'requests' | 'search' | 'leftOut'> = { requests: [], leftOut: [] };
  const spelling = respellShareClass(ticker, '.', classSeparator);
  if (!addresses.some((address) => !placeQuery(address) && placeTicker(address, spelling)))
    throw new ExampleProblem(
      'ticker',
      `None of the addresses asks for ${ticker}. Enter the ticker that they use.`,
    );

  for (const [index, pasted] of addresses.entries()) {
    const number = index + 1;
    const search = placeQuery(pasted);
    // References often use another company on each page.
    const placed = placeTicker(pasted, spelling) ?? placeTicker(pasted, tickerShownIn(pasted) ?? spelling);
    const address = search?.address ?? (placed && placeDates(placed));
    if (!address) {
      found.leftOut.push(
        `Address ${number} is left out: it ${placed ? 'asks for one fixed day or year' : `does not hold ${ticker}`}.`,
      );
      continue;
    }
    const blank = unfilledBlank(address);
    if (blank) refuse(`Address ${number} has a blank to fill in: ${blank.slice(0, 40)}.`);
    const path = pathOf(address);
    if (search)
      found.search ??= {
        number,
        path,
        text: blankName(search.text) === null && search.text ? search.text : ticker,
      };
    else if (found.requests.every((request) => request.path !== path))
      found.requests.push({ number, name: nameFor(address, found.requests), path });
  }
  if (found.requests.length === 0) refuse(found.leftOut.join(' '));
  if (found.requests.length > MAX_REQUESTS)
    refuse(`A provider can have at most ${MAX_REQUESTS} addresses. Remove some.`);
  return found;
}

function examplesOf(typed: TypedExamples, key: string): Examples {
  const { origin, examples } = urlsOf(typed.addresses, key);
  const taken = examples.map(({ url, headers }) =>
    takeKey(addressOf(url), headers, key, typed.ticker.trim().toUpperCase()),
  );
  const places = taken.flatMap(({ found }) => found ?? []);
  const pastedKey = places.map(({ shown }) => shown).find(isRealKey);
  // Read again, now that the key is known wherever else it stands.
  if (key === '' && pastedKey) return examplesOf(typed, valueOr('addresses', readKey(pastedKey)));

  const addresses = taken.map(({ address }) => address);
  const ticker = tickerOf(typed.ticker, addresses);
  const classSeparator = classSeparatorIn(addresses, ticker);
  const requests = requestsOf(addresses, ticker, classSeparator);
  if (key !== '' && places.length === 0)
    refuse(
      'No example shows where the key goes. Add one that does, such as an address ending in ?apikey=demo or a curl line with a header.',
    );
  return { origin, ticker, classSeparator, ...requests, key, keyPlace: places[0]?.place };
}

/** Turns pasted example addresses into requests that hold no key and work for any ticker on any day. Sends nothing. */
export function readExamples(typed: TypedExamples): { examples?: Examples; problem?: ExampleProblem } {
  try {
    const key = typed.key.trim() === '' ? '' : valueOr('key', readKey(typed.key));
    return { examples: examplesOf(typed, key) };
  } catch (error) {
    if (!(error instanceof ExplainedError)) throw error;
    return {
      problem: error instanceof ExampleProblem ? error : new ExampleProblem('addresses', error.message),
    };
  }
}
