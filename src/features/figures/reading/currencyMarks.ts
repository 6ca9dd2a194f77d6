import { isCurrencyCode, quotedUnit } from '@/utils/money';
import { remembering } from '@/utils/remembering';
import { isIsoCurrency } from '@/utils/typedCurrency';

/** Each sign with the currencies that it can stand for, the commonest first. */
const SIGNS = new Map(
  Object.entries({
    $: 'USD CAD AUD NZD SGD HKD MXN TWD ARS CLP COP',
    us$: 'USD',
    c$: 'CAD',
    ca$: 'CAD',
    a$: 'AUD',
    au$: 'AUD',
    nz$: 'NZD',
    hk$: 'HKD',
    s$: 'SGD',
    nt$: 'TWD',
    mx$: 'MXN',
    r$: 'BRL',
    '£': 'GBP',
    '€': 'EUR',
    '¥': 'JPY CNY',
    'jp¥': 'JPY',
    'cn¥': 'CNY',
    '₹': 'INR',
    '₩': 'KRW',
    '₺': 'TRY',
    '₪': 'ILS',
    '₽': 'RUB',
    '฿': 'THB',
    zł: 'PLN',
    rm: 'MYR',
    rp: 'IDR',
    kr: 'SEK NOK DKK ISK',
    rs: 'INR PKR LKR NPR',
    p: 'GBX',
    pence: 'GBX',
  }).map(([sign, codes]) => [sign, codes.split(' ')]),
);

// The library searches its whole list each time.
const knownCodes = remembering((code) => (isIsoCurrency(quotedUnit(code).currency) ? [code] : []));

/** What may be a sign or a code, as part of a pattern that ignores case. `isCurrencyMark` decides. */
export const CURRENCY_MARK = String.raw`[a-z]{0,2}[$¥]|[£€₹₩₺₪₽฿]|pence|[a-z]{3}|zł|(?:kr|r[smp])\.?|p`;

/** The codes that a sign or a code can mean. Pence are GBX. */
export function currenciesOf(written: string): string[] {
  if (written === '') return [];
  const mark = written.normalize('NFKC').replace(/\.$/, '');
  const signed = SIGNS.get(mark.toLowerCase());
  if (signed || !isCurrencyCode(mark)) return signed ?? [];
  return knownCodes(mark === 'GBp' ? 'GBX' : mark.toUpperCase());
}

export const isCurrencyMark = (mark: string) => currenciesOf(mark).length > 0;
