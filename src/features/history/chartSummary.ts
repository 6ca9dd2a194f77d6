import { lightFormat } from 'date-fns/lightFormat';

import { ratingChangeText } from '@/features/rating/verdictText';
import { MARKED_CHANGES, type ScorePoint } from '@/features/saved-scans/scanHistory';
import { countText, numberText } from '@/utils/numberText';
import { dayText, localDay } from '@/utils/time';

const dayOf = (moment: string) => dayText(localDay(new Date(moment)));
const pointText = ({ score, scannedAt }: ScorePoint) => `${numberText(score)} on ${dayOf(scannedAt)}`;

/** The labels of the time axis: its first and last day, or their times when that is one day. */
export function chartEnds(points: ScorePoint[]): string[] {
  const ends = [...points.slice(0, 1), ...points.slice(-1)].map(({ scannedAt }) => scannedAt);
  const days = ends.map(dayOf);
  return days[0] === days[1] ? [...new Set(ends.map((moment) => lightFormat(moment, 'HH:mm')))] : days;
}

/** The chart in words. */
export function chartSummary(points: ScorePoint[], count: number): string {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return 'No scan of this stock had enough data for a score.';
  if (count === 1) return `One score so far: ${pointText(first)}.`;
  const scores = points.map(({ score }) => score);
  const range = `Lowest ${numberText(Math.min(...scores))}, highest ${numberText(Math.max(...scores))}.`;
  return `${countText(count, 'score')}, from ${pointText(first)} to ${pointText(last)}. ${range}`;
}

const NAMED_CHANGES = 3;

/** What the chart's triangles mean, naming the latest few. */
export function chartMarksText(points: ScorePoint[]): string {
  const changes = points.flatMap(({ changedFrom, rating, scannedAt }) =>
    changedFrom ? [`${ratingChangeText(changedFrom, rating)} on ${dayOf(scannedAt)}`] : [],
  );
  const which = changes.length < MARKED_CHANGES ? 'each change' : `the last ${MARKED_CHANGES} changes`;
  const named = changes.slice(-NAMED_CHANGES).reverse().join(', ');
  return `A triangle marks ${which} of rating${changes.length > NAMED_CHANGES ? ', most recently' : ''}: ${named}.`;
}
