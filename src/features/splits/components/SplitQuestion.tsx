import { useMutation } from '@tanstack/react-query';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Wrap } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { jumpText } from '@/features/alert-triggers/priceAlert';

import type { PriceJump } from '../priceJump';
import { dismissJump } from '../splitStore';
import { RecordSplitButton } from './RecordSplitButton';

type Props = { ticker: string; jump: PriceJump; currency: string };

export function SplitQuestion({ ticker, jump, currency }: Props) {
  const dismissal = useMutation({ mutationFn: dismissJump });
  return (
    <Card title={`Did ${ticker} split?`} stripe="caution">
      <Text>{jumpText(jump.jumpedFrom, jump.jumpedTo, currency)}</Text>
      <Wrap gap="xs">
        <RecordSplitButton ticker={ticker} />
        <Button label="There was no split" onPress={() => dismissal.mutate(ticker)} />
      </Wrap>
    </Card>
  );
}
