import { readTicker, respellShareClass } from '@/utils/ticker';

import { bareName, blankName, type Address } from './address';
import type { Pair } from './splitExamples';

const TICKER_NAME = /^(?:s|code|stock|identifier|instruments?|.*(?:symbol|ticker)s?)$/;
const CLASS_SEPARATORS = ['.', '-', '_', '/', ''];

type Part = { name?: string; value: string };

const partsOf = ({ segments, params }: Address): Part[] => [
  ...segments.map((value) => ({ value })),
  ...params.map(([name, value]) => ({ name, value })),
];

const isNamedTicker = ({ name }: Part) => name !== undefined && TICKER_NAME.test(bareName(name));
const isTickerBlank = (value: string) => TICKER_NAME.test(blankName(value) ?? '');

function withValues({ segments, params }: Address, values: string[]): Address {
  return {
    segments: values.slice(0, segments.length),
    params: params.map(([name], index) => [name, values[segments.length + index] ?? '']),
  };
}

/** The ticker as a whole word: alone, or with an exchange before or after it. */
function wordPattern(spelling: string, flags: '' | 'i'): RegExp {
  const word = encodeURIComponent(spelling).replaceAll('.', '\\.');
  // A dash ends it only in capitals: ACME-US holds a ticker, and key-metrics does not.
  const dashed = flags ? '' : '|[-_][A-Za-z]{2}';
  return new RegExp(`(?<=^|[:.])${word}(?=$|[:.]${dashed})`, flags);
}

/** How an example spells the dot of a share class, as in BRK-B. */
export function classSeparatorIn(addresses: Address[], ticker: string): string {
  const items = addresses.flatMap(partsOf).flatMap(({ value }) => value.split(','));
  const isUsed = (mark: string) => {
    const pattern = wordPattern(respellShareClass(ticker, '.', mark), 'i');
    return items.some((item) => pattern.test(item));
  };
  if (respellShareClass(ticker, '.', '') !== ticker) return CLASS_SEPARATORS.find(isUsed) ?? '.';
  // Where a dot sets off the exchange, as in ACME.US, a share class takes a dash.
  const hasDottedExchange = items.some((item) => wordPattern(ticker, 'i').test(item) && /\.us$/i.test(item));
  return hasDottedExchange ? '-' : '.';
}

/** The address with `{symbol}` where the ticker was, or null if it is not there. Others listed beside it go. */
export function placeTicker(address: Address, spelling: string): Address | null {
  const [exact, anyCase] = [wordPattern(spelling, ''), wordPattern(spelling, 'i')];
  const candidates = partsOf(address).map((part) => {
    const item = part.value
      .split(',')
      .find((one) => anyCase.test(one) || exact.test(one) || isTickerBlank(one));
    if (item === undefined) return { part, rank: 0, value: part.value };
    // A short ticker is also a word or a code, as the A of `period=A` is.
    const rank = isNamedTicker(part) ? 4 : 1 + Number(exact.test(item)) + Number(part.name === undefined);
    const word = exact.test(item) ? exact : anyCase;
    return { part, rank, value: isTickerBlank(item) ? '{symbol}' : item.replace(word, '{symbol}') };
  });
  const best = Math.max(...candidates.map(({ rank }) => rank));
  const values = candidates.map(({ part, rank, value }) => (rank === best ? value : part.value));
  if (best === 0) return null;
  const { segments, params } = withValues(address, values);
  const listsOthers = ([name, value]: Pair) =>
    isNamedTicker({ name, value }) && /^[A-Z][A-Z.-]*,[A-Z.,-]+$/.test(value);
  return { segments, params: params.filter((param) => !listsOthers(param)) };
}

/** The ticker that an address plainly holds: under a name that says so, or alone in capitals in its path. */
export function tickerShownIn(address: Address): string | undefined {
  const parts = partsOf(address);
  const inPath = parts.filter(({ name, value }) => !name && /^[A-Z]{1,5}(?:[.,-]|$)/.test(value)).reverse();
  const shown = (parts.find(isNamedTicker) ?? inPath[0])?.value.split(',')[0] ?? '';
  // An exchange after a dot goes, and a share class stays. A colon gives no ticker: either side may be the exchange.
  return readTicker(shown.replace(/\.(?![ABC]$)\w+$/i, '')).value;
}
