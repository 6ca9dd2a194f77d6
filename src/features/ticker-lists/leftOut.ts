import { TICKER_RULE } from '@/utils/ticker';
import { namedList } from '@/utils/words';

const REASONS = {
  exchangeUnclear: 'Listed outside the US, on an exchange that is unclear; add the suffix, as in MC.PA',
  name: 'A name or a word, not a ticker',
  untagged: 'No $ tag, in a sentence that has them',
  noStock: 'Not a stock',
  isin: 'An ISIN, not a ticker',
  tooLong: 'Over 10 characters with its exchange’s suffix',
  brokenRow: 'Its cells do not line up with the headings',
  noTicker: `Not valid (${TICKER_RULE.replace(/^A/, 'a').slice(0, -1)})`,
};

export type Reason = keyof typeof REASONS;

export type LeftOut = { text: string; reason: Reason };

export const reasonText = (reason: Reason) => REASONS[reason];

/** One line for each reason, with the first few that it left out. */
export function leftOutLines(leftOut: LeftOut[]): string[] {
  return (Object.keys(REASONS) as Reason[]).flatMap((reason) => {
    const texts = leftOut.flatMap((item) => (item.reason === reason ? [item.text] : []));
    return texts.length > 0 ? [`${REASONS[reason]}: ${namedList(texts)}.`] : [];
  });
}
