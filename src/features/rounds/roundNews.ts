import type { Tone } from '@/constants/theme';
import { HALAL_WORDS } from '@/features/halal/halalText';
import { RATING_BANDS, type Rating } from '@/features/rating/bands';
import { ratingChangeText } from '@/features/rating/verdictText';
import type { ScanSummary } from '@/features/saved-scans/scanSummary';

type NewsTone = Extract<Tone, 'negative' | 'caution' | 'neutral' | 'positive'>;

type Kind = {
  title: string;
  tone: NewsTone;
  isHalal?: boolean;
  applies: (scan: ScanSummary) => boolean;
  detail?: (scan: ScanSummary) => string;
};

export type News = { title: string; tone: NewsTone; stocks: { scanId: string; label: string }[] };

const rankOf = (rating: Rating) => -RATING_BANDS.findIndex((band) => band.rating === rating);
const ratingBefore = ({ changes, rating }: ScanSummary) => changes.rating?.was ?? rating;
const ratingMove = (scan: ScanSummary) => rankOf(scan.rating) - rankOf(ratingBefore(scan));
const ratingDetail = (scan: ScanSummary) => ratingChangeText(ratingBefore(scan), scan.rating);

/** The verdict before and the verdict now, if they differ. */
const halalChange = ({ changes, halalStatus }: ScanSummary) =>
  changes.halal ? [changes.halal.was, halalStatus] : [];
/** Between two verdicts that were both reached. */
const halalMoved = (scan: ScanSummary) =>
  Boolean(scan.changes.halal) && !halalChange(scan).includes('UNKNOWN');
const halalDetail = ({ halalStatus }: ScanSummary) => `now ${HALAL_WORDS[halalStatus]}`;

/** The worst news first. */
const KINDS: Kind[] = [
  {
    title: 'No longer compliant',
    tone: 'negative',
    isHalal: true,
    applies: (scan) => halalMoved(scan) && halalChange(scan)[0] === 'COMPLIANT',
    detail: halalDetail,
  },
  { title: 'Rating fell', tone: 'negative', applies: (scan) => ratingMove(scan) < 0, detail: ratingDetail },
  {
    title: 'No longer Undervalued',
    tone: 'caution',
    applies: (scan) => scan.changes.undervalued?.was === 1,
  },
  {
    title: 'Halal verdict changed',
    tone: 'caution',
    isHalal: true,
    applies: (scan) => halalMoved(scan) && !halalChange(scan).includes('COMPLIANT'),
    detail: halalDetail,
  },
  {
    title: 'Halal verdict now unknown',
    tone: 'caution',
    isHalal: true,
    applies: (scan) => halalChange(scan)[1] === 'UNKNOWN',
  },
  { title: 'Insufficient data', tone: 'caution', applies: (scan) => scan.insufficientData },
  {
    title: 'Halal verdict no longer unknown',
    tone: 'neutral',
    isHalal: true,
    applies: (scan) => halalChange(scan)[0] === 'UNKNOWN',
    detail: halalDetail,
  },
  { title: 'Rating rose', tone: 'positive', applies: (scan) => ratingMove(scan) > 0, detail: ratingDetail },
  {
    title: 'Newly Undervalued',
    tone: 'positive',
    applies: (scan) => scan.changes.undervalued?.was === 0,
  },
  {
    title: 'Newly compliant',
    tone: 'positive',
    isHalal: true,
    applies: (scan) => halalMoved(scan) && scan.halalStatus === 'COMPLIANT',
  },
];

/** What a round's scans changed. Within a kind, the furthest move of a rating comes first. */
export function newsOf(scans: ScanSummary[], seesHalal: boolean): News[] {
  const furthestFirst = (a: ScanSummary, b: ScanSummary) =>
    Math.abs(ratingMove(b)) - Math.abs(ratingMove(a)) || (a.ticker < b.ticker ? -1 : 1);
  return KINDS.filter(({ isHalal }) => seesHalal || !isHalal)
    .map(({ title, tone, applies, detail }) => ({
      title,
      tone,
      stocks: scans
        .filter(applies)
        .sort(furthestFirst)
        .map((scan) => ({ scanId: scan.id, label: detail ? `${scan.ticker} ${detail(scan)}` : scan.ticker })),
    }))
    .filter(({ stocks }) => stocks.length > 0);
}
