// Apart from money.ts, which loads at start-up: the list of codes is needed only by forms and readers.
import { code as isoCurrency } from 'currency-codes';

import { isCurrencyCode, quotedUnit } from './money';
import { tidyTyping, type Reading } from './reading';

export function isIsoCurrency(code: string): boolean {
  return isoCurrency(code) !== undefined;
}

/** An ISO 4217 code, for amounts in its main unit. */
export function readCurrency(typed: string): Reading<string> {
  const code = tidyTyping(typed);
  if (!isCurrencyCode(code)) return { problem: 'Enter a three-letter code, such as USD.' };
  const { currency, perMainUnit } = quotedUnit(code);
  if (perMainUnit !== 1)
    return { problem: `Enter ${currency}, and the amount in its main unit, not in pence, cents or fils.` };
  return isIsoCurrency(currency)
    ? { value: currency }
    : { problem: `${currency} is not a currency code. Enter one such as USD, EUR, GBP or JPY.` };
}
