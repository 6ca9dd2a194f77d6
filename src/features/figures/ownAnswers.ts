import { Decimal } from '@/utils/decimal';
import { isCurrencyCode, quotedUnit } from '@/utils/money';
import { tidyTyping, type Reading } from '@/utils/reading';
import { readCurrency } from '@/utils/typedCurrency';

import { readTypedCell } from './reading/cells';
import { currenciesOf } from './reading/currencyMarks';
import type { Sheet } from './reading/readSheet';
import type { FigureName } from './reading/types';
import { readRealTicker, readTypedPrice } from './typedStock';

export type OwnAnswer = { label: string; hint?: string; read: (typed: string) => Reading<string> };

/** Unlike a form's, a file's prices may be in pence. */
function readQuotedCurrency(typed: string): Reading<string> {
  const code = tidyTyping(typed);
  return isCurrencyCode(code) && quotedUnit(code).perMainUnit > 1
    ? { value: currenciesOf(code)[0]! }
    : readCurrency(code);
}

function readPagePrice(typed: string): Reading<string> {
  const { value, problem } = readTypedPrice(typed);
  if (problem !== undefined) return { problem };
  return readTypedCell(typed).value?.currencyMark
    ? { problem: 'Enter the number alone, in the same unit as the page’s other prices.' }
    : { value: Decimal(value).toFixed() };
}

/** The field for a figure that the user may give themselves, when the text lacks it. */
export function ownAnswerFor(figure: FigureName, { rowCount }: Sheet): OwnAnswer | null {
  if (figure === 'currency') {
    return { label: 'Another currency', hint: 'Its code, such as CAD.', read: readQuotedCurrency };
  }
  if (figure === 'statementCurrency') return { label: 'Another currency for these', read: readCurrency };
  if (rowCount > 1) return null;
  if (figure === 'ticker') return { label: 'Ticker', read: readRealTicker };
  return figure === 'price' ? { label: 'Price', read: readPagePrice } : null;
}
