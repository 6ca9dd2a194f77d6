import { Loaded } from '@/components/ui/Loaded';
import { predates, type Dated } from '@/features/splits/priceJump';
import { useLateCode } from '@/services/queries/useLateCode';

import type { Priced } from '../lastPrices';

const loadQuestion = () => import('@/features/splits/components/SplitQuestion');

/** One question for each stock whose price has jumped under one of these holdings or alerts. */
export function SplitQuestions({ records = [] }: { records?: Priced<Dated>[] }) {
  const jumped = records
    .flatMap(({ lastPrice, ...record }) =>
      lastPrice?.jump && predates(record, lastPrice.jump) ? { ...lastPrice, jump: lastPrice.jump } : [],
    )
    .filter(({ ticker }, i, all) => all.findIndex((other) => other.ticker === ticker) === i);
  const code = useLateCode('splitQuestion', loadQuestion, jumped.length > 0);
  if (jumped.length === 0 || code.isPending) return null;
  return (
    <Loaded query={code}>
      {({ SplitQuestion }) => jumped.map((price) => <SplitQuestion key={price.ticker} {...price} />)}
    </Loaded>
  );
}
