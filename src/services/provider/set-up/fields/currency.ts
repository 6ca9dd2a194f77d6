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
const LABELS: ConceptName[] = ['currency', 'quotedAt', 'statementDate'];
const PRICE_LEVELS: ConceptName[] = ['price', 'close', 'high52', 'low52', 'target'];

const sharedStart = (a: string[], b: string[]) => [...a, ''].findIndex((name, at) => name !== b[at]);

/** Some replies have a table, and a code, for each of a hundred lines. Only those of lines that are read matter. */
export function withoutIdleCodes(found: [ConceptName, Figure][]): [ConceptName, Figure][] {
  const inUse = new Set(found.flatMap(([concept, { scope }]) => (LABELS.includes(concept) ? [] : [scope])));
  return found.filter(([concept, { table, scope }]) => concept !== 'currency' || !table || inUse.has(scope));
}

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

/** A code in a statement is the one that the company reports in, whatever its shares are priced in. */
export function isFilings({ table, scope, naming }: Figure, quote?: Figure): boolean {
  if (table && table.period !== 'day') return scope !== quote?.scope;
  return (
    naming.parent.includes('statement') || (scope !== quote?.scope && naming.around.includes('statement'))
  );
}

/** The codes that may be the price's, the nearest first. */
export const priceCurrencies = (figures: Figures, quote?: Figure) =>
  currenciesNear(figures, quote).filter((code) => !isFilings(code, quote));

export function currencyProposals({ figures, quote, quotedPrice }: Market): Proposal[] {
  const codes = priceCurrencies(figures, quote).slice(0, 2);
  const [code] = codes;
  const fixed = (...likely: unknown[]) =>
    [
      ...new Set(
        likely
          .map(String)
          .filter(isCurrencyCode)
          .map((text) => text.toUpperCase()),
      ),
    ].map(fixedCurrency);
  if (!code) {
    const filed = [...figures.firm('statementCurrency'), ...figures.firm('currency')];
    return fixed(...filed.map(({ value }) => value), ...FIXED_CURRENCIES);
  }

  const first = String(code.value);
  // Some providers write GBP beside a price in pence.
  const minor = first === 'GBp' || first === 'ZAc' ? undefined : MINOR_UNITS[first.toUpperCase()];
  const isAmongPrices =
    !code.naming.around.some((word) => word === 'statement' || word === 'reporting' || word === 'dividend') &&
    PRICE_LEVELS.flatMap(figures.firm).some(
      ({ request, number }) => request === code.request && isNear(number, quotedPrice, 3),
    );
  const best = asStated(code, !minor && isAmongPrices);
  const others = codes.slice(1).map((other) => asStated(other, false));
  if (best.trusted) return [best, ...others];
  // In a reply with no prices it may be the filing's, and would relabel the price of a company that reports in another.
  if (!isAmongPrices && !minor && quotedUnit(first).perMainUnit === 1) {
    const origin = `${best.origin}, which may be the one that a company reports in`;
    return [...fixed(first, 'USD'), { ...best, origin }, ...others];
  }
  const inMinorUnit = minor && {
    ...best,
    expression: `replace(upper(${best.expression}), ${quoted(first.toUpperCase())}, ${quoted(minor)})`,
    origin: `${best.origin}, with prices in pence or cents`,
  };
  return [best, ...(inMinorUnit ? [inMinorUnit] : []), ...others, fixedCurrency('USD')];
}
