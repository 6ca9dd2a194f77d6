import { countText } from '@/utils/numberText';
import { momentText } from '@/utils/time';

import { AllowanceSpentError } from '../../market-data/failures';
import type { Period } from './limits';

type Ending = { period: Period; endsAt: number };

export const PERIOD_WORDS: Record<Period, { present: string; each: string }> = {
  perHour: { present: 'this hour', each: 'an hour' },
  perDay: { present: 'today', each: 'a day' },
  perMonth: { present: 'this month', each: 'a month' },
};

function spentUntil(cause: string, endsAt: number): AllowanceSpentError {
  const end = new Date(endsAt);
  return new AllowanceSpentError(`${cause}. The count starts again on ${momentText(end.toISOString())}`, end);
}

export function planSpent(limit: Ending & { most: number; left: number; cost: number }): AllowanceSpentError {
  const { period, endsAt, most, left, cost } = limit;
  const { present, each } = PERIOD_WORDS[period];
  if (cost > most)
    return new AllowanceSpentError(
      `This takes ${countText(cost, 'request')}, and your provider plan allows ${most} ${each}`,
      null,
    );
  return spentUntil(
    left === 0
      ? `Your provider plan’s ${countText(most, 'request')} for ${present} ${most === 1 ? 'is' : 'are'} used`
      : `Your provider plan has too few requests left ${present} (${left} of ${most})`,
    endsAt,
  );
}

export function keptBack(keptFor: 'scans' | 'alerts', { period, endsAt }: Ending): AllowanceSpentError {
  return spentUntil(
    `The requests that are left ${PERIOD_WORDS[period].present} are kept for ${keptFor}`,
    endsAt,
  );
}

/** The provider's own word, which may come with no limit saved. */
export function providerSaysSpent({ period, endsAt }: Ending): AllowanceSpentError {
  const end = new Date(endsAt);
  return new AllowanceSpentError(
    `The data provider says that your requests for ${PERIOD_WORDS[period].present} are used. ` +
      `Its count should start again on ${momentText(end.toISOString())}`,
    end,
  );
}
