// The only file that imports the chart library, so that it loads with this page and not at start-up.
import { LineChart } from 'react-native-chart-kit/v2';

import { palette, tones, typeface } from '@/constants/theme';
import { MAX_SCORE, RATING_BANDS, RATINGS, topScoreOf } from '@/features/rating/bands';
import { ratingOf } from '@/features/rating/score';
import type { ScorePoint } from '@/features/saved-scans/scanHistory';
import { signedText } from '@/utils/numberText';

const MAX_DOTS = 30;

const THEME = {
  background: palette.card,
  plotBackground: palette.card,
  grid: palette.border,
  axis: palette.border,
  text: palette.text,
  mutedText: palette.muted,
  series: [tones.action.line],
  typography: { fontFamily: typeface.regular, axisLabelSize: 11 },
};

const BANDS = RATING_BANDS.map((band) => ({
  y1: band.floor,
  y2: topScoreOf(band),
  color: tones[band.tone].line,
  opacity: band.rating.startsWith('STRONG') ? 0.2 : 0.1,
}));

// One tick falls in each band, so the axis names the bands where the line cannot cross the words.
const tickText = (score: number) => `${RATINGS[ratingOf(score)].label} ${signedText(score)}`;

export function ScoreChart({
  points,
  width,
  height,
  axisWidth,
}: {
  points: ScorePoint[];
  width: number;
  height: number;
  axisWidth: number;
}) {
  return (
    <LineChart
      data={points.map(({ scannedAt, score }) => ({ at: new Date(scannedAt), score }))}
      xKey="at"
      yKey="score"
      width={width}
      height={height}
      theme={THEME}
      yDomain={[-MAX_SCORE, MAX_SCORE]}
      curve="linear"
      showDots={points.length <= MAX_DOTS}
      referenceBands={BANDS}
      showHorizontalGridLines={false}
      // The library lets dates run into each other, so the card writes the first and the last itself.
      labelStrategy="hide"
      // Hidden or not, each date would go through a slow locale formatter.
      formatXLabel={() => ''}
      formatYLabel={tickText}
      yAxisLabelWidth={axisWidth}
    />
  );
}
