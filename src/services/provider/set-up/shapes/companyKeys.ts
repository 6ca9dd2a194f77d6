import { wordsOf } from '@/services/figure-finder/meaning/words';
import { stepInto, type Place } from '@/services/figure-finder/place';
import type { Row } from '@/services/figure-finder/rows';
import { quoted } from './syntax';

const bare = (symbol: string) => symbol.toUpperCase().replace(/[^A-Z0-9]/g, '');
const formsOf = (symbol: string) =>
  [symbol, symbol.replace(/[.:][A-Za-z]+$/, ''), symbol.replace(/^[A-Za-z_]+[:|.]/, '')].map(bare);

/** Whether text is the ticker, with or without an exchange before or after either. */
export function isTicker(text: string, ticker: string): boolean {
  return (
    ticker !== '' &&
    text.length < 30 &&
    formsOf(text).some((form) => formsOf(ticker).slice(0, 2).includes(form))
  );
}

/** Whether an object says that it is about another company, as a peer's does. */
export function isAnotherCompany(record: Row, keys: string[], ticker: string): boolean {
  const symbols = keys.filter((key) => typeof record[key] === 'string' && /^(?:symbol|ticker)$/i.test(key));
  return ticker !== '' && symbols.length > 0 && !symbols.some((key) => isTicker(String(record[key]), ticker));
}

/** What stands under the ticker as a key, by steps that do not name it. Other companies' keys are left out. */
export function underTicker(
  place: Place,
  keys: string[],
  ticker: string,
): { company: Place; rest: string[] } | null {
  const record = place.value as Row;
  // Tickers such as LOW and C are also names of fields, which are not written in capitals or hold plain numbers.
  const isCompany = (key: string) =>
    isTicker(key, ticker) &&
    (key === key.toUpperCase()
      ? typeof record[key] === 'object' || keys.length === 1
      : keys.length === 1 && wordsOf(key).join() !== 'value');
  const own = keys.slice(0, 50).find(isCompany);
  if (own === undefined) return null;
  const others = keys.filter((key) => key !== own);
  const steps = others.length
    ? ` | items(@)[?!contains([${others.map(quoted).join(', ')}], @[0])] | [0][1]`
    : ' | values(@)[0]';
  return {
    company: stepInto(place, steps, record[own]),
    rest: others.filter((key) => key !== key.toUpperCase()),
  };
}
