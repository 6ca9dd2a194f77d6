import { byKeys, isNear } from '@/services/figure-finder/compare';
import type { Figure, Figures } from '@/services/figure-finder/figures';
import type { ConceptName } from '@/services/figure-finder/meaning/concepts';
import type { Market } from '@/services/figure-finder/units/market';
import { isCurrencyCode, quotedUnit } from '@/utils/money';
import { asStated, type Proposal } from '../findings/proposals';
import { quoted } from '../shapes/syntax';

/** For a provider that states none, the commonest first. */
export const FIXED_CURRENCIES =
  'USD EUR GBX CAD GBP INR JPY AUD CHF HKD CNY SAR AED MYR IDR TRY PKR EGP KWF QAR SGD KRW TWD BRL MXN SEK NOK DKK PLN ZAC ILA NZD'.split(
    ' ',
  );
const MINOR_UNITS: Record<string, string> = { GBP: 'GBX', ZAR: 'ZAC', ILS: 'ILA' };
const PRICE_LEVELS: ConceptName[] = ['price', 'close', 'high52', 'low52', 'target'];

const sharedStart = (a: string[], b: string[]) => [...a, ''].findIndex((name, at) => name !== b[at]);

/** Currency codes by their nearness to a figure. */
export function currenciesNear(figures: Figures, anchor?: Figure): Figure[] {
  return figures
    .all('currency')
    .filter(({ value }) => isCurrencyCode(String(value)))
    .sort(
      byKeys((code) => [
        code.doubtful,
        code.scope !== anchor?.scope,
        code.request !== anchor?.request,
        code.table !== undefined,
        -sharedStart(code.trail, anchor?.trail ?? []),
        code.rank,
      ]),
    );
}

export function fixedCurrency(code: string): Proposal {
  const unit = quotedUnit(code).perMainUnit > 1 ? ', with prices in its small unit, such as pence' : '';
  return {
    expression: quoted(code),
    origin: `${quotedUnit(code).currency} for every stock of this exchange${unit}`,
    requests: [],
    trusted: false,
  };
}

export function currencyProposals({ figures, quote, quotedPrice }: Market): Proposal[] {
  const codes = currenciesNear(figures, quote);
  // In a reply with no prices, "currency" may be the one that the company reports in.
  const isAmongPrices = (code: Figure) =>
    (!code.table || code.table.period === 'day' || code.scope === quote?.scope) &&
    !code.naming.around.some((word) => word === 'statement' || word === 'reporting' || word === 'dividend') &&
    PRICE_LEVELS.flatMap(figures.firm).some(
      ({ request, number }) => request === code.request && isNear(number, quotedPrice, 3),
    );
  const first = String(codes[0]?.value);
  // Some providers write GBP beside a price in pence.
  const minor = first === 'GBp' || first === 'ZAc' ? undefined : MINOR_UNITS[first.toUpperCase()];
  const stated = codes
    .slice(0, 2)
    .map((code, at) => asStated(code, at === 0 && !minor && isAmongPrices(code)));
  const [best] = stated;
  if (best?.trusted) return stated;
  if (!best) {
    const reported = figures.firm('statementCurrency').map(({ value }) => String(value).toUpperCase());
    return [...new Set([...reported.filter(isCurrencyCode), ...FIXED_CURRENCIES])].map(fixedCurrency);
  }
  const inMinorUnit = minor && {
    ...best,
    expression: `replace(upper(${best.expression}), ${quoted(first.toUpperCase())}, ${quoted(minor)})`,
    origin: `${best.origin}, with prices in pence or cents`,
  };
  return [best, ...(inMinorUnit ? [inMinorUnit] : []), ...stated.slice(1), fixedCurrency('USD')];
}
