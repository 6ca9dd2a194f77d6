// The only file that imports the chart library, so that it loads with this page and not at start-up.
import { LineChart } from 'react-native-chart-kit/v2';
import { Circle, Path } from 'react-native-svg';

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

/** A change of rating is a triangle that points the way it went. */
function dotOf({ rating, changedFrom }: ScorePoint, x: number, y: number, showsAll: boolean) {
  if (!changedFrom) return showsAll && <Circle cx={x} cy={y} r={3} fill={tones.action.line} />;
  const rose = RATINGS[rating].floor > RATINGS[changedFrom].floor;
  const height = rose ? 12 : -12;
  return (
    <Path
      testID="rating-change"
      d={`M${x} ${y - height * 0.6}l7 ${height}h-14z`}
      fill={tones[rose ? 'positive' : 'negative'].ink}
      stroke={palette.card}
    />
  );
}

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
      showDots
      renderDot={({ x, y, dataIndex }) => dotOf(points[dataIndex]!, x, y, points.length <= MAX_DOTS)}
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
