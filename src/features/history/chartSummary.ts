import type { ScorePoint } from '@/features/saved-scans/scanHistory';
import { countText, numberText } from '@/utils/numberText';
import { dayText, localDay } from '@/utils/time';

const pointText = ({ score, scannedAt }: ScorePoint) =>
  `${numberText(score)} on ${dayText(localDay(new Date(scannedAt)))}`;

/** The chart in words. */
export function chartSummary(points: ScorePoint[], count: number): string {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return 'No scan of this stock had enough data for a score.';
  if (count === 1) return `One score so far: ${pointText(first)}.`;
  const scores = points.map(({ score }) => score);
  const range = `Lowest ${numberText(Math.min(...scores))}, highest ${numberText(Math.max(...scores))}.`;
  return `${countText(count, 'score')}, from ${pointText(first)} to ${pointText(last)}. ${range}`;
}
