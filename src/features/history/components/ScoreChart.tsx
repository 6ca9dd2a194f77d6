// The only file that imports the chart library, so that it loads with this page and not at start-up.
import { LineChart } from 'react-native-chart-kit/v2';

import { palette, tones, typeface } from '@/constants/theme';
import { MAX_SCORE } from '@/features/rating/bands';
import type { ScorePoint } from '@/features/saved-scans/scanHistory';
import { signedText } from '@/utils/numberText';
import { dayText, localDay } from '@/utils/time';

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

export function ScoreChart({
  points,
  width,
  height,
}: {
  points: ScorePoint[];
  width: number;
  height: number;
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
      showHorizontalGridLines
      labelStrategy="skip"
      formatXLabel={(at) => dayText(localDay(new Date(at)))}
      formatYLabel={signedText}
    />
  );
}
