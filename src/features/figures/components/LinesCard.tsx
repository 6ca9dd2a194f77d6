import { useState } from 'react';

import { Bullets } from '@/components/ui/Bullets';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { numberText } from '@/utils/numberText';

const AT_FIRST = 5;
const AT_A_TAP = 50;

/** Lines about single rows, of which there may be thousands. */
export function LinesCard({ title, intro, lines }: { title: string; intro?: string; lines: string[] }) {
  const [shown, setShown] = useState(AT_FIRST);
  if (lines.length === 0) return null;
  const more = Math.min(AT_A_TAP, lines.length - shown);
  return (
    <Card title={`${title} (${numberText(lines.length)})`} stripe="caution">
      {intro !== undefined && <Text muted>{intro}</Text>}
      <Bullets lines={lines.slice(0, shown)} tone="caution" />
      {more > 0 && <Button label={`Show ${more} more`} onPress={() => setShown(shown + more)} />}
    </Card>
  );
}
