import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Wrap } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { readScorePoints } from '@/features/saved-scans/scanHistory';
import { useLateCode } from '@/services/queries/useLateCode';
import { useStored } from '@/services/queries/useStored';

import { chartEnds, chartMarksText, chartSummary } from '../chartSummary';

const HEIGHT = 200;
const AXIS_WIDTH = 88;

const loadChart = () => import('./ScoreChart');

export function ScoreCard({ ticker }: { ticker: string }) {
  const scores = useStored(['scorePoints', ticker], () => readScorePoints(ticker));
  const chart = useLateCode('chart', loadChart);
  const [width, setWidth] = useState(0);
  return (
    <Card title="Score over time">
      <Loaded query={scores} height={HEIGHT}>
        {({ points, count }) => (
          <>
            {count > 0 && (
              <Loaded query={chart} height={HEIGHT}>
                {({ ScoreChart }) => (
                  <View
                    testID="score-chart"
                    aria-hidden
                    style={{ height: HEIGHT }}
                    onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
                  >
                    {width > 0 && (
                      <ScoreChart points={points} width={width} height={HEIGHT} axisWidth={AXIS_WIDTH} />
                    )}
                  </View>
                )}
              </Loaded>
            )}
            {count > 1 && (
              <Wrap spread aria-hidden style={{ marginLeft: AXIS_WIDTH }}>
                {chartEnds(points).map((end) => (
                  <Text key={end} variant="small" muted>
                    {end}
                  </Text>
                ))}
              </Wrap>
            )}
            <Text muted>{chartSummary(points, count)}</Text>
            {points.some(({ changedFrom }) => changedFrom) && <Text muted>{chartMarksText(points)}</Text>}
          </>
        )}
      </Loaded>
    </Card>
  );
}
