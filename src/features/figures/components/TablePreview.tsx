import { useState, type PropsWithChildren } from 'react';

import { Answer } from '@/components/ui/Answer';
import { Bullets } from '@/components/ui/Bullets';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Heading, Text } from '@/components/ui/Text';
import { ShortNotice, TopicNotice } from '@/features/disclaimer/components/ShortNotice';
import { ScanRow } from '@/features/saved-scans/components/ScanRow';

import { rankedByUpside, type Preview, type Shares } from '../previews';
import { spreadOf, tableTitle, type PreviewChanges } from '../previewText';
import { ChangesPreview } from './ChangesPreview';
import { RatingSpread } from './RatingSpread';

const MOST_ROWS = 5;

type Props = PropsWithChildren<{
  shares: Shares;
  cue: unknown;
  /** What the cards further down hold that matters before saving. */
  warning: string;
  changes: PreviewChanges;
}>;

/** How a table's stocks are rated, and the top of their ranking. `children` save them. */
export function TablePreview({ shares, cue, warning, changes, children }: Props) {
  const title = tableTitle(shares);
  // Only what can be saved is shown.
  const previews = shares.toSave;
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
          {warning !== '' && <Text tone="caution">{warning}</Text>}
          {children}
        </Card>
      </Answer>
      <ChangesPreview changes={changes} />
      {previews.length > 0 && <TopRows previews={previews} />}
    </>
  );
}

function TopRows({ previews }: { previews: Preview[] }) {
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
