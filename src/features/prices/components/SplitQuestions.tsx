import { SplitQuestion } from '@/features/splits/components/SplitQuestion';
import { predates, type Dated } from '@/features/splits/priceJump';

import type { Priced } from '../lastPrices';

/** One question for each stock whose price has jumped under one of these holdings or alerts. */
export function SplitQuestions({ records = [] }: { records?: Priced<Dated>[] }) {
  const jumped = records.flatMap(({ lastPrice, ...record }) =>
    lastPrice?.jump && predates(record, lastPrice.jump) ? { ...lastPrice, jump: lastPrice.jump } : [],
  );
  return jumped
    .filter(({ ticker }, i) => jumped.findIndex((other) => other.ticker === ticker) === i)
    .map(({ ticker, jump, currency }) => <SplitQuestion key={ticker} {...{ ticker, jump, currency }} />);
}
