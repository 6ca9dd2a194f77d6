import type { BadgeContent } from '@/components/ui/Badge';
import { RATING_BANDS } from '@/features/rating/bands';
import { newsOf, type News } from '@/features/rounds/roundNews';
import { countText, numberText } from '@/utils/numberText';

import type { Preview, Shares } from './previews';

export type Share = BadgeContent & { count: number };

/** How many stocks have each rating, from the highest. Those with none come last. */
export function spreadOf(previews: Preview[]): Share[] {
  const rated = previews.filter(({ row }) => !row.insufficientData);
  const shares: Share[] = [
    ...RATING_BANDS.map(({ rating, label, tone }) => ({
      label,
      tone,
      count: rated.filter(({ row }) => row.rating === rating).length,
    })),
    { label: 'Insufficient data', tone: 'caution', count: previews.length - rated.length },
  ];
  return shares.filter(({ count }) => count > 0);
}

export function tableTitle({ toSave, repeats, beyondPlan }: Shares): string {
  if (toSave.length === 0) return `${countText(repeats.length + beyondPlan, 'stock')} read`;
  const part = beyondPlan > 0 ? `${numberText(toSave.length)} of ` : '';
  return `${part}${countText(toSave.length + beyondPlan, repeats.length > 0 ? 'more stock' : 'stock')} rated`;
}

/** `compared` stocks have an earlier scan, and `count` of them are in the `news`. */
export type PreviewChanges = { compared: number; count: number; news: News[] };

export function changesIn(previews: Preview[], seesHalal: boolean): PreviewChanges {
  const compared = previews.flatMap(({ row, last }) =>
    // Insufficient data is news only the first time.
    last ? { ...row, id: row.ticker, insufficientData: row.insufficientData && !last.insufficientData } : [],
  );
  const news = newsOf(compared, seesHalal);
  const count = new Set(news.flatMap(({ stocks }) => stocks.map(({ scanId }) => scanId))).size;
  return { compared: compared.length, count, news };
}

export function changesSummary({ compared, count }: PreviewChanges): string {
  if (compared === 1) return `${count === 0 ? 'No' : 'A'} verdict differs from this stock’s last scan.`;
  const changed = count === 0 ? 'none has' : count === 1 ? '1 has' : `${numberText(count)} have`;
  return `Of ${countText(compared, 'stock')} scanned before, ${changed} a different verdict now.`;
}
