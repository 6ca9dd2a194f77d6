import { tidyTyping } from '@/utils/reading';
import { readTicker } from '@/utils/ticker';

import { suffixOfExchange, US } from './exchanges';
import type { Reason } from './leftOut';

export type SymbolReading = { ticker: string; reason?: undefined } | { ticker?: undefined; reason: Reason };

// US share classes that some files write with nothing before the letter. No rule tells BRKB from FOXA, which has no dot.
const JOINED_CLASSES = new Set(
  'BRKA BRKB BFA BFB HEIA LENB MOGA MOGB GEFB UHALB CWENA LGFA LGFB JWA JWB CRDA CRDB BIOB WSOB PBRA AKOA AKOB TAPA STZB GTNA HVTA AGMA'.split(
    ' ',
  ),
);

const NO_STOCK = [
  /^[\^.$/@]|^(?:SPX|NDX|VIX|DJIA)$/i, // An index or a future.
  /[-/.]?(?:USD[TC])$|[-/.](?:USD|EUR|GBP|CAD|JPY|CHF|AUD|BTC)$|^(?:BTC|ETH|USD|EUR|GBP|AUD)(?:USD|EUR|GBP|JPY|CHF|CAD)$|=[FX]$|\d!$/i, // A coin, a currency pair, a future.
  /[A-Z] *\d{6}[CP]\d|\d.* (?:[CP][\d.]*|CALL|PUT)\b/i, // An option.
  /^(?=(?:\D*\d){4})[A-Z0-9]{8}\d$/i, // A bond's CUSIP.
  /\*\*$|^[A-Z]{3}XX$|^(?:(?:grand|account|sub|portfolio)[ -]?)?totals?\b|^pending\b|^cash\W|\bcash$(?<!^cash)/i,
];
const ISIN = /^[A-Z]{2}[A-Z0-9]{9}\d$/;
const NOT_AN_EXCHANGE =
  /^(?:SP|DJ|TVC|INDEX\w*|FX\w*|FOREXCOM|OANDA|CURRENCY|CRYPTO\w*|BINANCE|COINBASE|BITSTAMP|KRAKEN|CME\w*|CBOT\w*|COMEX\w*|NYMEX\w*|FRED)$/i;

export const isIsin = (text: string) => ISIN.test(text);
export const isJoinedClass = (symbol: string) => JOINED_CLASSES.has(symbol.toUpperCase());

/** Parts NYSE:KO, KO:xnys, “MC FP Equity” and KO_US_EQ into the symbol and the exchange. */
function withoutExchange(text: string): { symbol: string; exchange?: string } {
  const [, before, after] = /^([^:]+?) ?: ?([^:]+)$/.exec(text) ?? [];
  if (before && after) {
    // A short code after the colon may be a ticker as well, as in TSE:US.
    const isAfter =
      /^x[a-z]{3}$/.test(after) || (after.length > 3 && !isExchange(before) && isExchange(after));
    return isAfter ? { symbol: before, exchange: after } : { symbol: after, exchange: before };
  }
  const [, symbol, code] = /^(\S+)[ _]([A-Z]{2})(?: Equity| EQUITY|_EQ)?$/.exec(text) ?? [];
  return symbol && code && isExchange(code) ? { symbol, exchange: code } : { symbol: text };
}

const isExchange = (name: string) => suffixOfExchange(name) !== undefined;

function spelt(symbol: string, suffix: string): string {
  if (suffix === US)
    return isJoinedClass(symbol) ? symbol.replace(/.$/, '.$&') : symbol.replace(/[ /]([ABC])$/i, '.$1');
  // Some brokers add a small letter, for a Nordic class or else for the venue. London ends two-letter codes with a dot.
  const local = symbol
    .replace(/^([A-Z\d.]+)([a-z])$/, /^\.(?:CO|ST|HE)$/.test(suffix) ? '$1-$2' : '$1')
    .replace(/[./]$/, '');
  const padded =
    suffix === '.HK' ? local.replace(/^\d+$/, (code) => String(Number(code)).padStart(4, '0')) : local;
  return padded.replace(/[ ./]/g, '-') + suffix;
}

/**
 * The ticker of one symbol as a file writes it. `placed` is the suffix that the rest of its row gives it, or null when
 * the row is abroad on an unclear exchange. The symbol's own exchange or suffix comes first.
 */
export function readSymbol(written: string, placed: string | null = US): SymbolReading {
  const text = tidyTyping(written)
    .replace(/\s+/g, ' ')
    .replace(/\[\w+\]$/, '');
  const { symbol, exchange } = withoutExchange(text);
  if (isIsin(symbol)) return { reason: 'isin' };
  if (NO_STOCK.some((shape) => shape.test(symbol)) || NOT_AN_EXCHANGE.test(exchange ?? ''))
    return { reason: 'noStock' };

  const hasSuffix = /\.(?![ABC]$)[A-Z]+$/i.test(symbol);
  const suffix = hasSuffix ? US : exchange ? (suffixOfExchange(exchange) ?? (placed || null)) : placed;
  const { value } = readTicker(spelt(symbol, suffix ?? US));
  if (!value && suffix && readTicker(symbol).value) return { reason: 'tooLong' };
  if (!value || /^-|^\d+[.-][\d.-]+$/.test(value)) return { reason: 'noTicker' };
  return suffix === null ? { reason: 'exchangeUnclear' } : { ticker: value };
}
