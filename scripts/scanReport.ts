import { TOPIC_NOTICES } from '@/features/disclaimer/wording';
import { halalAbove } from '@/features/halal/halalAbove';
import { factorValueText } from '@/features/rating/factors';
import { oldQuoteAge } from '@/features/rating/quoteAge';
import { ratingSteps, type RatingPath } from '@/features/rating/ratingSteps';
import { stepsAnswers, stepsLine } from '@/features/rating/stepsText';
import { undervaluedBelow, undervaluedPriceText, undervaluedText } from '@/features/rating/undervalued';
import { subScoresText, summaryOf, sumText, verdictLine } from '@/features/rating/whyText';
import { scanEntity } from '@/features/saved-scans/scanCodec';
import type { Scan } from '@/features/saved-scans/scanRecord';
import type { StockData } from '@/services/market-data/types';
import { priceText } from '@/utils/money';
import { MISSING } from '@/utils/numberText';

/** Fields that the source left empty. An empty target currency only means "the price's". */
function emptyFieldsOf(data: StockData): string[] {
  return Object.entries(data).flatMap(([field, value]) =>
    value === null && field !== 'targetCurrency' ? [field] : [],
  );
}

/** The lines of Result, in its order. */
export function scanReport(scan: Scan, data: StockData): string {
  const price = (amount: number | null) => (amount === null ? MISSING : priceText(amount, scan.currency));
  const oldQuote = oldQuoteAge(scan.quotedAt, scan.scannedAt);
  const age = oldQuote ? ` (${oldQuote})` : '';
  const upside = factorValueText('upside', scan.upsidePct);
  const { verdict, reason } = undervaluedText(scan);
  const edge = undervaluedPriceText(scan);
  return [
    [scan.ticker, scan.companyName, `(${scan.source})`].filter(Boolean).join(' '),
    verdictLine(scan),
    summaryOf(scan),
    subScoresText(scan),
    `Price ${price(scan.price)}${age}, target ${price(scan.analystTarget)}, upside ${upside}.`,
    `${verdict}: ${reason}`,
    edge && edge.price + edge.proviso,
    TOPIC_NOTICES.undervalued,
    ...scan.cautions.map((caution) => `Caution: ${caution}`),
    ...Object.values(scan.sentences).map((sentence) => `- ${sentence}`),
    sumText(scan),
    ...stepsAnswers(scan).map(stepsLine),
    `Empty fields: ${emptyFieldsOf(data).join(', ') || 'none'}`,
  ]
    .filter(Boolean)
    .join('\n');
}

const outcomeOf = (path: RatingPath | null) =>
  path && { rating: path.rating, factorScores: path.factorScores };

export function scanJson(scan: Scan) {
  const { up, down } = ratingSteps(scan);
  return {
    ...scanEntity(scan),
    summary: summaryOf(scan),
    steps: { up: outcomeOf(up), down: outcomeOf(down) },
    undervaluedBelow: undervaluedBelow(scan),
    halalAbove: halalAbove(scan),
  };
}
