import { useState, type PropsWithChildren } from 'react';

import { Answer } from '@/components/ui/Answer';
import { Bullets } from '@/components/ui/Bullets';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Heading, Text } from '@/components/ui/Text';
import { ShortNotice, TopicNotice } from '@/features/disclaimer/components/ShortNotice';
import { ScanRow } from '@/features/saved-scans/components/ScanRow';
import { countText } from '@/utils/numberText';

import { rankedByUpside, type Preview } from '../previews';
import { spreadOf, tableTitle, type PreviewChanges } from '../previewText';
import { ChangesPreview } from './ChangesPreview';
import { RatingSpread } from './RatingSpread';

const MOST_ROWS = 5;

type Props = PropsWithChildren<{
  /** Only those that can be saved. */
  previews: Preview[];
  cue: unknown;
  stocks: number;
  badRows: number;
  changes: PreviewChanges;
}>;

/** How a table's stocks are rated, and the top of their ranking. `children` save them. */
export function TablePreview({ previews, cue, stocks, badRows, changes, children }: Props) {
  const title = tableTitle(previews.length, stocks);
  return (
    <>
      <Answer cue={cue} spoken={title}>
        <Card title={title} stripe="action">
          {previews.length > 0 && (
            <>
              <RatingSpread shares={spreadOf(previews)} />
              <ShortNotice />
            </>
          )}
          {badRows > 0 && <Text tone="caution">{`${countText(badRows, 'row')} left out, named below.`}</Text>}
          {children}
        </Card>
      </Answer>
      <ChangesPreview changes={changes} />
      {previews.length > 0 && <TopRows previews={previews} />}
    </>
  );
}

function TopRows({ previews }: Pick<Props, 'previews'>) {
  const [explained, setExplained] = useState<string | null>(null);
  return (
    <Column>
      <Heading>{previews.length > MOST_ROWS ? `The top ${MOST_ROWS} by upside` : 'By upside'}</Heading>
      <Text muted>Tap one for its reasons.</Text>
      {rankedByUpside(previews)
        .slice(0, MOST_ROWS)
        .map(({ row, scan: { ticker, explanation, cautions } }) => (
          <Column key={ticker} gap="xs">
            <ScanRow scan={row} onPress={() => setExplained(ticker === explained ? null : ticker)} />
            {ticker === explained && (
              <Answer>
                <Card>
                  <Bullets lines={explanation} />
                  {cautions.length > 0 && <Bullets lines={cautions} tone="caution" />}
                </Card>
              </Answer>
            )}
          </Column>
        ))}
      <TopicNotice topic="undervalued" />
    </Column>
  );
}
