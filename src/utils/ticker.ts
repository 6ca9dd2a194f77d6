import { tidyTyping, type Reading } from './reading';

export const TICKER_RULE = 'A ticker is 1 to 10 characters from A–Z, 0–9, “.” and “-”.';
export const SAMPLE_LABEL = 'Sample data';

export function readTicker(typed: string): Reading<string> {
  const text = tidyTyping(typed);
  // Dots alone would walk up the provider's URL path.
  if (!/^[A-Z0-9.-]{1,10}$/i.test(text) || /^[.-]+$/.test(text)) return { problem: TICKER_RULE };
  return { value: respellShareClass(text.toUpperCase(), '-', '.') };
}

/** Swaps the mark before a final share class, as between BRK.B and BRK-B. Other suffixes are untouched. */
export function respellShareClass(symbol: string, from: string, to: string): string {
  return symbol.replace(/(?<=.)(.)([ABC])$/, (suffix, mark, shareClass) =>
    mark === from ? to + shareClass : suffix,
  );
}

/** The “.L” of VOD.L or the “-LN” of VOD-LN, or nothing. A share class is no exchange. */
export function exchangeSuffixOf(ticker: string): string {
  return /[.-](?![ABC]$)[A-Z]+$/.exec(ticker)?.[0] ?? '';
}

export function isSampleTicker(ticker: string): boolean {
  return ticker.toUpperCase().endsWith('.DEMO');
}
